import { type BackupArchive, openBackupArchive } from "@/lib/backup/backupArchive";
import { planMerge } from "@/lib/backup/mergePlan";
import type { ReadableFile } from "@/lib/fileTypes";
import type { LogRepository } from "@/lib/logTypes";

type InspectOptions = { file: ReadableFile; logRepository: LogRepository };

export type BackupPreview = {
  /** An ISO timestamp. */
  createdAt: string;
  entryCount: number;
  photoCount: number;
  /** Photos that an entry references but that the archive does not hold. */
  missingPhotoCount: number;
  newEntryCount: number;
  updatedEntryCount: number;
  /** The input to `restoreBackup`. */
  archive: BackupArchive;
};

/** Describes a backup and writes nothing. Photo checksums are verified later, by `restoreBackup`. */
export async function inspectBackup({ file, logRepository }: InspectOptions): Promise<BackupPreview> {
  const archive = await openBackupArchive(file);
  const { newEntries, updatedEntries } = await planMerge(archive.entries, logRepository);
  return {
    createdAt: archive.createdAt,
    entryCount: archive.entries.length,
    photoCount: archive.photos.length,
    missingPhotoCount: archive.missingPhotoCount,
    newEntryCount: newEntries.length,
    updatedEntryCount: updatedEntries.length,
    archive,
  };
}
