import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";
import type { FontFace } from "@/lib/designTokens";

type RowTextProps = { title: string; description?: string; titleFace?: FontFace };

export default function RowText({ title, description, titleFace = "semibold" }: RowTextProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1`}>
      <AppText face={titleFace}>{title}</AppText>
      {!!description && (
        <AppText variant="secondary" color="foreground-secondary">
          {description}
        </AppText>
      )}
    </View>
  );
}
