import type { ReactNode } from "react";

import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";

type ClearButtonProps = { label: string; onPress(): void };

export default function ClearButton({ label, onPress }: ClearButtonProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={tw`items-center justify-center`}>
      <Icon name="close" size={22} />
    </Touchable>
  );
}
