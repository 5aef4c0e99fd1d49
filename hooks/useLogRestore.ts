import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useBackgroundErrorToast } from "@/hooks/useBackgroundErrorToast";
import { useRefreshLog } from "@/hooks/useLogQueries";
import { useServices } from "@/hooks/useServices";
import { inspectBackup, type BackupPreview } from "@/lib/backup/inspectBackup";
import type { ProgressListener } from "@/lib/backup/progressReporter";
import { restoreBackup } from "@/lib/backup/restoreBackup";

/** Resolves to null if the user closes the file picker. */
export function usePickBackup(): UseMutationResult<BackupPreview | null, Error, void> {
  const { logRepository, fileService } = useServices();

  return useMutation({
    mutationFn: async () => {
      const file = await fileService.pickFile();
      return file && inspectBackup({ file, logRepository });
    },
  });
}

export function useRestoreBackup(onProgress: ProgressListener): UseMutationResult<void, Error, BackupPreview> {
  const { logRepository, fileService, hapticService } = useServices();
  const refreshLog = useRefreshLog();
  const reportBackgroundError = useBackgroundErrorToast("Couldn’t restore the backup. Your log is unchanged.");

  return useMutation({
    // Restores run in sequence, because a failed one deletes the photos that it wrote.
    scope: { id: "restoreBackup" },
    mutationFn: (preview) => {
      onProgress(0);
      return restoreBackup({ preview, logRepository, fileService, onProgress });
    },
    onSuccess: () => {
      hapticService.playSuccess();
      refreshLog();
    },
    onError: reportBackgroundError,
  });
}
