import { screen } from "@testing-library/react-native";

import { relaunchApp } from "@/tests/support/appLifecycle";
import { failOnCall } from "@/tests/support/failOnCall";
import {
  buildLogEntries,
  chooseSpecies,
  launchEditor,
  launchLog,
  listStoredEntries,
  openFirstEntry,
  openNewEntry,
} from "@/tests/support/logActions";
import { listLogRows } from "@/tests/support/screenQueries";
import { storePhoto } from "@/tests/support/testServices";
import { fillField, getButton, openTab, pressButton, pressDialogButton } from "@/tests/support/userActions";

function countDraftPrompts() {
  return screen.queryAllByText("You have an unfinished find").length;
}

describe("after the app is killed mid-entry", () => {
  let services;

  beforeEach(async () => {
    services = await launchEditor();
    await fillField("Notes", "Half written");
    await pressButton("Take photo");
    await relaunchApp(services);
  });

  test("the draft opens with its text and photo", async () => {
    await pressButton("Carry on");

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Half written");
    expect(getButton("View photo 1")).toBeVisible();
  });

  test("the draft's photo file is kept", async () => {
    expect(await services.fileService.photoDirectory.listFileNames()).toHaveLength(1);
  });

  test("Save turns the draft into an entry", async () => {
    await pressButton("Carry on");

    await pressButton("Save");

    expect(listLogRows()).toEqual(["Wild garlic, 15 May 2026, Half written"]);
    expect(countDraftPrompts()).toBe(0);
  });

  test("Discard removes the draft", async () => {
    await pressButton("Discard");

    await pressDialogButton("Discard");

    expect(countDraftPrompts()).toBe(0);
  });

  test("starting another find does not overwrite the draft", async () => {
    await openTab("Log");
    await openNewEntry();
    await chooseSpecies("Chickweed");

    await relaunchApp(services);

    expect(countDraftPrompts()).toBe(2);
  });
});

test("a form that the user discarded leaves no draft", async () => {
  const services = await launchEditor();
  await pressButton("Cancel");
  await pressDialogButton("Discard");

  await relaunchApp(services);

  expect(countDraftPrompts()).toBe(0);
});

test("a photo taken while the app was killed joins its draft", async () => {
  const services = await launchEditor();
  services.photoService.addPhoto.mockReturnValue(new Promise(() => {}));
  services.photoService.recoverPendingPhoto.mockImplementation(() => storePhoto(services.fileService));
  await pressButton("Take photo");

  await relaunchApp(services);
  await pressButton("Carry on");

  expect(screen.getByText("1 of 3")).toBeVisible();
});

test("an entry saves even if its draft cannot be written", async () => {
  const { keyValueStorage } = await launchEditor();
  jest.spyOn(keyValueStorage, "setItem").mockRejectedValue(new Error("ENOSPC"));
  await fillField("Notes", "First leaves");

  await pressButton("Save");

  expect(listLogRows()).toEqual(["Wild garlic, 15 May 2026, First leaves"]);
});

describe("a draft of an edit", () => {
  let services;

  beforeEach(async () => {
    services = await launchLog({ entries: buildLogEntries(1) });
    await openFirstEntry();
    await fillField("Notes", "Edited");
    await relaunchApp(services);
  });

  test("updates its entry instead of adding one", async () => {
    await pressButton("Carry on");

    await pressButton("Save");

    expect(await listStoredEntries(services)).toMatchObject([{ notes: "Edited" }]);
  });

  test("is marked as unsaved when its entry is opened", async () => {
    await openTab("Log");

    await openFirstEntry();

    expect(screen.getByText(/^These are changes you hadn’t saved/)).toBeVisible();
  });

  test("survives a failed read while its entry opens", async () => {
    failOnCall(services.keyValueStorage, "getAllKeys");
    await pressButton("Carry on");

    await relaunchApp(services);

    expect(countDraftPrompts()).toBe(1);
  });
});

test("a draft whose photo could not be recovered stops waiting for one", async () => {
  const services = await launchEditor();
  services.photoService.addPhoto.mockReturnValue(new Promise(() => {}));
  services.photoService.recoverPendingPhoto.mockRejectedValue(new Error("ENOSPC"));
  await pressButton("Take photo");
  await relaunchApp(services);

  await relaunchApp(services);

  expect(services.photoService.recoverPendingPhoto).toHaveBeenCalledTimes(1);
});
