import { memo, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import ReanimatedSwipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import LogEntrySummary from "@/components/log/LogEntrySummary";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { useStackNavigation } from "@/hooks/useStackNavigation";
import { useTheme } from "@/hooks/useTheme";
import type { LogEntry } from "@/lib/logTypes";

type LogEntryRowProps = { entry: LogEntry; isFirst: boolean; isLast: boolean; onDelete(entry: LogEntry): void };

/** One row of a month's card. Swiping left reveals Delete. */
function LogEntryRow({ entry, isFirst, isLast, onDelete }: LogEntryRowProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwipedOpen, setIsSwipedOpen] = useState(false);

  function openEntry(): void {
    navigation.navigate("LogEntryEditor", { entryId: entry.id });
  }

  function deleteEntry(): void {
    swipeableRef.current?.close();
    onDelete(entry);
  }

  function renderDeleteAction(): ReactNode {
    return (
      <Touchable
        aria-label="Delete"
        aria-hidden={!isSwipedOpen}
        onPress={deleteEntry}
        style={tw`w-20 items-center justify-center gap-1 bg-deadly`}
      >
        <Icon name="trash" color="surface" size={22} />
        <AppText variant="compact" color="surface">
          Delete
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      testID={`log-row-${entry.id}`}
      style={[
        tw`overflow-hidden border-b border-l border-r border-divider bg-surface`,
        isFirst && tw`rounded-t-2xl border-t`,
        isLast && tw`rounded-b-2xl`,
      ]}
    >
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setIsSwipedOpen(true)}
        onSwipeableClose={() => setIsSwipedOpen(false)}
        childrenContainerStyle={tw`bg-surface`}
      >
        <LogEntrySummary entry={entry} onOpen={openEntry} onDelete={deleteEntry} />
      </ReanimatedSwipeable>
    </View>
  );
}

/** Every read of the log creates new entry objects, so rows compare `updatedAt`, which each edit increases. */
function arePropsEqual(previous: LogEntryRowProps, next: LogEntryRowProps): boolean {
  return (
    previous.entry.id === next.entry.id &&
    previous.entry.updatedAt === next.entry.updatedAt &&
    previous.isFirst === next.isFirst &&
    previous.isLast === next.isLast &&
    previous.onDelete === next.onDelete
  );
}

export default memo(LogEntryRow, arePropsEqual);
