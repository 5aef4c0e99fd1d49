import { screen } from "@testing-library/react-native";
import { Alert } from "react-native";

import { launchApp } from "@/tests/support/appLifecycle";
import { failOnCall } from "@/tests/support/failOnCall";
import {
  buildLogEntries,
  launchEditor,
  launchLog,
  listStoredEntries,
  openFirstEntry,
} from "@/tests/support/logActions";
import { listLogRows } from "@/tests/support/screenQueries";
import {
  fillField,
  getButton,
  goBack,
  openSpecies,
  openTab,
  pressButton,
  pressDialogButton,
} from "@/tests/support/userActions";

describe("Log a find from Species Detail", () => {
  beforeEach(async () => {
    await launchApp();
    await openSpecies("Blackberry");
    await pressButton("Log a find");
  });

  test("Save stores that species and goes to the Log", async () => {
    await pressButton("Save");

    expect(listLogRows()).toEqual(["Blackberry, 15 May 2026"]);
  });

  test("Save closes the editor in the tab that opened it", async () => {
    await pressButton("Save");

    await openTab("Catalogue");

    expect(screen.getByText("Look-alikes")).toBeVisible();
  });

  test("Cancel returns to Species Detail without asking", async () => {
    await pressButton("Cancel");

    expect(screen.getByText("Look-alikes")).toBeVisible();
  });
});

describe("a changed form", () => {
  let services;

  beforeEach(async () => {
    services = await launchEditor();
  });

  test.each([
    ["Cancel", () => pressButton("Cancel")],
    ["the system's Back", goBack],
  ])("asks before %s leaves it", async (_routeName, leaveEditor) => {
    await leaveEditor();

    expect(Alert.alert.mock.calls.map(([title]) => title)).toEqual(["Discard changes?"]);
  });

  test("stays open if the user keeps it", async () => {
    await pressButton("Cancel");

    await pressDialogButton("Keep");

    expect(getButton(/^Species: Wild garlic/)).toBeVisible();
  });

  test("closes without saving if the user discards it", async () => {
    await pressButton("Cancel");

    await pressDialogButton("Discard");

    expect(screen.getByText("No finds logged yet")).toBeVisible();
    expect(await listStoredEntries(services)).toEqual([]);
  });

  test("hides the tab bar", () => {
    expect(screen.queryByLabelText("Settings")).toBeNull();
  });

  test("warns about a poisonous plant searched for in the picker", async () => {
    await pressButton(/^Species:/);

    await fillField("Search by any name", "yew berries");

    expect(getButton(/^Yew, poisonous, deadly/)).toBeVisible();
  });

  test("opens the Paywall for a locked species in the picker", async () => {
    await pressButton(/^Species:/);

    await pressButton("Sloe, locked");

    expect(screen.getByText("Trug Premium")).toBeVisible();
  });
});

test("an entry that cannot be read opens after Retry", async () => {
  const { logRepository } = await launchLog({ entries: buildLogEntries(1) });
  failOnCall(logRepository, "getEntry");
  await openFirstEntry();

  await pressButton("Retry");

  expect(getButton(/^Species: Dandelion/)).toBeVisible();
});
