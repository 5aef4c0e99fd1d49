import type { ReactNode } from "react";

import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import IllustrationViewer from "@/components/guide/IllustrationViewer";
import PlantNames from "@/components/guide/PlantNames";
import SeverityBadge from "@/components/guide/SeverityBadge";
import { useScreenTitle } from "@/hooks/useScreenTitle";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/hooks/useStackNavigation";
import { getPlantById } from "@/lib/speciesRules";

export default function HazardIllustrationScreen({ route }: ScreenProps<"HazardIllustration">): ReactNode {
  const { catalogue } = useServices();
  const lookAlikes = catalogue.flatMap((species) => species.lookAlikes);
  const plant = getPlantById([...POISONOUS_PLANTS, ...lookAlikes], route.params.plantId);
  useScreenTitle(plant.name);

  return (
    <IllustrationViewer illustrationId={plant.id} isHazardous>
      <PlantNames name={plant.name} scientificName={plant.scientificName} />
      <SeverityBadge severity={plant.severity} />
    </IllustrationViewer>
  );
}
