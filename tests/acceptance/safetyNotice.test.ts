import { screen } from "@testing-library/react-native";

import { launchApp, relaunchApp } from "@/tests/support/appLifecycle";
import { failOnCall } from "@/tests/support/failOnCall";
import { getButton, openTab, pressButton, pressControl } from "@/tests/support/userActions";

async function acknowledgeNotice() {
  await pressControl("checkbox", "I understand");
  await pressButton("Continue");
}

describe("safety gate", () => {
  test("Continue is disabled until the box is ticked", async () => {
    await launchApp({ isFreshInstall: true });

    await pressButton("Continue");

    expect(getButton("Continue")).toBeDisabled();
  });

  test("continuing opens In Season", async () => {
    await launchApp({ isFreshInstall: true });

    await acknowledgeNotice();

    expect(screen.getByText("In season now")).toBeVisible();
  });

  test("a relaunch skips the notice", async () => {
    const services = await launchApp({ isFreshInstall: true });
    await acknowledgeNotice();

    await relaunchApp(services);

    expect(screen.getByText("In season now")).toBeVisible();
  });
});

describe("when the acknowledgement cannot be saved", () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ isFreshInstall: true });
    failOnCall(services.keyValueStorage, "setItem");
    await acknowledgeNotice();
  });

  test("the app continues with the save error", () => {
    expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
    expect(screen.getByText("In season now")).toBeVisible();
  });

  test("the next launch asks again", async () => {
    await relaunchApp(services);

    expect(screen.getByText("Before you pick")).toBeVisible();
  });
});

test("the notice says that no botanist has reviewed the content", async () => {
  await launchApp({ isFreshInstall: true });

  expect(screen.getByText(/botanist has not yet reviewed/)).toBeVisible();
});

test("Settings reopens the notice", async () => {
  await launchApp();
  await openTab("Settings");

  await pressButton("Safety notice");

  expect(screen.getByText(/Trug is a reference only/)).toBeVisible();
});
