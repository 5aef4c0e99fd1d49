import * as v from "valibot";
import { BackupError } from "@/lib/backup/backupError";
import { assertEntryCountWithinLimit, assertSizeWithinLimit, MAX_MANIFEST_BYTES } from "@/lib/backup/backupLimits";
import { MAX_LOCATION_LABEL_LENGTH, MAX_NOTES_LENGTH, MAX_PHOTO_COUNT } from "@/lib/logLimits";
import type { LogEntry } from "@/lib/logTypes";

export type BackupManifest = { createdAt: string; entries: LogEntry[] };

export const MANIFEST_FILE_NAME = "trug-backup.json";
export const PHOTO_PATH_PREFIX = "photos/";

const FORMAT_NAME = "trug-backup";
const FORMAT_VERSION = 1;

/** The editor counts code points after trimming. Stored text can be longer in UTF-16 units, and must still restore. */
const TEXT_LENGTH_FACTOR = 4;

/** A restore writes files under these names, so the pattern must exclude path separators. */
const PHOTO_FILE_NAME_PATTERN = /^[0-9a-f-]{36}\.jpg$/i;

const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));
const TimestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.check(isCanonicalTimestamp));

const EntrySchema = v.pipe(
  v.object({
    id: IdSchema,
    speciesId: IdSchema,
    foundOn: v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate)),
    locationLabel: v.nullable(v.pipe(v.string(), v.maxLength(MAX_LOCATION_LABEL_LENGTH * TEXT_LENGTH_FACTOR))),
    latitude: v.nullable(v.pipe(v.number(), v.minValue(-90), v.maxValue(90))),
    longitude: v.nullable(v.pipe(v.number(), v.minValue(-180), v.maxValue(180))),
    accuracyMeters: v.nullable(v.pipe(v.number(), v.finite())),
    notes: v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH * TEXT_LENGTH_FACTOR)),
    photoFileNames: v.pipe(v.array(v.pipe(v.string(), v.regex(PHOTO_FILE_NAME_PATTERN))), v.maxLength(MAX_PHOTO_COUNT)),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  }),
  v.check((entry) => (entry.latitude === null) === (entry.longitude === null), "Only one coordinate is set"),
);

const FormatSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.number(),
  entries: v.optional(v.unknown()),
});

const ManifestSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.literal(FORMAT_VERSION),
  createdAt: TimestampSchema,
  entries: v.pipe(
    v.array(EntrySchema),
    v.check((entries) => new Set(entries.map((entry) => entry.id)).size === entries.length, "Duplicate entry id"),
  ),
});

/** Throws a `BackupError` rather than encode a manifest that `decodeManifest` would reject. */
export function encodeManifest(manifest: BackupManifest): Uint8Array {
  const document = validateManifest({ format: FORMAT_NAME, version: FORMAT_VERSION, ...manifest });
  const bytes = new TextEncoder().encode(JSON.stringify(document));
  assertSizeWithinLimit(MANIFEST_FILE_NAME, bytes.length, MAX_MANIFEST_BYTES);
  return bytes;
}

export function decodeManifest(bytes: Uint8Array): BackupManifest {
  return validateManifest(parseJson(bytes));
}

export function collectPhotoFileNames(entries: LogEntry[]): string[] {
  return [...new Set(entries.flatMap((entry) => entry.photoFileNames))];
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new BackupError("invalidManifest", `${MANIFEST_FILE_NAME} is not UTF-8 JSON: ${error}`);
  }
}

function validateManifest(document: unknown): BackupManifest {
  if (!v.is(FormatSchema, document)) {
    throw new BackupError("notBackup", `${MANIFEST_FILE_NAME} lacks format "${FORMAT_NAME}" or a numeric version`);
  }
  if (document.version > FORMAT_VERSION) {
    throw new BackupError("newerVersion", `Backup version ${document.version} is newer than ${FORMAT_VERSION}`);
  }
  if (Array.isArray(document.entries)) assertEntryCountWithinLimit(document.entries.length);

  const result = v.safeParse(ManifestSchema, document, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new BackupError("invalidManifest", `Invalid value at ${v.getDotPath(issue)}: ${issue.message}`);
}

/** Timestamps are compared as text, so only the format of `Date.toISOString` is valid. */
function isCanonicalTimestamp(timestamp: string): boolean {
  return new Date(timestamp).toJSON() === timestamp;
}

function isCalendarDate(date: string): boolean {
  return isCanonicalTimestamp(`${date}T00:00:00.000Z`);
}
