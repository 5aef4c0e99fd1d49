import { createMemoryFileDirectory } from "@/dev/memoryFileDirectory";
import type { FileService } from "@/lib/fileTypes";
import type { LogEntry, LogRepository } from "@/lib/logTypes";
import { createLogRepository } from "@/services/logRepository";
import type { SqlDatabase } from "@/services/sqlDatabase";
import { createMemoryDatabase } from "@/tests/support/memoryDatabase";

export type MemoryStorage = { database: SqlDatabase; logRepository: LogRepository; fileService: FileService };

/** Creates one phone's log and files in memory, holding `entries` and the photos in `bytesByPhotoName`. */
export async function createMemoryStorage(
  entries: LogEntry[] = [],
  bytesByPhotoName: Record<string, Uint8Array> = {},
): Promise<MemoryStorage> {
  const database = await createMemoryDatabase();
  const logRepository = createLogRepository(async () => database);
  const fileService: FileService = {
    photoDirectory: createMemoryFileDirectory(),
    temporaryDirectory: createMemoryFileDirectory(),
    pickFile: async () => null,
    deleteExpiredFiles: async () => undefined,
    shareFile: async () => undefined,
  };
  await logRepository.mergeEntries(entries);
  for (const [name, bytes] of Object.entries(bytesByPhotoName)) await fileService.photoDirectory.writeFile(name, bytes);
  return { database, logRepository, fileService };
}
