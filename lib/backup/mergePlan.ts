import type { LogEntry, LogRepository } from "@/lib/logTypes";

type MergePlan = { newEntries: LogEntry[]; updatedEntries: LogEntry[] };

/** Finds which of `entries` a call to `mergeEntries` would insert, and which would replace a stored entry. */
export async function planMerge(entries: LogEntry[], logRepository: LogRepository): Promise<MergePlan> {
  const updatedAtById = await logRepository.getUpdatedAtById();
  const plan: MergePlan = { newEntries: [], updatedEntries: [] };
  for (const entry of entries) {
    const storedUpdatedAt = updatedAtById.get(entry.id);
    if (storedUpdatedAt === undefined) plan.newEntries.push(entry);
    else if (entry.updatedAt > storedUpdatedAt) plan.updatedEntries.push(entry);
  }
  return plan;
}
