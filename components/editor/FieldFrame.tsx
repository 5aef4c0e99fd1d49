import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

type FieldFrameProps = { hasError: boolean; children: ReactNode };

export default function FieldFrame({ hasError, children }: FieldFrameProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        `overflow-hidden rounded-2xl border bg-surface ${hasError ? "border-2 border-error" : "border-outline"}`,
      )}
    >
      {children}
    </View>
  );
}
