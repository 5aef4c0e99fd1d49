import { Linking, Platform } from "react-native";

import { BillingError, type BillingService, type Entitlement, type Plan } from "@/lib/billingTypes";
import { INACTIVE_ENTITLEMENT } from "@/lib/entitlementPolicy";

const SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

/** The billing service of a build without store billing: it offers no plans and grants nothing. */
export class UnavailableBillingService implements BillingService {
  async getPlans(): Promise<Plan[]> {
    return [];
  }

  async purchase(): Promise<Entitlement> {
    throw new BillingError("failed");
  }

  async restore(): Promise<Entitlement> {
    return INACTIVE_ENTITLEMENT;
  }

  async getEntitlement(): Promise<Entitlement> {
    return INACTIVE_ENTITLEMENT;
  }

  async openManagement(): Promise<void> {
    await Linking.openURL(SUBSCRIPTIONS_URL);
  }
}
