import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useBackgroundErrorToast } from "@/hooks/useBackgroundErrorToast";
import { useServices } from "@/hooks/useServices";
import { usePreferences } from "@/hooks/useStores";
import { createBackup, type BackupResult } from "@/lib/backup/createBackup";
import type { ProgressListener } from "@/lib/backup/progressReporter";
import { exportCsv } from "@/lib/export/exportCsv";
import { exportGpx } from "@/lib/export/exportGpx";
import type { ExportResult } from "@/lib/export/textExport";

export function useCreateBackup(onProgress: ProgressListener): UseMutationResult<BackupResult, Error, void> {
  const { logRepository, fileService } = useServices();
  const recordBackup = usePreferences((state) => state.recordBackup);
  const reportBackgroundError = useBackgroundErrorToast("Couldn’t create the backup. Try again.");

  return useMutation({
    mutationFn: async () => {
      onProgress(0);
      const result = await createBackup({ logRepository, fileService, now: new Date(), onProgress });
      await fileService.shareFile(result.fileName, "zip");
      return result;
    },
    onSuccess: recordBackup,
    onError: reportBackgroundError,
  });
}

export function useExportCsv(): UseMutationResult<void, Error, { includeLocations: boolean }> {
  const { logRepository, fileService, catalogue } = useServices();

  return useMutation({
    mutationFn: async ({ includeLocations }) => {
      const { fileName } = await exportCsv({
        logRepository,
        fileService,
        catalogue,
        includeLocations,
        now: new Date(),
      });
      await fileService.shareFile(fileName, "csv");
    },
  });
}

/** Shares nothing if no entry has coordinates. */
export function useExportGpx(): UseMutationResult<ExportResult, Error, void> {
  const { logRepository, fileService, catalogue } = useServices();

  return useMutation({
    mutationFn: async () => {
      const result = await exportGpx({ logRepository, fileService, catalogue, now: new Date() });
      if (result.entryCount > 0) await fileService.shareFile(result.fileName, "gpx");
      return result;
    },
  });
}
