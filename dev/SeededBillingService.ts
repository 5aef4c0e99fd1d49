import { FakeBillingService, type FakeBillingMode } from "@/dev/FakeBillingService";
import type { Entitlement } from "@/lib/billingTypes";
import type { KeyValueStorage } from "@/lib/deviceTypes";

/** A fake store account that starts from the app's entitlement cache, so that a purchase survives a reload. */
export class SeededBillingService extends FakeBillingService {
  private readonly seeding: Promise<void>;

  constructor(mode: FakeBillingMode, storage: KeyValueStorage) {
    super(mode);
    this.seeding = storage.getItem("entitlementCache").then((json) => {
      if (json) this.entitlement = JSON.parse(json) as Entitlement;
    });
  }

  override async getEntitlement(): Promise<Entitlement> {
    await this.seeding;
    return super.getEntitlement();
  }
}
