import type { ReactNode } from "react";
import { View } from "react-native";

import CautionList from "@/components/guide/CautionList";
import ForagingLawRow from "@/components/guide/ForagingLawRow";
import SeasonRow from "@/components/guide/SeasonRow";
import TextSections from "@/components/guide/TextSections";
import AppText from "@/components/ui/AppText";
import BulletList from "@/components/ui/BulletList";
import Card from "@/components/ui/Card";
import GroupHeading from "@/components/ui/GroupHeading";
import Section from "@/components/ui/Section";
import { useTheme } from "@/hooks/useTheme";
import type { Species } from "@/lib/catalogueTypes";

type SpeciesGuidanceProps = { species: Species };

/** The text sections of a species. Render it only below the look-alike panel. */
export default function SpeciesGuidance({ species }: SpeciesGuidanceProps): ReactNode {
  const { tw } = useTheme();
  return (
    <>
      <Section heading="Take care">
        <CautionList cautions={species.cautions} />
      </Section>

      <Section heading="How to identify">
        <BulletList items={species.identification} />
        {species.unreliableTests.length > 0 && (
          <CautionList heading="Tests that mislead" cautions={species.unreliableTests} />
        )}
        {species.harmlessConfusions.length > 0 && (
          <View style={tw`mt-2 gap-2`}>
            <GroupHeading>Other similar plants</GroupHeading>
            <BulletList items={species.harmlessConfusions} />
          </View>
        )}
      </Section>

      <Section heading="Part used">
        <Card>
          {species.partSeasons.map(({ part, months }) => (
            <SeasonRow key={part} part={part} months={months} />
          ))}
        </Card>
      </Section>

      <Section heading="Harvest">
        <AppText variant="body">{species.harvestDescription}</AppText>
        {species.partsUsed.includes("roots") && (
          <Card>
            <ForagingLawRow description="Digging roots needs the landowner’s permission" />
          </Card>
        )}
      </Section>

      <TextSections sections={[{ heading: "Foraging notes", paragraphs: species.foragingNotes.split("\n\n") }]} />
    </>
  );
}
