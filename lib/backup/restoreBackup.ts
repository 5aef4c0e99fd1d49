import type { BackupPhoto } from "@/lib/backup/backupArchive";
import { collectPhotoFileNames } from "@/lib/backup/backupManifest";
import type { BackupPreview } from "@/lib/backup/inspectBackup";
import { planMerge } from "@/lib/backup/mergePlan";
import { createProgressReporter, type ProgressListener } from "@/lib/backup/progressReporter";
import { readZipMember } from "@/lib/backup/zipReader";
import type { FileService } from "@/lib/fileTypes";
import type { LogEntry, LogRepository } from "@/lib/logTypes";

type RestoreOptions = {
  preview: BackupPreview;
  logRepository: LogRepository;
  fileService: FileService;
  onProgress?: ProgressListener;
};

/**
 * Merges a backup into the log, all or nothing. Photos are written first and never replace a file; one atomic
 * `mergeEntries` then commits. Until it does, nothing references the new photos, so unreferenced photos must not be
 * deleted while a restore runs.
 */
export async function restoreBackup(options: RestoreOptions): Promise<void> {
  const { preview, logRepository, fileService, onProgress } = options;
  const { newEntries, updatedEntries } = await planMerge(preview.archive.entries, logRepository);
  const changedEntries = [...newEntries, ...updatedEntries];
  const photos = await selectPhotosToWrite(changedEntries, options);
  const reportStep = createProgressReporter(photos.length + 1, onProgress);

  try {
    for (const { fileName, member } of photos) {
      await fileService.photoDirectory.writeFile(fileName, await readZipMember(preview.archive.file, member));
      await reportStep();
    }
    await logRepository.mergeEntries(changedEntries);
  } catch (error) {
    await Promise.allSettled(photos.map(({ fileName }) => fileService.photoDirectory.deleteFile(fileName)));
    throw error;
  }
  await reportStep();
}

/** Includes photos of unchanged entries, so that a restore also recovers files that the device has lost. */
async function selectPhotosToWrite(
  changedEntries: LogEntry[],
  { preview, logRepository, fileService }: RestoreOptions,
): Promise<BackupPhoto[]> {
  const referencedNames = new Set([
    ...(await logRepository.listPhotoFileNames()),
    ...collectPhotoFileNames(changedEntries),
  ]);
  const existingNames = new Set(await fileService.photoDirectory.listFileNames());
  return preview.archive.photos.filter(({ fileName }) => referencedNames.has(fileName) && !existingNames.has(fileName));
}
