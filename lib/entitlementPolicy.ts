import type { Entitlement, EntitlementCache } from "@/lib/billingTypes";

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_CACHE_AGE_MS = 7 * DAY_MS;
/** How far `checkedAt` may lie in the future, to allow for a corrected device clock. */
const MAX_CLOCK_SKEW_MS = DAY_MS;

export const INACTIVE_ENTITLEMENT: Entitlement = { active: false, plan: null, expiresAt: null };

/** "unconfirmed" gives free-tier access: the last answer was active, but it has since expired or gone stale. */
export type PremiumStatus = "active" | "unconfirmed" | "free";

export function isPremiumActive(entitlementCache: EntitlementCache | null, now: Date): boolean {
  if (!entitlementCache?.active || !entitlementCache.expiresAt) return false;

  // An invalid date parses to NaN, which fails every comparison.
  const remainingMs = Date.parse(entitlementCache.expiresAt) - now.getTime();
  const cacheAgeMs = now.getTime() - Date.parse(entitlementCache.checkedAt);
  return remainingMs > 0 && cacheAgeMs >= -MAX_CLOCK_SKEW_MS && cacheAgeMs <= MAX_CACHE_AGE_MS;
}

export function getPremiumStatus(entitlementCache: EntitlementCache | null, now: Date): PremiumStatus {
  if (isPremiumActive(entitlementCache, now)) return "active";
  return entitlementCache?.active ? "unconfirmed" : "free";
}
