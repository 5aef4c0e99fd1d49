import * as v from "valibot";

import { PLAN_IDS, type EntitlementCache } from "@/lib/billingTypes";
import type { KeyValueStorage } from "@/lib/deviceTypes";

/** Each field is stored as JSON under its own name, so that one unreadable value cannot affect another. */
export type StoredState = {
  safetyAcknowledgedAt: string | null;
  highContrast: boolean;
  lastBackupAt: string | null;
  entitlementCache: EntitlementCache | null;
  appUserId: string;
};

export type StoredFieldWriter = <Key extends keyof StoredState>(key: Key, value: StoredState[Key]) => void;

const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

const EntitlementCacheSchema = v.object({
  active: v.boolean(),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  expiresAt: v.nullable(v.string()),
  checkedAt: v.string(),
});

export function createStoredFieldWriter(storage: KeyValueStorage, onError: () => void): StoredFieldWriter {
  return (key, value) => {
    storage.setItem(key, JSON.stringify(value)).catch(onError);
  };
}

type StoredStateDependencies = { storage: KeyValueStorage; writeField: StoredFieldWriter; createUuid(): string };

/** Never rejects. A field that cannot be read takes its default in memory, and the stored value is left as it is. */
export async function loadStoredState({
  storage,
  writeField,
  createUuid,
}: StoredStateDependencies): Promise<StoredState> {
  async function readField<Value>(key: keyof StoredState, schema: v.GenericSchema<Value>): Promise<Value | null> {
    const json = await storage.getItem(key);
    return json === null ? null : v.parse(schema, JSON.parse(json));
  }

  async function readOrCreateAppUserId(): Promise<string> {
    const storedId = await readField("appUserId", v.string());
    if (storedId !== null) return storedId;

    const newId = createUuid();
    writeField("appUserId", newId);
    return newId;
  }

  const [safetyAcknowledgedAt, highContrast, lastBackupAt, entitlementCache, appUserId] = await Promise.all([
    readField("safetyAcknowledgedAt", TimestampSchema).catch(() => null),
    readField("highContrast", v.boolean()).catch(() => null),
    readField("lastBackupAt", TimestampSchema).catch(() => null),
    readField("entitlementCache", EntitlementCacheSchema).catch(() => null),
    readOrCreateAppUserId().catch(() => createUuid()),
  ]);
  return { safetyAcknowledgedAt, highContrast: highContrast ?? false, lastBackupAt, entitlementCache, appUserId };
}
