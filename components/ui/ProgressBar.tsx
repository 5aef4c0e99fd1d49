import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

type ProgressBarProps = { label: string; fraction: number };

export default function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const { tw, isHighContrast } = useTheme();
  const percent = Math.round(Math.min(fraction, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw.style(`h-2 overflow-hidden rounded-full ${isHighContrast ? "border border-outline" : "bg-divider"}`)}
    >
      <View style={[tw`h-full rounded-full bg-primary`, { width: `${percent}%` }]} />
    </View>
  );
}
