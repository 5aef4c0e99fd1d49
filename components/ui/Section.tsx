import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";

type SectionProps = { heading: string; children: ReactNode };

export default function Section({ heading, children }: SectionProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2.5 pt-2`}>
      <AppText role="heading" variant="title">
        {heading}
      </AppText>
      {children}
    </View>
  );
}
