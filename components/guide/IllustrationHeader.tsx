import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import PlantIllustration from "@/components/guide/PlantIllustration";
import RoundButton from "@/components/ui/RoundButton";
import { useTheme } from "@/hooks/useTheme";

type IllustrationHeaderProps = { illustrationId: string; isHazardous?: boolean; onExpand(): void };

export default function IllustrationHeader({
  illustrationId,
  isHazardous = false,
  onExpand,
}: IllustrationHeaderProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={isHazardous ? tw`bg-error-container` : tw`bg-primary-container`}>
      <Pressable
        accessible={false}
        onPress={onExpand}
        style={({ pressed }) => [tw`aspect-7/5 w-full p-2`, pressed && tw`opacity-80`]}
      >
        <PlantIllustration illustrationId={illustrationId} />
      </Pressable>
      <RoundButton
        label="View full screen"
        iconName="expand-outline"
        onPress={onExpand}
        style={tw`absolute bottom-3 right-4`}
      />
    </View>
  );
}
