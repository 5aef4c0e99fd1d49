import { registerApp } from "@/app/registerApp";
import { SPECIES_CATALOGUE } from "@/catalogue/speciesCatalogue";
import { createDeviceServices } from "@/services/deviceServices";
import { UnavailableBillingService } from "@/services/UnavailableBillingService";

registerApp({
  ...createDeviceServices(),
  billingService: new UnavailableBillingService(),
  catalogue: SPECIES_CATALOGUE,
});
