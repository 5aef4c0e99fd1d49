import dayjs from "dayjs";
import type { Coordinates, LogEntry } from "@/lib/logTypes";

type SampleOptions = { count: number; speciesIds: string[]; now: Date; seed?: number };

/** Returns an integer from 0 to `upperBound - 1`. */
type RandomGenerator = (upperBound: number) => number;

const HISTORY_DAY_COUNT = 4 * 365;

const LOCATIONS: (Coordinates & { label: string | null })[] = [
  { label: "Canal path, Bathampton", latitude: 51.3958, longitude: -2.3215 },
  { label: "Leigh Woods", latitude: 51.4631, longitude: -2.6392 },
  { label: "Cuckmere Haven", latitude: 50.7641, longitude: 0.1503 },
  { label: "Lane behind St Mary’s", latitude: 52.3683, longitude: -2.7192 },
  { label: "Coed Tŷ Canol", latitude: 51.9987, longitude: -4.7803 },
  { label: "Stiffkey saltmarsh", latitude: 52.9592, longitude: 0.9246 },
  { label: "Ilkley Moor, above the café", latitude: 53.9151, longitude: -1.8042 },
  { label: "Old railway line", latitude: 54.6067, longitude: -3.1038 },
  { label: "Roslin Glen", latitude: 55.8508, longitude: -3.1634 },
  { label: "Allotment hedge", latitude: 51.7642, longitude: -1.2789 },
  { label: null, latitude: 50.5773, longitude: -3.9611 },
];

const NOTES = [
  "",
  "",
  "Plenty here. Took a small basketful.",
  "Not quite ready. Try again in a fortnight.",
  "Second gate on the left, past the water trough.\nBring gloves and a hooked stick.",
  "About 50% gone over already, so come earlier next year.",
  "Siân’s spot. Checked every stem against the guide before picking.",
  "Best patch so far 🌿",
  "The sunny side of the hedge is a good week ahead of the shaded side.",
  "Left the ones by the road. The field edge looks as if it has been sprayed, so keep to the far bank.",
  "Very muddy after the rain.\n\nPark in the lay-by, follow the stream up to the footbridge and turn right at the " +
    "fallen oak. The patch runs for thirty metres or so and has spread since last year. Left most of it for the birds.",
];

/** Creates entries without photos, dated in the four years before `now`. Equal options give equal entries. */
export function createSampleLogEntries({ count, speciesIds, now, seed = 1 }: SampleOptions): LogEntry[] {
  const getRandomInteger = createRandomGenerator(seed);
  return Array.from({ length: count }, (_, index) => {
    const location = LOCATIONS[getRandomInteger(LOCATIONS.length)];
    const foundAt = dayjs(now)
      .subtract(1 + getRandomInteger(HISTORY_DAY_COUNT), "day")
      .hour(8 + getRandomInteger(10))
      .minute(getRandomInteger(60))
      .startOf("minute");
    return {
      id: `${formatHex(getRandomInteger(2 ** 32), 8)}-0000-4000-9000-${formatHex(index, 12)}`,
      speciesId: speciesIds[getRandomInteger(speciesIds.length)],
      foundOn: foundAt.format("YYYY-MM-DD"),
      locationLabel: location.label,
      ...createPositionFields(location, getRandomInteger),
      notes: NOTES[getRandomInteger(NOTES.length)],
      photoFileNames: [],
      createdAt: foundAt.toISOString(),
      updatedAt: foundAt.toISOString(),
    };
  });
}

/** Gives half of the entries a position within about 200 m of `location`. */
function createPositionFields(
  location: Coordinates,
  getRandomInteger: RandomGenerator,
): Pick<LogEntry, "latitude" | "longitude" | "accuracyMeters"> {
  if (getRandomInteger(2) === 0) return { latitude: null, longitude: null, accuracyMeters: null };
  const addJitter = (degrees: number): number => Number((degrees + (getRandomInteger(400) - 200) / 1e5).toFixed(5));
  return {
    latitude: addJitter(location.latitude),
    longitude: addJitter(location.longitude),
    accuracyMeters: 4 + getRandomInteger(30),
  };
}

/** A 32-bit linear congruential generator. */
function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;
  return (upperBound) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * upperBound);
  };
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, "0");
}
