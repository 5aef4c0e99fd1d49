import { screen } from "@testing-library/react-native";
import { strToU8 } from "fflate";

import { advanceTime, launchApp } from "@/tests/support/appLifecycle";
import { chooseBackupFile, openBackupScreen, pressFileButton, readSharedFile } from "@/tests/support/backupActions";
import { failOnCall } from "@/tests/support/failOnCall";
import { buildLogEntries, launchLog, listStoredEntries } from "@/tests/support/logActions";
import { getButton, goBack, pressButton } from "@/tests/support/userActions";

let backupBytes;
let services;

// A subscriber backs up 12 entries, then opens a new phone on the free tier.
beforeEach(async () => {
  const sourceServices = await launchApp({ entries: buildLogEntries(12), isPremium: true });
  await openBackupScreen();
  await pressFileButton("Create backup");
  backupBytes = await readSharedFile(sourceServices);
  screen.unmount();

  services = await launchLog();
});

test("choosing a backup shows what it holds and writes nothing", async () => {
  await chooseBackupFile(services, backupBytes);

  expect(screen.getByText("It holds 12 finds.")).toBeVisible();
  expect(await listStoredEntries(services)).toEqual([]);
});

test("Restore brings back every entry, past the free limit", async () => {
  await chooseBackupFile(services, backupBytes);

  await pressFileButton("Restore");
  await pressButton("Open your log");

  expect(screen.getByText("12 of 10 entries")).toBeVisible();
});

test("a subscriber's backup does not carry Premium", async () => {
  await chooseBackupFile(services, backupBytes);

  await pressFileButton("Restore");
  await goBack();

  expect(screen.getByText("Free plan")).toBeVisible();
});

test("a restore that fails after the user has left the screen shows a toast", async () => {
  await chooseBackupFile(services, backupBytes);
  services.logRepository.mergeEntries = () =>
    new Promise((_resolve, reject) => setTimeout(reject, 1000, new Error("ENOSPC")));
  await pressButton("Restore");
  await goBack();

  await advanceTime(1000);

  expect(screen.getByText(/^Couldn’t restore the backup/)).toBeOnTheScreen();
});

test("Cancel returns to choosing a file", async () => {
  await chooseBackupFile(services, backupBytes);

  await pressButton("Cancel");

  expect(getButton("Choose backup file")).toBeVisible();
});

test("a failed restore says that the log is unchanged", async () => {
  await chooseBackupFile(services, backupBytes);
  failOnCall(services.logRepository, "mergeEntries");

  await pressFileButton("Restore");

  expect(screen.getByRole("alert")).toHaveTextContent(/Your log is unchanged/);
});

test("a file that is not a backup is named as such", async () => {
  await chooseBackupFile(services, strToU8("Date,Species"));

  expect(screen.getByRole("alert")).toHaveTextContent(/^This file isn.t a Trug backup/);
});

test("a truncated backup is named as incomplete", async () => {
  await chooseBackupFile(services, backupBytes.slice(0, -40));

  expect(screen.getByRole("alert")).toHaveTextContent(/^This backup is incomplete/);
});
