import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/useTheme";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a 48 pt minimum target and press feedback. */
export default function Touchable({ style, role = "button", ...pressableProps }: TouchableProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [tw`min-h-12 min-w-12`, style, pressed && tw`opacity-60`]}
      {...pressableProps}
    />
  );
}
