import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates } from "@/tests/support/appLifecycle";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { failOnCall } from "@/tests/support/failOnCall";
import {
  buildLogEntries,
  chooseDate,
  launchEditor,
  launchLog,
  listStoredEntries,
  openFirstEntry,
  openNewEntry,
} from "@/tests/support/logActions";
import { listLogRows } from "@/tests/support/screenQueries";
import { fillField, getButton, pressButton } from "@/tests/support/userActions";

describe("saving", () => {
  test("a new entry appears at the top with today's date", async () => {
    await launchEditor();
    await fillField("Location", "Canal path");
    await fillField("Notes", "First leaves");

    await pressButton("Save");

    expect(listLogRows()).toEqual(["Wild garlic, 15 May 2026, Canal path, First leaves"]);
    expect(screen.getByText("Today")).toBeVisible();
  });

  test("a find at 00:30 keeps its local date", async () => {
    jest.setSystemTime(new Date("2026-07-01T00:30:00"));
    const services = await launchEditor();

    await pressButton("Save");

    expect(await listStoredEntries(services)).toMatchObject([{ foundOn: "2026-07-01" }]);
  });

  test("an earlier date from the picker is stored", async () => {
    await launchEditor();
    await chooseDate("2026-03-29");

    await pressButton("Save");

    expect(listLogRows()).toEqual(["Wild garlic, 29 Mar 2026"]);
  });

  test("a double tap on Save stores one entry, even the tenth", async () => {
    await launchEditor({ entries: buildLogEntries(9) });

    fireEvent.press(getButton("Save"));
    fireEvent.press(getButton("Save"));
    await flushUpdates();

    expect(screen.getByText("10 of 10 entries")).toBeVisible();
  });

  test("an edit changes only the edited field and updatedAt", async () => {
    const entry = buildLogEntry({ locationLabel: "Greenwich", latitude: 51.47789, longitude: 0, accuracyMeters: 5 });
    const services = await launchLog({ entries: [entry] });
    await openFirstEntry();
    await fillField("Notes", "Edited");

    await pressButton("Save");

    expect(await listStoredEntries(services)).toEqual([
      { ...entry, notes: "Edited", updatedAt: expect.stringMatching(/^2026-05-15/) },
    ]);
  });

  test("reopening an edited entry shows the edit", async () => {
    await launchLog({ entries: buildLogEntries(1) });
    await openFirstEntry();
    await fillField("Notes", "Edited");
    await pressButton("Save");

    await openFirstEntry();

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Edited");
  });

  test.each(["sloe", "removed-species"])(
    "an entry for unavailable species %s saves and keeps its species",
    async (speciesId) => {
      const services = await launchLog({ entries: [buildLogEntry({ speciesId })] });
      await openFirstEntry();
      await fillField("Notes", "Edited");

      await pressButton("Save");

      expect(await listStoredEntries(services)).toMatchObject([{ speciesId, notes: "Edited" }]);
    },
  );

  test("a failed write shows the save error and keeps the form", async () => {
    const { logRepository } = await launchEditor();
    await fillField("Notes", "First leaves");
    failOnCall(logRepository, "saveEntry");

    await pressButton("Save");

    expect(screen.getByText("Couldn't save. Try again.")).toBeVisible();
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("First leaves");
  });

  test("a save gives a haptic", async () => {
    const { hapticService } = await launchEditor();

    await pressButton("Save");

    expect(hapticService.playSuccess).toHaveBeenCalledTimes(1);
  });
});

describe("validation", () => {
  test("a species is required", async () => {
    await launchLog();
    await openNewEntry();

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose a species.");
  });

  test("the date picker is capped at the end of today", async () => {
    await launchEditor();

    const maximumDate = await chooseDate("2026-05-01");

    expect(maximumDate).toEqual(new Date("2026-05-15T23:59:59.999"));
  });

  test("tomorrow's date shows an inline error and saves nothing", async () => {
    const services = await launchEditor();
    await chooseDate("2026-05-16");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("The date can’t be in the future.");
    expect(await listStoredEntries(services)).toEqual([]);
  });

  test.each([
    ["Location", 81, "Use 80 characters or fewer."],
    ["Notes", 2001, "Use 2,000 characters or fewer."],
  ])("%s of %i characters is refused without being cut", async (label, characterCount, expectedError) => {
    await launchEditor();
    await fillField(label, "a".repeat(characterCount));

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
    expect(screen.getByLabelText(label)).not.toHaveProp("maxLength");
  });

  test("an error clears when its field is corrected", async () => {
    await launchEditor();
    await fillField("Location", "a".repeat(81));
    await pressButton("Save");

    await fillField("Location", "Canal path");

    expect(screen.queryByRole("alert")).toBeNull();
  });
});
