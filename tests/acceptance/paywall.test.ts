import { screen } from "@testing-library/react-native";

import { UnavailableBillingService } from "@/services/UnavailableBillingService";
import { advanceTime, launchApp, renderApp } from "@/tests/support/appLifecycle";
import { hasLockedRows, pressBillingButton } from "@/tests/support/billingActions";
import { listLabels } from "@/tests/support/screenQueries";
import { buildYearlyEntitlement, createTestServices } from "@/tests/support/testServices";
import { getButton, pressButton, pressControl } from "@/tests/support/userActions";

async function launchPaywall(options) {
  const services = await launchApp(options);
  await pressBillingButton(/^Unlock all 25 plants/);
  return services;
}

test("both plans are offered, the yearly one with its trial", async () => {
  await launchPaywall();

  expect(listLabels(/£/)).toEqual(["Yearly, 7 days free, £19.99 a year", "Weekly, £1.99 a week"]);
});

test("the terms give the price after the trial, the renewal and how to cancel", async () => {
  await launchPaywall();

  expect(screen.getByText(/^7 days free, then £19.99 a year. Renews .* cancel in your store account/)).toBeVisible();
});

test.each([
  ["Terms", "A reference only"],
  ["Privacy", "Your log stays on your phone"],
])("%s opens a bundled page without the tab bar", async (buttonName, expectedHeading) => {
  await launchPaywall();

  await pressButton(buttonName);

  expect(screen.getByText(expectedHeading)).toBeVisible();
  expect(screen.queryByLabelText("Settings")).toBeNull();
});

test("a purchase returns to the previous screen, unlocked", async () => {
  await launchPaywall();

  await pressBillingButton("Start free trial");

  expect(getButton(/^Yarrow, Achillea/)).toBeVisible();
});

test("the selected plan is the one bought", async () => {
  const { billingService } = await launchPaywall();
  await pressControl("radio", /^Weekly/);

  await pressBillingButton("Subscribe");

  expect(billingService.entitlement.plan).toBe("weekly");
});

test("a purchase gives a haptic", async () => {
  const { hapticService } = await launchPaywall();

  await pressBillingButton("Start free trial");

  expect(hapticService.playSuccess).toHaveBeenCalledTimes(1);
});

test.each([
  ["cancel", /^Purchase cancelled/],
  ["fail", /^The purchase didn’t go through/],
  ["unreachable", /^Couldn’t reach the store/],
])("a purchase in %s mode shows an inline message and unlocks nothing", async (mode, expectedMessage) => {
  const { billingService } = await launchPaywall();
  billingService.mode = mode;

  await pressBillingButton("Start free trial");
  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  await pressButton("Close");

  expect(hasLockedRows()).toBe(true);
});

test("a slow purchase has no timeout, and completes after Close", async () => {
  const { billingService } = await launchPaywall();
  billingService.mode = "slow";
  await pressButton("Start free trial");
  await pressButton("Close");

  await advanceTime(10_000);

  expect(getButton(/^Yarrow, Achillea/)).toBeVisible();
});

test("Retry loads the plans once the store is reachable", async () => {
  const { billingService } = await launchPaywall({ billingMode: "unreachable" });
  billingService.mode = "succeed";

  await pressBillingButton("Retry");

  expect(getButton("Start free trial")).toBeVisible();
});

test("restoring on the Paywall returns to the previous screen, unlocked", async () => {
  const { billingService } = await launchPaywall();
  billingService.entitlement = buildYearlyEntitlement();

  await pressBillingButton("Restore purchases");

  expect(getButton(/^Yarrow, Achillea/)).toBeVisible();
});

test("the release build's billing service offers nothing", async () => {
  await renderApp({ ...(await createTestServices()), billingService: new UnavailableBillingService() });

  await pressButton(/^Unlock all 25 plants/);

  expect(screen.getByText("Subscriptions aren't available yet")).toBeVisible();
});

test("a slow store shows that the plans are loading", async () => {
  await launchPaywall({ billingMode: "slow" });

  expect(screen.getByLabelText("Loading plans")).toBeVisible();
});

test("a purchase in progress cannot be started again", async () => {
  await launchPaywall();

  await pressButton("Start free trial");

  expect(getButton("Start free trial")).toBeDisabled();
});
