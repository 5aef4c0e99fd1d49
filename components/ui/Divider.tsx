import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

export default function Divider(): ReactNode {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-divider`} />;
}
