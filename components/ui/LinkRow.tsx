import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import Icon, { type IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import RowText from "@/components/ui/RowText";
import Touchable from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";
import type { ColorToken } from "@/lib/designTokens";
import { joinNonEmpty } from "@/lib/textFormatting";

type LinkRowProps = {
  label: string;
  description?: string;
  iconName: IconName;
  iconColor?: ColorToken;
  isBusy?: boolean;
  onPress(): void;
};

export default function LinkRow({
  label,
  description,
  iconName,
  iconColor,
  isBusy = false,
  onPress,
}: LinkRowProps): ReactNode {
  const { tw, palette } = useTheme();
  return (
    <Touchable
      aria-label={joinNonEmpty([label, description], ", ")}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={tw`flex-row items-center gap-3 px-4 py-2.5`}
    >
      <IconTile name={iconName} color={iconColor} />
      <RowText title={label} description={description} titleFace="regular" />
      {isBusy ? <ActivityIndicator color={palette.primary} /> : <Icon name="chevron-forward" color="outline" />}
    </Touchable>
  );
}
