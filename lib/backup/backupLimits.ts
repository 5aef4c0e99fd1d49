import { BackupError } from "@/lib/backup/backupError";

// Creating a backup enforces the same limits as restoring one, so the app never writes a file that it would refuse.
export const MAX_BACKUP_ENTRY_COUNT = 100_000;
export const MAX_MANIFEST_BYTES = 64_000_000;
export const MAX_PHOTO_BYTES = 20_000_000;
export const MAX_TOTAL_PHOTO_BYTES = 32_000_000_000;

export function assertEntryCountWithinLimit(entryCount: number): void {
  if (entryCount > MAX_BACKUP_ENTRY_COUNT) {
    throw new BackupError("tooManyEntries", `Entry count ${entryCount} exceeds ${MAX_BACKUP_ENTRY_COUNT}`);
  }
}

export function assertSizeWithinLimit(description: string, size: number, maxSize: number): void {
  if (size > maxSize) {
    throw new BackupError("tooLarge", `Size of ${description} is ${size} bytes; the limit is ${maxSize}`);
  }
}
