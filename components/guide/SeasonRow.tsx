import type { ReactNode } from "react";
import { View } from "react-native";

import SeasonBar from "@/components/guide/SeasonBar";
import AppText from "@/components/ui/AppText";
import { useCalendar } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import type { PlantPart } from "@/lib/catalogueTypes";
import { formatSeason } from "@/lib/seasons";
import { capitalizeText } from "@/lib/textFormatting";

type SeasonRowProps = {
  months: number[];
  /** Absent if `months` is the season of the whole species. */
  part?: PlantPart;
};

export default function SeasonRow({ months, part }: SeasonRowProps): ReactNode {
  const { tw } = useTheme();
  const currentMonth = useCalendar((state) => state.currentMonth);
  const statusText = months.includes(currentMonth) ? "In season now" : "Not in season now";
  const seasonText = formatSeason(months);
  const partLabel = part && capitalizeText(part);

  return (
    <View
      accessible
      aria-label={`${partLabel ?? "Harvest season"}: ${seasonText}. ${statusText}.`}
      style={tw`gap-3 px-4 pb-4 pt-3`}
    >
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}>
        <AppText face="semibold">{partLabel ?? statusText}</AppText>
        <AppText variant="secondary" color="foreground-secondary" style={tw`shrink`}>
          {seasonText}
        </AppText>
      </View>
      <SeasonBar shadedMonths={months} outlinedMonth={currentMonth} />
    </View>
  );
}
