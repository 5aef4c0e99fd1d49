import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";

type ChipProps = {
  label: string;
  onPress(): void;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  isChecked?: boolean;
};

export default function Chip({ label, onPress, isChecked }: ChipProps): ReactNode {
  const { tw } = useTheme();
  const colorClasses = isChecked ? "border-primary bg-primary" : "border-outline bg-surface";

  return (
    <Touchable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={tw`justify-center py-1`}
    >
      <View style={tw.style(`flex-row items-center gap-1 rounded-full border px-3.5 py-2 ${colorClasses}`)}>
        {isChecked && <Icon name="checkmark" color="surface" size={16} />}
        <AppText
          variant="secondary"
          face="semibold"
          color={isChecked ? "surface" : "foreground"}
          numberOfLines={1}
          style={tw`max-w-56`}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
