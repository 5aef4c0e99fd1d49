import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import DraftPrompts from "@/components/log/DraftPrompts";
import EmptyLog from "@/components/log/EmptyLog";
import EntryCounter from "@/components/log/EntryCounter";
import FullLogNotice from "@/components/log/FullLogNotice";
import LogEntryList from "@/components/log/LogEntryList";
import LogReadError from "@/components/log/LogReadError";
import LoadingIndicator from "@/components/ui/LoadingIndicator";
import RoundButton from "@/components/ui/RoundButton";
import ScreenTitle from "@/components/ui/ScreenTitle";
import SearchField from "@/components/ui/SearchField";
import StatusMessage from "@/components/ui/StatusMessage";
import { useLogPages, useRefreshLog } from "@/hooks/useLogQueries";
import { useStackNavigation, type ScreenProps } from "@/hooks/useStackNavigation";
import { useIsPremium } from "@/hooks/useStores";
import { useTheme } from "@/hooks/useTheme";

function SearchableLog(): ReactNode {
  const { tw } = useTheme();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const isPremium = useIsPremium();
  const refreshLog = useRefreshLog();
  const [query, setQuery] = useState("");
  const { data, isError, isPending, isPlaceholderData, hasNextPage, fetchNextPage } = useLogPages(query);

  const entries = data && !isError ? data.pages.flat() : [];
  const isLoading = isPending || isPlaceholderData;
  const isLogEmpty = !isError && !isLoading && query === "" && entries.length === 0;
  const hasListControls = !isError && !isLogEmpty;

  function addEntry(): void {
    navigation.navigate("LogEntryEditor", {});
  }

  function loadNextPage(): void {
    // After a failed refresh, fetching a page would present the outdated pages as current.
    if (hasNextPage && !isError) void fetchNextPage({ cancelRefetch: false });
  }

  function renderEmptyState(): ReactElement {
    if (isError) return <LogReadError onRetry={refreshLog} />;
    if (isLoading) return <LoadingIndicator label="Loading your log" />;
    if (isLogEmpty) return <EmptyLog onAddEntry={addEntry} />;
    return <StatusMessage title="No finds match" message="Try a plant, a place or a word from your notes." />;
  }

  const header = (
    <View style={tw`gap-3`}>
      <ScreenTitle title="Log" accessory={!isPremium && <EntryCounter />} />
      <DraftPrompts />
      {!isPremium && <FullLogNotice />}
      {hasListControls && (
        <SearchField label="Search plants, places and notes" query={query} onChangeQuery={setQuery} />
      )}
    </View>
  );

  return (
    <View style={[tw`flex-1`, { paddingTop: insets.top }]}>
      <LogEntryList entries={entries} header={header} emptyState={renderEmptyState()} onEndReached={loadNextPage} />
      {hasListControls && (
        <RoundButton
          label="Add a find"
          iconName="add"
          variant="primary"
          onPress={addEntry}
          style={tw`absolute bottom-4 right-4`}
        />
      )}
    </View>
  );
}

export default function LogScreen({ route }: ScreenProps<"Log">): ReactNode {
  // A new key clears the search and the scroll position, either of which could hide the entry just added.
  return <SearchableLog key={route.params?.addedEntryId} />;
}
