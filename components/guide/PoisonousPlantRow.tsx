import type { ReactNode } from "react";
import { View } from "react-native";

import PlantNames from "@/components/guide/PlantNames";
import PlantThumbnail from "@/components/guide/PlantThumbnail";
import SeverityBadge from "@/components/guide/SeverityBadge";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import type { PoisonousPlant } from "@/lib/catalogueTypes";
import { joinNonEmpty } from "@/lib/textFormatting";

type PoisonousPlantRowProps = { plant: PoisonousPlant; note?: string };

export default function PoisonousPlantRow({ plant, note }: PoisonousPlantRowProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const navigation = useStackNavigation();

  return (
    <Touchable
      aria-label={joinNonEmpty([plant.name, "poisonous", plant.severity, plant.scientificName, note], ", ")}
      onPress={() => navigation.navigate("PoisonousPlant", { plantId: plant.id })}
      style={[tw`gap-3 p-3`, !isLargeText && tw`flex-row items-center`]}
    >
      <PlantThumbnail illustrationId={plant.id} size={76} isHazardous />
      <View style={tw`shrink grow gap-1.5`}>
        <PlantNames name={plant.name} scientificName={plant.scientificName} />
        <SeverityBadge severity={plant.severity} />
        {!!note && (
          <AppText variant="label" color="error">
            {note}
          </AppText>
        )}
      </View>
      {!isLargeText && <Icon name="chevron-forward" color="outline" />}
    </Touchable>
  );
}
