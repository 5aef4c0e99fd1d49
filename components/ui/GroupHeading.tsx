import type { ReactNode } from "react";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/hooks/useTheme";
import type { ColorToken } from "@/lib/designTokens";

type GroupHeadingProps = { children: string; color?: ColorToken };

export default function GroupHeading({ children, color = "foreground-secondary" }: GroupHeadingProps): ReactNode {
  const { tw } = useTheme();
  return (
    <AppText role="heading" variant="label" color={color} style={tw`uppercase tracking-[0.6px]`}>
      {children}
    </AppText>
  );
}
