import { screen } from "@testing-library/react-native";

import { INACTIVE_ENTITLEMENT } from "@/lib/entitlementPolicy";
import { advanceTime, launchApp, resumeApp } from "@/tests/support/appLifecycle";
import { hasLockedRows, pressBillingButton, waitForBillingResponse } from "@/tests/support/billingActions";
import { listLabels, listLogRows } from "@/tests/support/screenQueries";
import { buildYearlyEntitlement } from "@/tests/support/testServices";
import { fillField, openTab, pressButton, pressPlantRow } from "@/tests/support/userActions";

const EIGHT_DAYS_LATER = "2026-05-23T12:00:00";

test("cached Premium browses, searches and logs offline without an error", async () => {
  await launchApp({ isPremium: true, billingMode: "unreachable" });

  await openTab("Catalogue");
  await fillField("Search by any name", "sloe");
  await pressPlantRow("Sloe");
  await pressButton("Log a find");
  await pressButton("Save");

  expect(listLogRows()).toEqual(["Sloe, 15 May 2026"]);
  expect(screen.queryByText(/^Couldn/, { includeHiddenElements: true })).toBeNull();
});

test("launching online applies the store's answer", async () => {
  const entitlementCache = buildYearlyEntitlement({ checkedAt: new Date().toISOString() });
  await launchApp({ isOnline: true, storedFields: { entitlementCache } });
  expect(hasLockedRows()).toBe(false);

  await waitForBillingResponse();

  expect(hasLockedRows()).toBe(true);
});

test("returning to the foreground checks again", async () => {
  const { billingService } = await launchApp({ isPremium: true, isOnline: true });
  await waitForBillingResponse();
  billingService.entitlement = INACTIVE_ENTITLEMENT;

  await resumeApp();
  await waitForBillingResponse();

  expect(hasLockedRows()).toBe(true);
});

test("Premium ends at its expiry while the app stays open", async () => {
  const expiresAt = new Date(Date.now() + 30_000).toISOString();
  await launchApp({
    storedFields: { entitlementCache: buildYearlyEntitlement({ expiresAt, checkedAt: new Date().toISOString() }) },
  });
  expect(hasLockedRows()).toBe(false);

  await advanceTime(60_000);

  expect(hasLockedRows()).toBe(true);
});

describe("after 8 days offline", () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ isPremium: true });
    await resumeApp(EIGHT_DAYS_LATER);
  });

  test.each([
    ["Settings", () => openTab("Settings")],
    ["the Paywall", () => pressButton("Yarrow, locked")],
  ])("%s asks the user to connect", async (_screenName, openScreen) => {
    await openScreen();

    expect(screen.getByText("Connect to confirm your subscription")).toBeVisible();
  });

  test("the next successful check brings Premium back", async () => {
    services.networkService.isOnline.mockResolvedValue(true);

    await resumeApp();
    await waitForBillingResponse();

    expect(hasLockedRows()).toBe(false);
  });
});

describe("Restore purchases in Settings", () => {
  test("activates Premium and unlocks all 25 species after a reinstall", async () => {
    const { billingService } = await launchApp();
    billingService.entitlement = buildYearlyEntitlement();
    await openTab("Settings");

    await pressBillingButton("Restore purchases");
    expect(screen.getByText("Premium is active")).toBeVisible();
    await openTab("Catalogue");

    expect(listLabels(/ look-alike$/)).toHaveLength(25);
  });

  test("says when there is no subscription", async () => {
    await launchApp();
    await openTab("Settings");

    await pressBillingButton("Restore purchases");

    expect(screen.getByRole("alert")).toHaveTextContent("No active subscription found");
  });

  test("reports a failure and keeps the cached Premium", async () => {
    await launchApp({ isPremium: true, billingMode: "unreachable" });
    await openTab("Settings");

    await pressBillingButton("Restore purchases");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t restore purchases/);
    expect(screen.getByText("Premium is active")).toBeVisible();
  });
});
