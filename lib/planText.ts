import { BillingError, type Plan, type PlanId } from "@/lib/billingTypes";
import { STORE_UNREACHABLE_MESSAGE } from "@/lib/messages";

export const PLAN_NAMES: Record<PlanId, string> = { yearly: "Yearly", weekly: "Weekly" };
const PLAN_PERIODS: Record<PlanId, string> = { yearly: "year", weekly: "week" };

export function formatPlanPrice(plan: Plan): string {
  return `${plan.price} a ${PLAN_PERIODS[plan.id]}`;
}

export function formatPlanTerms(plan: Plan): string {
  const trialText = plan.trialDays > 0 ? `${plan.trialDays} days free, then ` : "";
  return `${trialText}${formatPlanPrice(plan)}. Renews automatically until you cancel in your store account.`;
}

export function getPurchaseErrorNotice(error: Error): { message: string; variant: "info" | "error" } {
  const code = error instanceof BillingError ? error.code : "failed";
  if (code === "cancelled") return { message: "Purchase cancelled. Nothing has changed.", variant: "info" };
  if (code === "network") return { message: STORE_UNREACHABLE_MESSAGE, variant: "error" };
  return { message: "The purchase didn’t go through. Try again.", variant: "error" };
}
