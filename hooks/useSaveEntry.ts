import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useRefreshLog } from "@/hooks/useLogQueries";
import { useServices } from "@/hooks/useServices";
import { useIsPremium } from "@/hooks/useStores";
import type { LogFormValues } from "@/lib/logForm";
import { saveLogEntry, type SaveResult } from "@/lib/saveLogEntry";

export function useSaveEntry(entryId: string): UseMutationResult<SaveResult, Error, LogFormValues> {
  const { logRepository, hapticService } = useServices();
  const refreshLog = useRefreshLog();
  const isPremium = useIsPremium();

  return useMutation({
    // Saves that share a scope run in sequence, so the second save of a double tap updates the first one's row.
    scope: { id: entryId },
    mutationFn: (values) => saveLogEntry(logRepository, { entryId, values, isPremium, now: new Date() }),
    onSuccess: (result) => {
      if (result !== "saved") return;
      hapticService.playSuccess();
      refreshLog();
    },
  });
}
