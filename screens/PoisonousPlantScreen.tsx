import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import EmergencyCard from "@/components/guide/EmergencyCard";
import IllustrationHeader from "@/components/guide/IllustrationHeader";
import PlantTitle from "@/components/guide/PlantTitle";
import SeverityBadge from "@/components/guide/SeverityBadge";
import TextSections from "@/components/guide/TextSections";
import Banner from "@/components/ui/Banner";
import { useScreenTitle } from "@/hooks/useScreenTitle";
import type { ScreenProps } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import { getPlantById } from "@/lib/speciesRules";

export default function PoisonousPlantScreen({ route, navigation }: ScreenProps<"PoisonousPlant">): ReactNode {
  const { tw } = useTheme();
  const plant = getPlantById(POISONOUS_PLANTS, route.params.plantId);
  useScreenTitle(plant.name);

  return (
    <ScrollView>
      <Banner
        title="Poisonous: don’t eat"
        description="Eaten some? Get help now"
        fillColor="deadly"
        leadingIconName="skull"
        trailingIconName="arrow-forward"
        onPress={() => navigation.navigate("PoisonHelp")}
      />
      <IllustrationHeader
        illustrationId={plant.id}
        isHazardous
        onExpand={() => navigation.navigate("HazardIllustration", { plantId: plant.id })}
      />

      <View style={tw`gap-4 p-4 pb-12`}>
        <PlantTitle name={plant.name} scientificName={plant.scientificName} otherNames={plant.otherNames}>
          <SeverityBadge severity={plant.severity} />
        </PlantTitle>
        <TextSections
          sections={[
            { heading: "How to recognise it", listItems: plant.identification },
            { heading: "Where it grows", paragraphs: [plant.habitatDescription] },
            { heading: "Toxic parts", paragraphs: [plant.toxicParts, plant.contactHazard] },
            { heading: "Symptoms", paragraphs: [plant.onset], listItems: plant.symptoms },
          ]}
        />
        <EmergencyCard />
      </View>
    </ScrollView>
  );
}
