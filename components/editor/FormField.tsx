import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Notice from "@/components/ui/Notice";
import { useTheme } from "@/hooks/useTheme";

type FormFieldProps = { label: string; counterText?: string; error?: string | null; children: ReactNode };

export default function FormField({ label, counterText, error, children }: FormFieldProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <AppText variant="secondary" face="semibold">
          {label}
        </AppText>
        {!!counterText && (
          <AppText variant="secondary" color="foreground-secondary">
            {counterText}
          </AppText>
        )}
      </View>
      {children}
      {!!error && <Notice message={error} />}
    </View>
  );
}
