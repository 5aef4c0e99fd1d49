import { createMemoryFile } from "@/dev/memoryFileDirectory";
import { createBackup } from "@/lib/backup/createBackup";
import { inspectBackup } from "@/lib/backup/inspectBackup";
import { restoreBackup } from "@/lib/backup/restoreBackup";
import { listAllEntries } from "@/lib/export/listAllEntries";

export const BACKUP_DATE = new Date("2026-05-15T10:00:00.000Z");

export function buildPhotoFileName(index) {
  return `00000000-0000-4000-a000-${String(index).padStart(12, "0")}.jpg`;
}

export async function createBackupBytes(storage) {
  const { fileName } = await createBackup({ ...storage, now: BACKUP_DATE });
  return storage.fileService.temporaryDirectory.readFile(fileName);
}

export function inspectBackupBytes(storage, bytes) {
  return inspectBackup({ ...storage, file: createMemoryFile(bytes) });
}

export async function restoreBackupBytes(storage, bytes) {
  await restoreBackup({ ...storage, preview: await inspectBackupBytes(storage, bytes) });
}

export async function readStoredLog({ logRepository, fileService: { photoDirectory } }) {
  const photos = {};
  for (const name of await photoDirectory.listFileNames()) photos[name] = await photoDirectory.readFile(name);
  return { entries: await listAllEntries(logRepository), photos };
}
