import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import type { PreviewOptions } from "@/dev/browser/previewOptions";
import { createSampleLogEntries } from "@/dev/sampleLogEntries";
import type { LogRepository } from "@/lib/logTypes";
import { createLogRepository } from "@/services/logRepository";
import { openDeviceDatabase } from "@/services/openDeviceDatabase";
import type { SqlDatabase } from "@/services/sqlDatabase";

async function openSeededDatabase(sampleCount: number): Promise<SqlDatabase> {
  const database = await openDeviceDatabase();
  const repository = createLogRepository(async () => database);

  if (sampleCount > 0 && (await repository.countEntries()) === 0) {
    const speciesIds = SPECIES_CATALOGUE.map((species) => species.id);
    await repository.mergeEntries(createSampleLogEntries({ count: sampleCount, speciesIds, now: new Date() }));
  }
  return database;
}

export function createPreviewLogRepository({ log, entries }: PreviewOptions): LogRepository {
  function rejectRequest(): Promise<never> {
    return Promise.reject(new Error(`Simulated database failure for log=${log}`));
  }

  if (log === "loading") return createLogRepository(() => new Promise(() => {}));
  if (log === "unreadable") return createLogRepository(rejectRequest);

  const repository = createLogRepository(() => openSeededDatabase(entries));
  return log === "full" ? { ...repository, saveEntry: rejectRequest, mergeEntries: rejectRequest } : repository;
}
