import { Dimensions } from "react-native";

import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import BrowserDatePicker from "@/dev/browser/BrowserDatePicker";
import { createBrowserFileService, createBrowserPhotoService } from "@/dev/browser/browserFiles";
import { createPreviewLogRepository } from "@/dev/browser/previewLogRepository";
import { parsePreviewOptions, type PreviewOptions } from "@/dev/browser/previewOptions";
import { SeededBillingService } from "@/dev/SeededBillingService";
import type { Species } from "@/lib/catalogueTypes";
import type { LocationService } from "@/lib/deviceTypes";
import type { DeviceServices, Services } from "@/lib/serviceTypes";
import { UnavailableBillingService } from "@/services/UnavailableBillingService";

const CATALOGUES: Record<PreviewOptions["catalogue"], Species[]> = {
  bundled: SPECIES_CATALOGUE,
  empty: [],
  invalid: SPECIES_CATALOGUE.map((species) => ({ ...species, habitats: [] })),
};

function createFakeLocationService(mode: PreviewOptions["location"]): LocationService {
  const position = { latitude: 51.39284, longitude: -2.33452, accuracyMeters: mode === "approximate" ? 1400 : 8 };
  return {
    requestAccess: async () => mode !== "denied",
    getPosition: () => (mode === "pending" ? new Promise(() => {}) : Promise.resolve(position)),
  };
}

/** A browser has no system font scale. react-native-web reports 1, has no setter, and resets it on every resize. */
function overrideFontScale(fontScale: number): void {
  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
}

/** Replaces the device services that do nothing in a browser, and applies the options in the page's query string. */
export function createPreviewServices(deviceServices: DeviceServices): Services {
  const options = parsePreviewOptions(window.location.search);
  const fileService = createBrowserFileService();
  overrideFontScale(options.fontScale);

  return {
    ...deviceServices,
    billingService:
      options.billing === "unavailable"
        ? new UnavailableBillingService()
        : new SeededBillingService(options.billing, deviceServices.keyValueStorage),
    catalogue: CATALOGUES[options.catalogue],
    logRepository: createPreviewLogRepository(options),
    locationService:
      options.location === "browser" ? deviceServices.locationService : createFakeLocationService(options.location),
    fileService,
    photoService: createBrowserPhotoService(fileService.photoDirectory, options.photos),
    dialogService: { requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n${message}`) },
    DatePicker: BrowserDatePicker,
  };
}
