import type { ReactNode } from "react";
import { Switch, View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import RowText from "@/components/ui/RowText";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";
import type { ColorToken } from "@/lib/designTokens";

type SwitchRowProps = {
  label: string;
  iconName?: IconName;
  iconColor?: ColorToken;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row is the control, so the native switch only displays the state. */
export default function SwitchRow({ label, iconName, iconColor, isOn, onChange }: SwitchRowProps): ReactNode {
  const { tw, palette } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={tw`flex-row items-center gap-3 px-4 py-2.5`}
    >
      {iconName && <IconTile name={iconName} color={iconColor} />}
      <RowText title={label} titleFace="regular" />
      <View aria-hidden style={tw`pointer-events-none`}>
        <Switch
          value={isOn}
          thumbColor={palette.surface}
          trackColor={{ false: palette.outline, true: palette.primary }}
          ios_backgroundColor={palette.outline}
        />
      </View>
    </Touchable>
  );
}
