import { assertSizeWithinLimit, MAX_PHOTO_BYTES, MAX_TOTAL_PHOTO_BYTES } from "@/lib/backup/backupLimits";
import {
  collectPhotoFileNames,
  encodeManifest,
  MANIFEST_FILE_NAME,
  PHOTO_PATH_PREFIX,
} from "@/lib/backup/backupManifest";
import { createProgressReporter, type ProgressListener } from "@/lib/backup/progressReporter";
import { createZipWriter, type ZipWriter } from "@/lib/backup/zipWriter";
import { createExportFileName } from "@/lib/export/exportFileName";
import { listAllEntries } from "@/lib/export/listAllEntries";
import type { FileDirectory, FileService } from "@/lib/fileTypes";
import type { LogRepository } from "@/lib/logTypes";

type BackupOptions = {
  logRepository: LogRepository;
  fileService: FileService;
  now: Date;
  onProgress?: ProgressListener;
};

export type BackupResult = {
  /** A file in the temporary directory. */
  fileName: string;
  entryCount: number;
  photoCount: number;
  /** Photos that an entry references but that could not be read. The entry is still in the backup. */
  missingPhotoCount: number;
};

/** Writes the whole log to a ZIP file, holding one photo in memory at a time. */
export async function createBackup({
  logRepository,
  fileService,
  now,
  onProgress,
}: BackupOptions): Promise<BackupResult> {
  const { photoDirectory, temporaryDirectory } = fileService;
  const entries = await listAllEntries(logRepository);
  const photoFileNames = collectPhotoFileNames(entries);
  const reportStep = createProgressReporter(1 + photoFileNames.length, onProgress);
  const fileName = createExportFileName("trug-backup", "zip", now);
  const zipWriter = createZipWriter((bytes) => temporaryDirectory.appendToFile(fileName, bytes));

  try {
    await temporaryDirectory.writeFile(fileName, new Uint8Array());
    await zipWriter.addDeflatedFile(MANIFEST_FILE_NAME, encodeManifest({ createdAt: now.toISOString(), entries }));
    await reportStep();
    const photoCount = await addPhotos(zipWriter, photoDirectory, photoFileNames, reportStep);
    await zipWriter.finishArchive();
    return { fileName, entryCount: entries.length, photoCount, missingPhotoCount: photoFileNames.length - photoCount };
  } catch (error) {
    // A failed deletion must not hide `error`. The file service deletes the file once it expires.
    await temporaryDirectory.deleteFile(fileName).catch(() => undefined);
    throw error;
  }
}

/** Resolves to the number of photos added. One unreadable photo must not block a backup of the rest of the log. */
async function addPhotos(
  zipWriter: ZipWriter,
  photoDirectory: FileDirectory,
  fileNames: string[],
  reportStep: () => Promise<void>,
): Promise<number> {
  let photoCount = 0;
  let totalSize = 0;
  for (const fileName of fileNames) {
    const bytes = await photoDirectory.readFile(fileName).catch(() => null);
    if (bytes) {
      totalSize += bytes.length;
      assertSizeWithinLimit(fileName, bytes.length, MAX_PHOTO_BYTES);
      assertSizeWithinLimit("all photos", totalSize, MAX_TOTAL_PHOTO_BYTES);
      await zipWriter.addStoredFile(PHOTO_PATH_PREFIX + fileName, bytes);
      photoCount += 1;
    }
    await reportStep();
  }
  return photoCount;
}
