import * as v from "valibot";

import type { KeyValueStorage } from "@/lib/deviceTypes";
import type { LogFormValues } from "@/lib/logForm";

/** Each draft has its own key, so that starting a find never overwrites an unfinished one. */
const KEY_PREFIX = "logDraft:";

export type LogDraft = {
  entryId: string;
  values: LogFormValues;
  /** True while the camera or photo library is open for this entry. */
  isAwaitingPhoto: boolean;
};

const LogDraftSchema: v.GenericSchema<string, LogDraft> = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    entryId: v.string(),
    values: v.object({
      speciesId: v.string(),
      foundOn: v.pipe(v.string(), v.isoDate()),
      locationLabel: v.string(),
      position: v.nullable(
        v.object({ latitude: v.number(), longitude: v.number(), accuracyMeters: v.nullable(v.number()) }),
      ),
      notes: v.string(),
      photoFileNames: v.array(v.string()),
    }),
    isAwaitingPhoto: v.boolean(),
  }),
);

/** Skips a malformed draft and leaves it in storage. Rejects if storage cannot be read. */
export async function listDrafts(storage: KeyValueStorage): Promise<LogDraft[]> {
  const draftKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const jsonValues = await Promise.all(draftKeys.map((key) => storage.getItem(key)));

  return jsonValues
    .map((json) => v.safeParse(LogDraftSchema, json))
    .filter((result) => result.success)
    .map((result) => result.output);
}

export function writeDraft(storage: KeyValueStorage, draft: LogDraft): Promise<void> {
  return storage.setItem(KEY_PREFIX + draft.entryId, JSON.stringify(draft));
}

export function deleteDraft(storage: KeyValueStorage, entryId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + entryId);
}
