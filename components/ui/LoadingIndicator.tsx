import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useTheme } from "@/hooks/useTheme";

type LoadingIndicatorProps = { label: string };

export default function LoadingIndicator({ label }: LoadingIndicatorProps): ReactNode {
  const { tw, palette } = useTheme();
  return <ActivityIndicator aria-label={label} size="large" color={palette.primary} style={tw`grow py-12`} />;
}
