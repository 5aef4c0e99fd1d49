import { BackupError, type BackupErrorCode } from "@/lib/backup/backupError";
import { MAX_BACKUP_ENTRY_COUNT } from "@/lib/backup/backupLimits";
import { formatInteger } from "@/lib/textFormatting";

const MESSAGES_BY_CODE: Record<BackupErrorCode, string> = {
  notBackup: "This file isn’t a Trug backup. Look for a ZIP file whose name starts with “trug-backup”.",
  damaged: "This backup is incomplete or damaged. Download or copy it again, or choose another backup.",
  invalidManifest: "The finds in this backup can’t be read. If the file has been edited, choose the original.",
  newerVersion: "This backup was made by a newer version of Trug. Update the app, then try again.",
  unsupportedArchive:
    "This ZIP file has a password or a kind of compression that Trug can’t open. Choose the original backup.",
  multipleBackups: "This ZIP file holds more than one backup. Zip each one separately and restore them in turn.",
  tooManyEntries: `This backup has too many finds. Trug can handle up to ${formatInteger(MAX_BACKUP_ENTRY_COUNT)}.`,
  tooLarge: "The notes or photos in this backup are too large for Trug to handle.",
};

const FALLBACK_MESSAGE = "That didn’t work. Check that your phone has some free space, then try again.";

/** Describes a failure to create, inspect or restore a backup. */
export function getBackupErrorMessage(error: unknown): string {
  return error instanceof BackupError ? MESSAGES_BY_CODE[error.code] : FALLBACK_MESSAGE;
}
