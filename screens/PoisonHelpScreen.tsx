import type { ReactNode } from "react";

import { FIRST_AID_SECTIONS, WHILE_WAITING_STEPS } from "@/catalogue/firstAid";
import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import EmergencyCard from "@/components/guide/EmergencyCard";
import PoisonousPlantRow from "@/components/guide/PoisonousPlantRow";
import TextSections from "@/components/guide/TextSections";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import ScrollScreen from "@/components/ui/ScrollScreen";
import Section from "@/components/ui/Section";
import StepList from "@/components/ui/StepList";

export default function PoisonHelpScreen(): ReactNode {
  return (
    <ScrollScreen>
      <EmergencyCard />

      <Section heading="While you wait">
        <StepList steps={WHILE_WAITING_STEPS} />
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
