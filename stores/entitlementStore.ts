import { createStore, type StoreApi } from "zustand";

import { awaitWithTimeout } from "@/lib/awaitWithTimeout";
import {
  BillingError,
  type BillingService,
  type Entitlement,
  type EntitlementCache,
  type PlanId,
} from "@/lib/billingTypes";
import type { NetworkService } from "@/lib/deviceTypes";
import { getPremiumStatus, type PremiumStatus } from "@/lib/entitlementPolicy";
import type { StoredFieldWriter, StoredState } from "@/lib/storedState";

const CHECK_TIMEOUT_MS = 8000;

export type RestoreResult = "restored" | "notFound";

export type EntitlementState = {
  entitlementCache: EntitlementCache | null;
  premiumStatus: PremiumStatus;
  /** Re-evaluates the cache against the clock. */
  refreshPremiumStatus(): void;
  /** Asks the billing service when online. Never rejects. */
  checkEntitlement(): Promise<void>;
  purchasePlan(planId: PlanId): Promise<void>;
  restorePurchases(): Promise<RestoreResult>;
};

export function createEntitlementStore(
  storedState: StoredState,
  writeField: StoredFieldWriter,
  { billingService, networkService }: { billingService: BillingService; networkService: NetworkService },
): StoreApi<EntitlementState> {
  const { appUserId } = storedState;
  /** Increases when a purchase or restore starts or completes, which invalidates any check in flight. */
  let transactionVersion = 0;

  return createStore((set, get) => {
    function cacheEntitlement({ active, plan, expiresAt }: Entitlement): void {
      const now = new Date();
      const entitlementCache = { active, plan, expiresAt, checkedAt: now.toISOString() };
      set({ entitlementCache, premiumStatus: getPremiumStatus(entitlementCache, now) });
      writeField("entitlementCache", entitlementCache);
    }

    async function runTransaction(requestEntitlement: () => Promise<Entitlement>): Promise<Entitlement> {
      transactionVersion += 1;
      const entitlement = await requestEntitlement();
      transactionVersion += 1;
      cacheEntitlement(entitlement);
      return entitlement;
    }

    function assertPremiumActive(): void {
      if (get().premiumStatus !== "active") throw new BillingError("failed");
    }

    return {
      entitlementCache: storedState.entitlementCache,
      premiumStatus: getPremiumStatus(storedState.entitlementCache, new Date()),

      refreshPremiumStatus: () => set({ premiumStatus: getPremiumStatus(get().entitlementCache, new Date()) }),

      checkEntitlement: async () => {
        const versionAtStart = transactionVersion;
        try {
          if (!(await networkService.isOnline())) return;
          const entitlement = await awaitWithTimeout(billingService.getEntitlement(appUserId), CHECK_TIMEOUT_MS);
          if (transactionVersion === versionAtStart) cacheEntitlement(entitlement);
        } catch {
          // A slow or unreachable service leaves the cache in force until it goes stale.
        }
      },

      purchasePlan: async (planId) => {
        await runTransaction(() => billingService.purchase(planId, appUserId));
        assertPremiumActive();
      },

      restorePurchases: async () => {
        const entitlement = await runTransaction(() => billingService.restore(appUserId));
        if (!entitlement.active) return "notFound";
        assertPremiumActive();
        return "restored";
      },
    };
  });
}
