import type { LogEntry, LogRepository } from "@/lib/logTypes";

const MAX_INT32 = 2 ** 31 - 1;

/** One query gives a consistent snapshot. Paging could skip an entry whose date is edited between two pages. */
export function listAllEntries(logRepository: LogRepository): Promise<LogEntry[]> {
  return logRepository.listEntries({ limit: MAX_INT32 });
}
