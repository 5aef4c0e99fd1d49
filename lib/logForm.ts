import { toLocalDate } from "@/lib/dates";
import { MAX_LOCATION_LABEL_LENGTH, MAX_NOTES_LENGTH } from "@/lib/logLimits";
import type { LogEntry, Position } from "@/lib/logTypes";
import { getEntryPosition } from "@/lib/position";
import { formatInteger } from "@/lib/textFormatting";

export type LogFormValues = {
  /** Empty until a species is chosen. */
  speciesId: string;
  foundOn: string;
  locationLabel: string;
  position: Position | null;
  notes: string;
  photoFileNames: string[];
};

export type LogFormErrors = Partial<Record<keyof LogFormValues, string>>;

export function createBlankFormValues(today: string, speciesId: string = ""): LogFormValues {
  return { speciesId, foundOn: today, locationLabel: "", position: null, notes: "", photoFileNames: [] };
}

export function toFormValues(entry: LogEntry): LogFormValues {
  const { speciesId, foundOn, notes, photoFileNames } = entry;
  const position = getEntryPosition(entry);
  return { speciesId, foundOn, locationLabel: entry.locationLabel ?? "", position, notes, photoFileNames };
}

export function toEntryFields(values: LogFormValues): Omit<LogEntry, "id" | "createdAt" | "updatedAt"> {
  return {
    speciesId: values.speciesId,
    foundOn: values.foundOn,
    locationLabel: values.locationLabel.trim() || null,
    latitude: values.position?.latitude ?? null,
    longitude: values.position?.longitude ?? null,
    accuracyMeters: values.position?.accuracyMeters ?? null,
    notes: values.notes.trim(),
    photoFileNames: values.photoFileNames,
  };
}

export function hasFormChanges(values: LogFormValues, originalValues: LogFormValues): boolean {
  const fieldNames = Object.keys(values) as (keyof LogFormValues)[];
  return fieldNames.some((name) => JSON.stringify(values[name]) !== JSON.stringify(originalValues[name]));
}

export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

function formatLengthError(maxLength: number): string {
  return `Use ${formatInteger(maxLength)} characters or fewer.`;
}

/** `storedFoundOn` always passes, because a change of clock or time zone can put a stored date in the future. */
export function validateLogForm(values: LogFormValues, now: Date, storedFoundOn?: string): LogFormErrors {
  const errors: LogFormErrors = {};
  if (values.speciesId === "") {
    errors.speciesId = "Choose a species.";
  }
  if (values.foundOn > toLocalDate(now) && values.foundOn !== storedFoundOn) {
    errors.foundOn = "The date can’t be in the future.";
  }
  if (countCharacters(values.locationLabel) > MAX_LOCATION_LABEL_LENGTH) {
    errors.locationLabel = formatLengthError(MAX_LOCATION_LABEL_LENGTH);
  }
  if (countCharacters(values.notes) > MAX_NOTES_LENGTH) {
    errors.notes = formatLengthError(MAX_NOTES_LENGTH);
  }
  return errors;
}
