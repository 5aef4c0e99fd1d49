import { useMutation, useQueryClient, type InfiniteData, type UseMutateFunction } from "@tanstack/react-query";
import Toast from "react-native-toast-message";

import { QUERY_KEYS } from "@/hooks/queryKeys";
import { showToast } from "@/hooks/showToast";
import { useRefreshLog } from "@/hooks/useLogQueries";
import { useServices } from "@/hooks/useServices";
import { useUndo } from "@/hooks/useStores";
import type { LogEntry } from "@/lib/logTypes";
import { SAVE_ERROR_MESSAGE } from "@/lib/messages";

type LogPages = InfiniteData<LogEntry[]>;

function removeEntryFromPages(logPages: LogPages, entryId: string): LogPages {
  return { ...logPages, pages: logPages.pages.map((page) => page.filter((entry) => entry.id !== entryId)) };
}

export function useDeleteEntry(): UseMutateFunction<void, Error, LogEntry> {
  const { logRepository, hapticService } = useServices();
  const queryClient = useQueryClient();
  const refreshLog = useRefreshLog();
  const addDeletedEntries = useUndo((state) => state.addDeletedEntries);

  const { mutate } = useMutation({
    mutationFn: (entry: LogEntry) => logRepository.deleteEntry(entry.id),
    onSuccess: (_result, entry) => {
      const deletedCount = addDeletedEntries([entry]);
      hapticService.playImpact();
      showToast(deletedCount === 1 ? "Find deleted" : `${deletedCount} finds deleted`);

      // The row disappears without waiting for every loaded page to be read again.
      queryClient.setQueriesData<LogPages>(
        { queryKey: QUERY_KEYS.logPages },
        (logPages) => logPages && removeEntryFromPages(logPages, entry.id),
      );
      refreshLog();
    },
    onError: () => showToast(SAVE_ERROR_MESSAGE),
  });
  return mutate;
}

/** Returns the Undo action, or null if there is nothing to restore. */
export function useUndoDeletion(): (() => void) | null {
  const { logRepository } = useServices();
  const refreshLog = useRefreshLog();
  const deletedEntries = useUndo((state) => state.deletedEntries);
  const recordFailedUndo = useUndo((state) => state.recordFailedUndo);

  const { mutate: restoreEntries } = useMutation({
    mutationFn: (entries: LogEntry[]) => logRepository.mergeEntries(entries),
    onMutate: () => Toast.hide(),
    onSuccess: refreshLog,
    onError: (_error, entries) => {
      // These entries exist only in memory, so Undo stays available until the user dismisses it.
      recordFailedUndo(entries);
      showToast(SAVE_ERROR_MESSAGE, { autoHide: false });
    },
  });

  return deletedEntries.length > 0 ? () => restoreEntries(deletedEntries) : null;
}
