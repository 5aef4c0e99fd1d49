import type { ReactNode } from "react";
import { View } from "react-native";

import PlantThumbnail from "@/components/guide/PlantThumbnail";
import StoredPhoto from "@/components/log/StoredPhoto";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useSpecies } from "@/hooks/useSpecies";
import { useCalendar } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";
import { formatDate, formatDayAndMonth } from "@/lib/dates";
import { formatEntryLocation } from "@/lib/entryLocation";
import type { LogEntry } from "@/lib/logTypes";
import { getFirstNonBlankLine, joinNonEmpty } from "@/lib/textFormatting";

const THUMBNAIL_SIZE = 60;
const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

type LogEntrySummaryProps = { entry: LogEntry; onOpen(): void; onDelete(): void };

export default function LogEntrySummary({ entry, onOpen, onDelete }: LogEntrySummaryProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { speciesName, unlockedSpecies } = useSpecies(entry.speciesId);
  const isToday = useCalendar((state) => state.today === entry.foundOn);
  const locationText = formatEntryLocation(entry);
  const notesPreview = getFirstNonBlankLine(entry.notes);
  const firstPhotoFileName = entry.photoFileNames.at(0);

  return (
    <Touchable
      aria-label={joinNonEmpty([speciesName, formatDate(entry.foundOn), locationText, notesPreview], ", ")}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === "delete" && onDelete()}
      onPress={onOpen}
      style={[tw`gap-3 p-3`, !isLargeText && tw`flex-row items-center`]}
    >
      {firstPhotoFileName ? (
        <View style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}>
          <StoredPhoto fileName={firstPhotoFileName} />
        </View>
      ) : (
        <PlantThumbnail illustrationId={unlockedSpecies?.imageAsset} size={THUMBNAIL_SIZE} />
      )}
      <View style={!isLargeText && tw`flex-1`}>
        <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-2`}>
          <AppText variant="subtitle" style={tw`shrink`}>
            {speciesName}
          </AppText>
          <AppText variant="secondary" color="foreground-secondary">
            {isToday ? "Today" : formatDayAndMonth(entry.foundOn)}
          </AppText>
        </View>
        {locationText !== null && (
          <View style={tw`flex-row items-center gap-1`}>
            <Icon name="location" color="primary" size={14} />
            <AppText variant="secondary" face="semibold" color="primary" numberOfLines={1} style={tw`flex-1`}>
              {locationText}
            </AppText>
          </View>
        )}
        {notesPreview !== "" && (
          <AppText variant="secondary" color="foreground-secondary" numberOfLines={1}>
            {notesPreview}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
