import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { QUERY_KEYS } from "@/hooks/queryKeys";
import { useServices } from "@/hooks/useServices";
import { useCalendar } from "@/hooks/useStores";
import { LOG_PAGE_SIZE } from "@/lib/logLimits";
import { createLogSearchTerms } from "@/lib/logSearch";
import type { LogCursor, LogEntry } from "@/lib/logTypes";

const SPECIES_ENTRY_LIMIT = 5;
const EARLIER_YEAR_ENTRY_LIMIT = 3;
const RECENT_LABEL_LIMIT = 4;

/** Returns a function that has every log query read the database again. */
export function useRefreshLog(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.log });
}

export function useLogPages(query: string): UseInfiniteQueryResult<InfiniteData<LogEntry[]>> {
  const { logRepository, catalogue } = useServices();
  const searchTerms = createLogSearchTerms(catalogue, query);

  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.logPages, searchTerms],
    queryFn: ({ pageParam }) => logRepository.listEntries({ limit: LOG_PAGE_SIZE, cursor: pageParam, searchTerms }),
    initialPageParam: undefined as LogCursor | undefined,
    getNextPageParam: (lastPage) => (lastPage.length === LOG_PAGE_SIZE ? lastPage.at(-1) : undefined),
    placeholderData: keepPreviousData,
    // Every keystroke creates a query, so unused pages are dropped at once.
    gcTime: 0,
  });
}

/** Undefined until the log has been read. */
export function useEntryCount(): number | undefined {
  const { logRepository } = useServices();
  return useQuery({ queryKey: QUERY_KEYS.entryCount, queryFn: () => logRepository.countEntries() }).data;
}

export function useSpeciesEntries(speciesId: string): LogEntry[] {
  const { logRepository } = useServices();
  const { data } = useQuery({
    queryKey: [...QUERY_KEYS.speciesEntries, speciesId],
    queryFn: () => logRepository.listEntries({ limit: SPECIES_ENTRY_LIMIT, speciesId }),
  });
  return data ?? [];
}

export function useEarlierYearEntries(month: number): LogEntry[] {
  const { logRepository } = useServices();
  const beforeYear = useCalendar((state) => state.currentYear);
  const { data } = useQuery({
    queryKey: [...QUERY_KEYS.earlierYearEntries, month, beforeYear],
    queryFn: () => logRepository.listEntriesInMonth({ month, beforeYear, limit: EARLIER_YEAR_ENTRY_LIMIT }),
  });
  return data ?? [];
}

export function useRecentLocationLabels(): string[] {
  const { logRepository } = useServices();
  const { data } = useQuery({
    queryKey: QUERY_KEYS.recentLocationLabels,
    queryFn: () => logRepository.listRecentLocationLabels(RECENT_LABEL_LIMIT),
  });
  return data ?? [];
}
