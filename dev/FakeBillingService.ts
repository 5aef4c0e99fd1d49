import dayjs from "dayjs";

import { BillingError, type BillingService, type Entitlement, type Plan, type PlanId } from "@/lib/billingTypes";
import { INACTIVE_ENTITLEMENT } from "@/lib/entitlementPolicy";

export const RESPONSE_DELAY_MS = 300;
const SLOW_RESPONSE_DELAY_MS = 10_000;

const SAMPLE_PLANS: Plan[] = [
  { id: "weekly", price: "£1.99", trialDays: 0 },
  { id: "yearly", price: "£19.99", trialDays: 7 },
];

/** "cancel" affects purchases, "fail" affects purchases and restores, and the last two affect every call. */
export const FAKE_BILLING_MODES = ["succeed", "cancel", "fail", "slow", "unreachable"] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

/** One instance represents one store account. */
export class FakeBillingService implements BillingService {
  mode: FakeBillingMode;
  entitlement: Entitlement = INACTIVE_ENTITLEMENT;

  constructor(mode: FakeBillingMode = "succeed") {
    this.mode = mode;
  }

  async getPlans(): Promise<Plan[]> {
    await this.simulateRequest();
    return SAMPLE_PLANS;
  }

  async purchase(planId: PlanId): Promise<Entitlement> {
    await this.simulateRequest();
    if (this.mode === "cancel") throw new BillingError("cancelled");
    if (this.mode === "fail") throw new BillingError("failed");

    const period = planId === "yearly" ? "year" : "week";
    this.entitlement = { active: true, plan: planId, expiresAt: dayjs().add(1, period).toISOString() };
    return this.entitlement;
  }

  async restore(): Promise<Entitlement> {
    const entitlement = await this.getEntitlement();
    if (this.mode === "fail") throw new BillingError("failed");
    return entitlement;
  }

  /** Answers with the state at the time of the call, as a delayed network response would. */
  async getEntitlement(): Promise<Entitlement> {
    const entitlement = dayjs().isBefore(this.entitlement.expiresAt) ? this.entitlement : INACTIVE_ENTITLEMENT;
    await this.simulateRequest();
    return entitlement;
  }

  async openManagement(): Promise<void> {
    await this.simulateRequest();
  }

  private async simulateRequest(): Promise<void> {
    const delayMs = this.mode === "slow" ? SLOW_RESPONSE_DELAY_MS : RESPONSE_DELAY_MS;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (this.mode === "unreachable") throw new BillingError("network");
  }
}
