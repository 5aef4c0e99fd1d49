import { Platform } from "react-native";

import { registerApp } from "@/app/registerApp";
import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import { createPreviewServices } from "@/dev/browser/previewServices";
import type { FakeBillingMode } from "@/dev/FakeBillingService";
import { SeededBillingService } from "@/dev/SeededBillingService";
import { createDeviceServices } from "@/services/deviceServices";

/** Edit this to try another store response on a phone. The browser preview takes `?billing=<mode>` instead. */
const BILLING_MODE: FakeBillingMode = "succeed";

const deviceServices = createDeviceServices();

registerApp(
  Platform.OS === "web"
    ? createPreviewServices(deviceServices)
    : {
        ...deviceServices,
        billingService: new SeededBillingService(BILLING_MODE, deviceServices.keyValueStorage),
        catalogue: SPECIES_CATALOGUE,
      },
);
