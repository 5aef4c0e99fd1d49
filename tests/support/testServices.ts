import dayjs from "dayjs";
import { randomUUID } from "node:crypto";

import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import { FakeBillingService } from "@/dev/FakeBillingService";
import DeviceDatePicker from "@/services/DeviceDatePicker";
import { createDeviceDialogService } from "@/services/deviceDialogService";
import { createMemoryKeyValueStorage } from "@/tests/support/memoryKeyValueStorage";
import { createMemoryStorage } from "@/tests/support/memoryStorage";

export const PHOTO_BYTES = new Uint8Array([255, 216, 255]);

export function buildYearlyEntitlement(overrides = {}) {
  return { active: true, plan: "yearly", expiresAt: dayjs().add(1, "year").toISOString(), ...overrides };
}

export async function storePhoto(fileService) {
  const fileName = `${randomUUID()}.jpg`;
  await fileService.photoDirectory.writeFile(fileName, PHOTO_BYTES);
  return { status: "stored", fileName };
}

/** Creates one phone. By default it is offline, on the free tier and past the safety notice. */
export async function createTestServices({
  entries,
  photos,
  storedFields,
  catalogue = SPECIES_CATALOGUE,
  billingMode,
  isFreshInstall = false,
  isPremium = false,
  isOnline = false,
} = {}) {
  const now = new Date().toISOString();
  const { logRepository, fileService } = await createMemoryStorage(entries, photos);
  const billingService = new FakeBillingService(billingMode);
  if (isPremium) billingService.entitlement = buildYearlyEntitlement();

  return {
    catalogue,
    billingService,
    logRepository,
    fileService: { ...fileService, pickFile: jest.fn(fileService.pickFile), shareFile: jest.fn(fileService.shareFile) },
    keyValueStorage: createMemoryKeyValueStorage({
      ...(!isFreshInstall && { safetyAcknowledgedAt: now }),
      ...(isPremium && { entitlementCache: { ...billingService.entitlement, checkedAt: now } }),
      ...storedFields,
    }),
    photoService: {
      addPhoto: jest.fn(() => storePhoto(fileService)),
      recoverPendingPhoto: jest.fn(async () => ({ status: "cancelled" })),
    },
    locationService: {
      requestAccess: jest.fn(async () => true),
      getPosition: jest.fn(async () => ({ latitude: 51.3928412, longitude: -2.3345187, accuracyMeters: 7.6 })),
    },
    networkService: { isOnline: jest.fn(async () => isOnline) },
    hapticService: { playSuccess: jest.fn(), playImpact: jest.fn() },
    dialogService: createDeviceDialogService(),
    DatePicker: DeviceDatePicker,
  };
}
