import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactElement, type ReactNode } from "react";
import { SectionList, View } from "react-native";

import LogEntryRow from "@/components/log/LogEntryRow";
import GroupHeading from "@/components/ui/GroupHeading";
import { useDeleteEntry } from "@/hooks/useEntryDeletion";
import { useTheme } from "@/hooks/useTheme";
import { groupEntriesByMonth } from "@/lib/logSections";
import type { LogEntry } from "@/lib/logTypes";

/** In screen heights. Swipeable rows are costly to mount, so this is well below the default of 21. */
const RENDER_WINDOW_SIZE = 7;

type LogEntryListProps = { entries: LogEntry[]; header: ReactElement; emptyState: ReactElement; onEndReached(): void };

export default function LogEntryList({ entries, header, emptyState, onEndReached }: LogEntryListProps): ReactNode {
  const { tw } = useTheme();
  const deleteEntry = useDeleteEntry();
  const listRef = useRef<SectionList<LogEntry>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList
      ref={listRef}
      testID="log-list"
      sections={groupEntriesByMonth(entries)}
      keyExtractor={(entry) => entry.id}
      renderSectionHeader={({ section }) => (
        <View style={tw`pb-2 pt-5`}>
          <GroupHeading>{section.title}</GroupHeading>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <LogEntryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onDelete={deleteEntry}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      windowSize={RENDER_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={tw`grow p-4 pb-24`}
    />
  );
}
