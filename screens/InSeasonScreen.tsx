import type { ReactNode } from "react";
import { View } from "react-native";

import MonthSelector from "@/components/guide/MonthSelector";
import PoisonHelpButton from "@/components/guide/PoisonHelpButton";
import SpeciesRow from "@/components/guide/SpeciesRow";
import DraftPrompts from "@/components/log/DraftPrompts";
import EntryLinkGroup from "@/components/log/EntryLinkGroup";
import UpgradeBanner from "@/components/premium/UpgradeBanner";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import CardGroup from "@/components/ui/CardGroup";
import GroupHeading from "@/components/ui/GroupHeading";
import StatusIcon from "@/components/ui/StatusIcon";
import StatusMessage from "@/components/ui/StatusMessage";
import TabScreen from "@/components/ui/TabScreen";
import { useEarlierYearEntries } from "@/hooks/useLogQueries";
import { useServices } from "@/hooks/useServices";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useCalendar, useIsPremium } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import type { Species } from "@/lib/catalogueTypes";
import { getMonthName } from "@/lib/months";
import { getSeasonBoundaryLabel } from "@/lib/seasons";
import { partitionByAccess } from "@/lib/speciesRules";

export default function InSeasonScreen(): ReactNode {
  const { tw, isLargeText } = useTheme();
  const navigation = useStackNavigation();
  const { catalogue } = useServices();
  const isPremium = useIsPremium();
  const currentMonth = useCalendar((state) => state.currentMonth);
  const shownMonth = useCalendar((state) => state.selectedMonth ?? state.currentMonth);
  const selectMonth = useCalendar((state) => state.selectMonth);
  const earlierYearEntries = useEarlierYearEntries(shownMonth);

  const isCurrentMonth = shownMonth === currentMonth;
  const speciesInSeason = catalogue.filter((species) => species.seasonMonths.includes(shownMonth));
  const { unlockedSpecies, lockedSpecies } = partitionByAccess(speciesInSeason, isPremium);

  function openSpecies(speciesId: string): void {
    navigation.navigate("SpeciesDetail", { speciesId });
  }

  function renderSpeciesRow(species: Species): ReactNode {
    const note = getSeasonBoundaryLabel(species.seasonMonths, shownMonth);
    return <SpeciesRow key={species.id} species={species} note={note} onSelect={openSpecies} />;
  }

  return (
    <TabScreen>
      <View style={tw`-mt-3 gap-3`}>
        <View>
          <View style={tw`z-10 flex-row flex-wrap-reverse items-center justify-between gap-x-2`}>
            <GroupHeading>{isCurrentMonth ? "In season now" : "Planning ahead"}</GroupHeading>
            <PoisonHelpButton />
          </View>
          <AppText role="heading" variant="display" style={!isLargeText && tw`-mt-2`}>
            {getMonthName(shownMonth)}
          </AppText>
        </View>
        <MonthSelector shownMonth={shownMonth} currentMonth={currentMonth} onSelectMonth={selectMonth} />
        {!isCurrentMonth && (
          <Button
            label={`Back to ${getMonthName(currentMonth)}`}
            iconName="arrow-undo"
            variant="tonal"
            onPress={() => selectMonth(currentMonth)}
          />
        )}
      </View>

      <DraftPrompts />

      {speciesInSeason.length === 0 && (
        <StatusMessage
          graphic={<StatusIcon name="snow" />}
          title="Nothing harvestable this month"
          message="It’s a good time to learn the plants you’ll meet next."
        >
          <Button label="Browse the Catalogue" onPress={() => navigation.navigate("CatalogueTab")} />
        </StatusMessage>
      )}
      {unlockedSpecies.length > 0 && <Card>{unlockedSpecies.map(renderSpeciesRow)}</Card>}

      <EntryLinkGroup heading="This time last year" entries={earlierYearEntries} />

      {lockedSpecies.length > 0 && (
        <CardGroup heading="Also in season with Premium">
          <UpgradeBanner />
          {lockedSpecies.map(renderSpeciesRow)}
        </CardGroup>
      )}
    </TabScreen>
  );
}
