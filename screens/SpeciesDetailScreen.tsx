import { useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import DeadlyBanner from "@/components/guide/DeadlyBanner";
import IllustrationHeader from "@/components/guide/IllustrationHeader";
import LockedSpecies from "@/components/guide/LockedSpecies";
import LookAlikePanel from "@/components/guide/LookAlikePanel";
import PlantTitle from "@/components/guide/PlantTitle";
import SeasonRow from "@/components/guide/SeasonRow";
import SpeciesGuidance from "@/components/guide/SpeciesGuidance";
import EntryLinkGroup from "@/components/log/EntryLinkGroup";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Tag from "@/components/ui/Tag";
import { useSpeciesEntries } from "@/hooks/useLogQueries";
import { useScreenTitle } from "@/hooks/useScreenTitle";
import { useSpecies } from "@/hooks/useSpecies";
import type { ScreenProps } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import { capitalizeText } from "@/lib/textFormatting";

export default function SpeciesDetailScreen({ route, navigation }: ScreenProps<"SpeciesDetail">): ReactNode {
  const { speciesId } = route.params;
  const { tw } = useTheme();
  const { speciesName, unlockedSpecies: species } = useSpecies(speciesId);
  const entries = useSpeciesEntries(speciesId);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const warningsOffsetRef = useRef(0);
  useScreenTitle(speciesName);

  function scrollToWarnings(): void {
    scrollRef.current?.scrollTo({ y: warningsOffsetRef.current, animated: !isMotionReduced });
  }

  if (!species) return <LockedSpecies speciesName={speciesName} />;

  return (
    <View style={tw`flex-1`}>
      <ScrollView ref={scrollRef}>
        <DeadlyBanner species={species} onPress={scrollToWarnings} />
        <IllustrationHeader
          illustrationId={species.imageAsset}
          onExpand={() => navigation.navigate("SpeciesIllustration", { speciesId })}
        />

        <View style={tw`gap-4 px-4 pt-4`}>
          <PlantTitle name={species.commonName} scientificName={species.scientificName} otherNames={species.otherNames}>
            {species.habitats.map((habitat) => (
              <Tag key={habitat} label={capitalizeText(habitat)} />
            ))}
          </PlantTitle>
          <Card>
            <SeasonRow months={species.seasonMonths} />
          </Card>
        </View>

        <View onLayout={(event) => (warningsOffsetRef.current = event.nativeEvent.layout.y)} style={tw`gap-4 p-4 pb-6`}>
          <LookAlikePanel species={species} />
          <SpeciesGuidance species={species} />
          <EntryLinkGroup heading="Your finds" entries={entries} />
        </View>
      </ScrollView>

      <View style={tw`border-t border-divider px-4 py-2`}>
        <Button
          label="Log a find"
          iconName="add"
          variant="compact"
          onPress={() => navigation.navigate("LogEntryEditor", { initialSpeciesId: speciesId })}
        />
      </View>
    </View>
  );
}
