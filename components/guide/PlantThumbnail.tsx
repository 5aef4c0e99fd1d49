import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { getIllustration } from "@/catalogue/illustrations";
import Icon from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";

type PlantThumbnailProps = {
  /** Without an id, the thumbnail is a neutral leaf tile. */
  illustrationId?: string;
  size: number;
  isHazardous?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function PlantThumbnail({
  illustrationId,
  size,
  isHazardous = false,
  style,
}: PlantThumbnailProps): ReactNode {
  const { tw } = useTheme();
  const illustration = illustrationId ? getIllustration(illustrationId) : null;
  const tileStyle = [tw`items-center justify-center overflow-hidden rounded-xl`, { width: size, height: size }, style];

  if (!illustration) {
    return (
      <View testID="neutral-tile" style={[tileStyle, tw`border border-divider bg-background`]}>
        <Icon name="leaf-outline" color="outline" size={size / 2} />
      </View>
    );
  }

  return (
    <View aria-hidden style={[tileStyle, isHazardous ? tw`bg-error-container` : tw`bg-primary-container`]}>
      <Image source={illustration.thumbnail} style={tw`size-full`} />
    </View>
  );
}
