import type { ReactNode } from "react";

import { POISONOUS_PLANTS } from "@/catalogue/poisonousPlants";
import ComparisonHeader from "@/components/guide/ComparisonHeader";
import DifferenceRow from "@/components/guide/DifferenceRow";
import LockedSpecies from "@/components/guide/LockedSpecies";
import LookAlikeLinkRow from "@/components/guide/LookAlikeLinkRow";
import PoisonHelpRow from "@/components/guide/PoisonHelpRow";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import CardGroup from "@/components/ui/CardGroup";
import LinkRow from "@/components/ui/LinkRow";
import ScrollScreen from "@/components/ui/ScrollScreen";
import Section from "@/components/ui/Section";
import { useSpecies } from "@/hooks/useSpecies";
import type { ScreenProps } from "@/hooks/useStackNavigation";
import { getPlantById } from "@/lib/speciesRules";

export default function CompareScreen({ route, navigation }: ScreenProps<"Compare">): ReactNode {
  const { speciesId, lookAlikeId } = route.params;
  const { speciesName, unlockedSpecies: species } = useSpecies(speciesId);
  if (!species) return <LockedSpecies speciesName={speciesName} />;

  const lookAlike = getPlantById(species.lookAlikes, lookAlikeId);
  const otherLookAlikes = species.lookAlikes.filter((other) => other.id !== lookAlikeId);
  const hasPoisonousPlantPage = POISONOUS_PLANTS.some((plant) => plant.id === lookAlikeId);

  return (
    <ScrollScreen>
      <ComparisonHeader species={species} lookAlike={lookAlike} />

      <Card>
        {lookAlike.differences.map((difference) => (
          <DifferenceRow
            key={difference.feature}
            difference={difference}
            speciesName={speciesName}
            lookAlikeName={lookAlike.name}
          />
        ))}
      </Card>
      <AppText variant="secondary" color="foreground-secondary">
        No comparison can identify a plant for you. Check every feature, and if in doubt, leave it.
      </AppText>

      <Section heading={`${lookAlike.name}: what it does to you`}>
        <AppText variant="body">{lookAlike.effects}</AppText>
        <Card>
          {hasPoisonousPlantPage && (
            <LinkRow
              label={lookAlike.name}
              description="How to recognise it, and its symptoms"
              iconName="skull"
              iconColor="deadly"
              onPress={() => navigation.navigate("PoisonousPlant", { plantId: lookAlikeId })}
            />
          )}
          <PoisonHelpRow />
        </Card>
      </Section>

      {otherLookAlikes.length > 0 && (
        <CardGroup heading="Also rule out">
          {otherLookAlikes.map((other) => (
            <LookAlikeLinkRow
              key={other.id}
              lookAlike={other}
              onPress={() => navigation.replace("Compare", { speciesId, lookAlikeId: other.id })}
            />
          ))}
        </CardGroup>
      )}
    </ScrollScreen>
  );
}
