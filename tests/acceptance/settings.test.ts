import { screen } from "@testing-library/react-native";
import { isLiquidGlassAvailable } from "expo-glass-effect";

import { launchApp, relaunchApp } from "@/tests/support/appLifecycle";
import { failOnCall } from "@/tests/support/failOnCall";
import { buildLogEntries, launchLog } from "@/tests/support/logActions";
import { openTab, pressButton, pressControl } from "@/tests/support/userActions";

async function launchSettings(options) {
  const services = await launchApp(options);
  await openTab("Settings");
  return services;
}

test("a subscriber sees the plan and its end date", async () => {
  await launchSettings({ isPremium: true });

  expect(screen.getByText("Yearly plan · until 15 May 2027")).toBeVisible();
});

test("Manage subscription opens the store's page", async () => {
  const { billingService } = await launchSettings({ isPremium: true });
  const openManagement = jest.spyOn(billingService, "openManagement");

  await pressButton("Manage subscription");

  expect(openManagement).toHaveBeenCalledTimes(1);
});

test("About says that the content is computer-made and unreviewed", async () => {
  await launchSettings();

  await pressButton("About Trug");

  expect(screen.getByText(/botanist has not yet reviewed/)).toBeVisible();
  expect(screen.getByText(/illustrations are computer-drawn/)).toBeVisible();
});

describe("high contrast", () => {
  test("recolours a screen that is already mounted", async () => {
    await launchSettings();

    await pressControl("switch", "High contrast");
    await openTab("In Season");

    expect(screen.getByText("Wild garlic")).toHaveStyle({ color: "#000000" });
  });

  test("survives a relaunch", async () => {
    const services = await launchSettings();
    await pressControl("switch", "High contrast");

    await relaunchApp(services);
    await openTab("Settings");

    expect(screen.getByRole("switch", { name: "High contrast" })).toBeChecked();
  });

  test("shows the save error if it cannot be stored", async () => {
    const { keyValueStorage } = await launchSettings();
    failOnCall(keyValueStorage, "setItem");

    await pressControl("switch", "High contrast");

    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  });
});

describe("on a phone with Liquid Glass", () => {
  beforeEach(() => void isLiquidGlassAvailable.mockReturnValue(true));
  afterEach(() => void isLiquidGlassAvailable.mockReturnValue(false));

  test.each([
    [false, 1],
    [true, 0],
  ])("highContrast=%s gives the Log %i glass buttons", async (highContrast, expectedCount) => {
    await launchLog({ entries: buildLogEntries(1), storedFields: { highContrast } });

    expect(screen.UNSAFE_queryAllByType("GlassView")).toHaveLength(expectedCount);
  });
});

test("Privacy says that an iPhone's backup may include the log", async () => {
  await launchSettings();

  await pressButton("Privacy");

  expect(screen.getByText(/iPhone’s own backup.*may include your log/)).toBeVisible();
});

test("Settings opens the law page", async () => {
  await launchSettings();

  await pressButton("Law and good practice");

  expect(screen.getByText("Scotland")).toBeVisible();
});
