import { fireEvent, screen } from "@testing-library/react-native";

import { LOG_ROW_LABEL } from "@/scripts/preview/logRowLabel";
import { advanceTime, flushUpdates, relaunchApp } from "@/tests/support/appLifecycle";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { failOnCall } from "@/tests/support/failOnCall";
import {
  buildLogEntries,
  deleteFirstEntry,
  launchLog,
  listStoredEntries,
  openFirstEntry,
} from "@/tests/support/logActions";
import { listLogRows } from "@/tests/support/screenQueries";
import { fillField, pressButton, pressDialogButton } from "@/tests/support/userActions";

test("Undo within 5 seconds restores the identical entry", async () => {
  const entries = [
    buildLogEntry({ foundOn: "2026-05-11", notes: "Keep", latitude: 51.5, longitude: 0 }),
    buildLogEntry(),
  ];
  const services = await launchLog({ entries });
  await deleteFirstEntry();
  await advanceTime(4900);

  await pressButton("Undo");

  expect(listLogRows()).toHaveLength(2);
  expect(await listStoredEntries(services)).toEqual(entries);
});

test("after 5 seconds without Undo the deletion is final", async () => {
  await launchLog({ entries: buildLogEntries(2) });
  await deleteFirstEntry();

  await advanceTime(5000);

  expect(screen.queryByText("Undo")).toBeNull();
  expect(listLogRows()).toHaveLength(1);
});

test("a deletion is stored at once", async () => {
  const services = await launchLog({ entries: buildLogEntries(2) });
  await deleteFirstEntry();

  await relaunchApp(services);

  expect(await listStoredEntries(services)).toHaveLength(1);
});

test("two quick deletions share one Undo, timed from the second", async () => {
  await launchLog({ entries: buildLogEntries(3) });
  await deleteFirstEntry();
  await advanceTime(4000);
  await deleteFirstEntry();
  await advanceTime(4000);
  expect(screen.getByText("2 finds deleted")).toBeOnTheScreen();

  await pressButton("Undo");

  expect(listLogRows()).toHaveLength(3);
});

test("Undo does not restore a deletion that had become final", async () => {
  await launchLog({ entries: buildLogEntries(3) });
  await deleteFirstEntry();
  await advanceTime(5000);
  await deleteFirstEntry();

  await pressButton("Undo");

  expect(listLogRows()).toHaveLength(2);
});

test("Undo restores an entry past the free limit", async () => {
  await launchLog({ entries: buildLogEntries(14) });
  await deleteFirstEntry();

  await pressButton("Undo");

  expect(screen.getByText("14 of 10 entries")).toBeVisible();
});

describe("a failed Undo", () => {
  let logRepository;

  beforeEach(async () => {
    ({ logRepository } = await launchLog({ entries: buildLogEntries(2) }));
    await deleteFirstEntry();
    failOnCall(logRepository, "mergeEntries");
    await pressButton("Undo");
  });

  test("can be retried long afterwards", async () => {
    await advanceTime(30_000);

    await pressButton("Undo");

    expect(listLogRows()).toHaveLength(2);
  });

  test("does not expire with a later toast", async () => {
    failOnCall(logRepository, "deleteEntry");
    await deleteFirstEntry();

    await advanceTime(30_000);

    expect(screen.getByText("Undo")).toBeOnTheScreen();
  });

  test("can be dismissed", async () => {
    await pressButton("Dismiss");

    expect(screen.queryByText("Undo")).toBeNull();
  });
});

test("a failed deletion keeps the entry and says so", async () => {
  const { logRepository } = await launchLog({ entries: buildLogEntries(1) });
  failOnCall(logRepository, "deleteEntry");

  await deleteFirstEntry();

  expect(screen.getByText("Couldn't save. Try again.")).toBeOnTheScreen();
  expect(listLogRows()).toHaveLength(1);
});

test("a screen reader deletes through the row's action", async () => {
  await launchLog({ entries: buildLogEntries(1) });

  fireEvent(screen.getByLabelText(LOG_ROW_LABEL), "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await flushUpdates();

  expect(screen.getByText("No finds logged yet")).toBeVisible();
});

test("the editor deletes an entry and returns to the Log with Undo", async () => {
  await launchLog({ entries: [buildLogEntry({ speciesId: "removed-species" })] });
  await openFirstEntry();

  await pressButton("Delete find");

  expect(screen.getByText("No finds logged yet")).toBeVisible();
  expect(screen.getByText("Undo")).toBeOnTheScreen();
});

test("a deletion gives a haptic", async () => {
  const { hapticService } = await launchLog({ entries: buildLogEntries(1) });

  await deleteFirstEntry();

  expect(hapticService.playImpact).toHaveBeenCalledTimes(1);
});

test("the editor asks before deleting an entry with unsaved changes", async () => {
  const services = await launchLog({ entries: buildLogEntries(1) });
  await openFirstEntry();
  await fillField("Notes", "Unsaved");

  await pressButton("Delete find");
  await pressDialogButton("Keep");

  expect(await listStoredEntries(services)).toHaveLength(1);
});
