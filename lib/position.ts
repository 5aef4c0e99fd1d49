import { awaitWithTimeout } from "@/lib/awaitWithTimeout";
import type { LocationService } from "@/lib/deviceTypes";
import type { Coordinates, LogEntry, Position } from "@/lib/logTypes";
import { formatInteger } from "@/lib/textFormatting";

const POSITION_TIMEOUT_MS = 20_000;
export const COORDINATE_DECIMAL_PLACES = 5;
const MAX_PRECISE_ACCURACY_METERS = 100;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_PLACES));
}

/** Resolves to null if location is off or denied. The timeout excludes time spent in the permission dialog. */
export async function requestPosition(locationService: LocationService): Promise<Position | null> {
  if (!(await locationService.requestAccess())) return null;

  const position = await awaitWithTimeout(locationService.getPosition(), POSITION_TIMEOUT_MS);
  return {
    latitude: roundCoordinate(position.latitude),
    longitude: roundCoordinate(position.longitude),
    accuracyMeters: position.accuracyMeters === null ? null : Math.ceil(position.accuracyMeters),
  };
}

export function getEntryPosition({ latitude, longitude, accuracyMeters }: LogEntry): Position | null {
  return latitude === null || longitude === null ? null : { latitude, longitude, accuracyMeters };
}

export function isApproximate({ accuracyMeters }: Position): boolean {
  return accuracyMeters !== null && accuracyMeters > MAX_PRECISE_ACCURACY_METERS;
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return `${latitude.toFixed(COORDINATE_DECIMAL_PLACES)}, ${longitude.toFixed(COORDINATE_DECIMAL_PLACES)}`;
}

export function formatAccuracy(position: Position): string | null {
  if (position.accuracyMeters === null) return null;

  const radiusText = `within ${formatInteger(position.accuracyMeters)}\u00A0m`;
  return isApproximate(position) ? `approximate, ${radiusText}` : radiusText;
}
