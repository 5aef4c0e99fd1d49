import { formatGridReference } from "@/lib/gridReference";
import type { LogEntry } from "@/lib/logTypes";
import { formatCoordinates, getEntryPosition, isApproximate } from "@/lib/position";

/** Returns the place name, or failing that the grid reference or coordinates. */
export function formatEntryLocation(entry: LogEntry): string | null {
  const position = getEntryPosition(entry);
  if (entry.locationLabel !== null || position === null) return entry.locationLabel;

  const positionText = formatGridReference(position) ?? formatCoordinates(position);
  return isApproximate(position) ? `${positionText} (approximate)` : positionText;
}
