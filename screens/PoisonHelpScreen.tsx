import type { ReactNode } from "react";
import { View } from "react-native";

import { FIRST_AID_SECTIONS, WHILE_WAITING_STEPS } from "@/catalogue/firstAid";
import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import EmergencyCard from "@/components/guide/EmergencyCard";
import PoisonousPlantRow from "@/components/guide/PoisonousPlantRow";
import TextSections from "@/components/guide/TextSections";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import ScrollScreen from "@/components/ui/ScrollScreen";
import Section from "@/components/ui/Section";
import { useTheme } from "@/hooks/useTheme";

export default function PoisonHelpScreen(): ReactNode {
  const { tw } = useTheme();
  return (
    <ScrollScreen>
      <EmergencyCard />

      <Section heading="While you wait">
        <Card>
          {WHILE_WAITING_STEPS.map((step, index) => (
            <View key={step} accessible style={tw`flex-row items-center gap-3 px-4 py-2.5`}>
              <View style={tw`size-7 items-center justify-center rounded-full bg-primary-container`}>
                <AppText variant="compact" color="primary">
                  {index + 1}
                </AppText>
              </View>
              <AppText style={tw`flex-1`}>{step}</AppText>
            </View>
          ))}
        </Card>
      </Section>

      <TextSections sections={FIRST_AID_SECTIONS} />

      <Section heading="Poisonous plants">
        <AppText variant="body">These are the ones to learn first. Many other plants are poisonous too.</AppText>
        <Card>
          {POISONOUS_PLANTS.map((plant) => (
            <PoisonousPlantRow key={plant.id} plant={plant} />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
}
