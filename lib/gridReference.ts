import { LatLon } from "geodesy/osgridref.js";
import type { Coordinates } from "@/lib/logTypes";

const DIGIT_COUNT = 8;

/**
 * A polygon through the sea around Great Britain and the Isle of Man, anticlockwise from Scilly. The National Grid's
 * own rectangle also covers parts of Ireland and France, and geodesy throws outside it.
 */
const COVERAGE_POLYGON: Coordinates[] = [
  { latitude: 49.83, longitude: -6.7 },
  { latitude: 49.9, longitude: -5.0 }, // Off the Lizard
  { latitude: 50.2, longitude: -2.0 },
  { latitude: 50.5, longitude: 0.8 },
  { latitude: 51.0, longitude: 1.5 }, // Strait of Dover
  { latitude: 51.5, longitude: 2.0 },
  { latitude: 53.0, longitude: 2.2 },
  { latitude: 61.0, longitude: 0.0 }, // Off Shetland
  { latitude: 61.0, longitude: -2.5 },
  { latitude: 59.4, longitude: -6.5 },
  { latitude: 58.0, longitude: -8.7 }, // Off St Kilda
  { latitude: 57.7, longitude: -8.69 },
  { latitude: 56.5, longitude: -7.9 },
  { latitude: 55.55, longitude: -6.7 }, // Off Islay
  { latitude: 55.3, longitude: -5.97 }, // Between Kintyre and Rathlin
  { latitude: 54.7, longitude: -5.3 },
  { latitude: 54.0, longitude: -5.1 }, // Off the Isle of Man
  { latitude: 52.5, longitude: -5.3 },
  { latitude: 51.7, longitude: -5.9 },
];

/** Formats an Ordnance Survey reference such as "ST 7682 6603", or null outside Great Britain and the Isle of Man. */
export function formatGridReference(coordinates: Coordinates): string | null {
  if (!isInsideCoverage(coordinates)) return null;
  return new LatLon(coordinates.latitude, coordinates.longitude).toOsGrid().toString(DIGIT_COUNT);
}

/** Ray casting: a point is inside if a line due east from it crosses an odd number of edges. */
function isInsideCoverage({ latitude, longitude }: Coordinates): boolean {
  const crossedEdges = COVERAGE_POLYGON.filter((start, index) => {
    const end = COVERAGE_POLYGON[(index + 1) % COVERAGE_POLYGON.length];
    const spansLatitude = start.latitude > latitude !== end.latitude > latitude;
    if (!spansLatitude) return false;
    const edgeFraction = (latitude - start.latitude) / (end.latitude - start.latitude);
    return longitude < start.longitude + edgeFraction * (end.longitude - start.longitude);
  });
  return crossedEdges.length % 2 === 1;
}
