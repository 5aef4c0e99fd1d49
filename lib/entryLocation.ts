import { formatGridReference } from "@/lib/gridReference";
import type { LogEntry } from "@/lib/logTypes";
import { formatCoordinates } from "@/lib/position";

/** Returns the place name, or failing that the grid reference or coordinates. */
export function formatEntryLocation({ locationLabel, latitude, longitude }: LogEntry): string | null {
  if (locationLabel !== null) return locationLabel;
  if (latitude === null || longitude === null) return null;
  return formatGridReference({ latitude, longitude }) ?? formatCoordinates({ latitude, longitude });
}
