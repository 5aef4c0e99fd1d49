export const PLAN_IDS = ["yearly", "weekly"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export type Plan = {
  id: PlanId;
  /** Formatted by the store, with its currency symbol. */
  price: string;
  trialDays: number;
};

export type Entitlement = { active: boolean; plan: PlanId | null; expiresAt: string | null };

export type EntitlementCache = Entitlement & { checkedAt: string };

type BillingErrorCode = "cancelled" | "failed" | "network";

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request ended with code "${code}"`);
    this.name = "BillingError";
    this.code = code;
  }
}

/** Calls reject with a `BillingError`. `appUserId` is a random UUID and the only data that the service receives. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId, appUserId: string): Promise<Entitlement>;
  restore(appUserId: string): Promise<Entitlement>;
  getEntitlement(appUserId: string): Promise<Entitlement>;
  openManagement(): Promise<void>;
}
