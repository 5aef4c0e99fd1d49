import { toEntryFields, type LogFormValues } from "@/lib/logForm";
import { FREE_ENTRY_LIMIT } from "@/lib/logLimits";
import type { LogEntry, LogRepository } from "@/lib/logTypes";

type SaveRequest = { entryId: string; values: LogFormValues; isPremium: boolean; now: Date };

export type SaveResult = "saved" | "limitReached";

/** Always later than the stored value, so that a restore ranks this edit as newer even if the clock went back. */
function getUpdatedAt(storedEntry: LogEntry | null, now: Date): string {
  const earliestTime = storedEntry ? Date.parse(storedEntry.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

/** Saves validated `values`. The free limit blocks new entries only. */
export async function saveLogEntry(
  logRepository: LogRepository,
  { entryId, values, isPremium, now }: SaveRequest,
): Promise<SaveResult> {
  const storedEntry = await logRepository.getEntry(entryId);
  if (!storedEntry && !isPremium && (await logRepository.countEntries()) >= FREE_ENTRY_LIMIT) return "limitReached";

  await logRepository.saveEntry({
    ...toEntryFields(values),
    id: entryId,
    createdAt: storedEntry?.createdAt ?? now.toISOString(),
    updatedAt: getUpdatedAt(storedEntry, now),
  });
  return "saved";
}
