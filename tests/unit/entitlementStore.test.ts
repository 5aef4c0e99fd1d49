import { FakeBillingService } from "@/dev/FakeBillingService";
import { INACTIVE_ENTITLEMENT } from "@/lib/entitlementPolicy";
import { createEntitlementStore } from "@/stores/entitlementStore";

const ACTIVE_CACHE = {
  active: true,
  plan: "yearly",
  expiresAt: "2027-01-01T00:00:00.000Z",
  checkedAt: "2026-05-14T12:00:00.000Z",
};

function createTestStore({ mode, isOnline = true, entitlementCache = null } = {}) {
  const billingService = new FakeBillingService(mode);
  const networkService = { isOnline: async () => isOnline };
  const writeField = jest.fn();
  const { getState } = createEntitlementStore({ entitlementCache, appUserId: "user-1" }, writeField, {
    billingService,
    networkService,
  });
  return { getState, billingService, writeField, getEntitlement: jest.spyOn(billingService, "getEntitlement") };
}

function resolveInactiveAfterDelay() {
  return new Promise((resolve) => setTimeout(() => resolve(INACTIVE_ENTITLEMENT), 5000));
}

beforeEach(() => void jest.useFakeTimers({ now: new Date("2026-05-15T12:00:00.000Z") }));

test("a successful check stores a new checkedAt", async () => {
  const { getState, writeField } = createTestStore();

  getState().checkEntitlement();
  await jest.runAllTimersAsync();

  expect(writeField).toHaveBeenCalledWith("entitlementCache", {
    ...INACTIVE_ENTITLEMENT,
    checkedAt: "2026-05-15T12:00:00.300Z",
  });
});

test("a check sends only the anonymous id", async () => {
  const { getState, getEntitlement } = createTestStore();

  getState().checkEntitlement();
  await jest.runAllTimersAsync();

  expect(getEntitlement.mock.calls).toEqual([["user-1"]]);
});

test("no check is sent while offline", async () => {
  const { getState, getEntitlement } = createTestStore({ isOnline: false });

  await getState().checkEntitlement();

  expect(getEntitlement).not.toHaveBeenCalled();
});

test.each(["slow", "unreachable"])("a check in %s mode leaves the cache unchanged", async (mode) => {
  const { getState } = createTestStore({ mode, entitlementCache: ACTIVE_CACHE });

  getState().checkEntitlement();
  await jest.runAllTimersAsync();

  expect(getState().entitlementCache).toEqual(ACTIVE_CACHE);
});

test("a check that began before a purchase is ignored", async () => {
  const { getState, getEntitlement } = createTestStore();
  getEntitlement.mockImplementation(resolveInactiveAfterDelay);

  getState().checkEntitlement();
  getState().purchasePlan("yearly");
  await jest.runAllTimersAsync();

  expect(getState().premiumStatus).toBe("active");
});

test("a check that began during a purchase is ignored", async () => {
  const { getState, getEntitlement } = createTestStore();
  getEntitlement.mockImplementation(resolveInactiveAfterDelay);

  getState().purchasePlan("yearly");
  getState().checkEntitlement();
  await jest.runAllTimersAsync();

  expect(getState().premiumStatus).toBe("active");
});

test("a purchase that returns an inactive entitlement fails", async () => {
  const { getState, billingService } = createTestStore();
  jest.spyOn(billingService, "purchase").mockResolvedValue(INACTIVE_ENTITLEMENT);

  await expect(getState().purchasePlan("weekly")).rejects.toMatchObject({ code: "failed" });
});

test("a check that began before a restore is ignored", async () => {
  const { getState, billingService, getEntitlement } = createTestStore();
  getEntitlement.mockImplementation(resolveInactiveAfterDelay);
  jest.spyOn(billingService, "restore").mockResolvedValue(ACTIVE_CACHE);

  getState().checkEntitlement();
  getState().restorePurchases();
  await jest.runAllTimersAsync();

  expect(getState().premiumStatus).toBe("active");
});
