import { isPremiumActive } from "@/lib/entitlementPolicy";

const NOW = new Date("2026-05-15T12:00:00.000Z");
const ACTIVE_CACHE = { active: true, plan: "yearly", expiresAt: "2027-01-01T00:00:00Z", checkedAt: NOW.toISOString() };

test.each([
  ["checked now", {}],
  ["checked exactly 7 days ago", { checkedAt: "2026-05-08T12:00:00.000Z" }],
  ["checked exactly 24 hours ahead", { checkedAt: "2026-05-16T12:00:00.000Z" }],
])("a cache %s is premium", (_description, overrides) => {
  expect(isPremiumActive({ ...ACTIVE_CACHE, ...overrides }, NOW)).toBe(true);
});

test.each([
  ["that is inactive", { active: false }],
  ["that expires now", { expiresAt: NOW.toISOString() }],
  ["without expiresAt", { expiresAt: null }],
  ["with an invalid expiresAt", { expiresAt: "soon" }],
  ["with an invalid checkedAt", { checkedAt: "recently" }],
  ["checked over 7 days ago", { checkedAt: "2026-05-08T11:59:59.999Z" }],
  ["checked over 24 hours ahead", { checkedAt: "2026-05-16T12:00:00.001Z" }],
])("a cache %s is free", (_description, overrides) => {
  expect(isPremiumActive({ ...ACTIVE_CACHE, ...overrides }, NOW)).toBe(false);
});

test("a missing cache is free", () => {
  expect(isPremiumActive(null, NOW)).toBe(false);
});
