import { formatMonthAndYear } from "@/lib/dates";
import type { LogEntry } from "@/lib/logTypes";

type LogSection = { key: string; title: string; data: LogEntry[] };

/** `entries` must be sorted by `foundOn`. */
export function groupEntriesByMonth(entries: LogEntry[]): LogSection[] {
  const sections: LogSection[] = [];
  for (const entry of entries) {
    const key = entry.foundOn.slice(0, "YYYY-MM".length);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) lastSection.data.push(entry);
    else sections.push({ key, title: formatMonthAndYear(entry.foundOn), data: [entry] });
  }
  return sections;
}
