import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";

import { useTheme } from "@/hooks/useTheme";
import type { ColorToken } from "@/lib/designTokens";

export type IconName = IoniconsIconName;

type IconProps = { name: IconName; color?: ColorToken; size?: number };

/** Always decorative: the adjacent text or the enclosing control carries the meaning. */
export default function Icon({ name, color = "foreground", size = 20 }: IconProps): ReactNode {
  const { palette } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
