import type { ReactNode } from "react";
import { View } from "react-native";

import { getIllustration } from "@/catalogue/illustrations";
import PlantThumbnail from "@/components/guide/PlantThumbnail";
import SeverityBadge from "@/components/guide/SeverityBadge";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import type { LookAlike } from "@/lib/catalogueTypes";
import { formatLookAlikeName } from "@/lib/speciesRules";

type LookAlikeWarningProps = { speciesId: string; lookAlike: LookAlike };

export default function LookAlikeWarning({ speciesId, lookAlike }: LookAlikeWarningProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const navigation = useStackNavigation();

  return (
    <View testID={`look-alike-${lookAlike.id}`} style={tw`px-4 pb-1 pt-4`}>
      <View style={[tw`gap-3`, !isLargeText && tw`flex-row items-center`]}>
        {getIllustration(lookAlike.id) && <PlantThumbnail illustrationId={lookAlike.id} size={56} isHazardous />}
        <View style={tw`shrink grow flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1`}>
          <View style={tw`shrink`}>
            <AppText role="heading" face="semibold">
              {formatLookAlikeName(lookAlike)}
            </AppText>
            <AppText variant="secondary" face="italic" color="foreground-secondary">
              {lookAlike.scientificName}
            </AppText>
          </View>
          <SeverityBadge severity={lookAlike.severity} />
        </View>
      </View>
      <AppText style={tw`mt-2`}>{lookAlike.distinguishingFeatures}</AppText>
      <Touchable
        aria-label={`Compare side by side with ${lookAlike.name}`}
        onPress={() => navigation.navigate("Compare", { speciesId, lookAlikeId: lookAlike.id })}
        style={tw`flex-row items-center gap-2`}
      >
        <Icon name="swap-horizontal" color="primary" size={18} />
        <AppText face="semibold" color="primary" style={tw`flex-1`}>
          Compare side by side
        </AppText>
      </Touchable>
    </View>
  );
}
