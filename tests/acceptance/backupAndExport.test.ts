import { screen } from "@testing-library/react-native";
import { strFromU8 } from "fflate";

import { launchApp, relaunchApp } from "@/tests/support/appLifecycle";
import { chooseBackupFile, openBackupScreen, pressFileButton, readSharedFile } from "@/tests/support/backupActions";
import { buildPhotoFileName } from "@/tests/support/backupSteps";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import { failOnCall } from "@/tests/support/failOnCall";
import { goBack, openTab, pressControl } from "@/tests/support/userActions";

const LOCATED_ENTRY = buildLogEntry({ locationLabel: "Canal path", latitude: 51.39284, longitude: -2.33452 });
const PHOTO_ENTRY = buildLogEntry({ photoFileNames: [buildPhotoFileName(1)] });

async function launchBackupScreen(entries = [LOCATED_ENTRY]) {
  const services = await launchApp({ entries });
  await openBackupScreen();
  return services;
}

test("the screen says which files hold locations", async () => {
  await launchBackupScreen();

  expect(screen.getByText(/It includes your locations/)).toBeVisible();
  expect(screen.getByText(/It gives exact locations/)).toBeVisible();
});

test("an empty log has nothing to back up", async () => {
  await launchBackupScreen([]);

  expect(screen.getByText("Nothing to back up yet")).toBeVisible();
});

test("a backup goes to the share sheet", async () => {
  const { fileService } = await launchBackupScreen();

  await pressFileButton("Create backup");

  expect(fileService.shareFile).toHaveBeenCalledWith(expect.stringMatching(/^trug-backup-2026-05-15/), "zip");
});

test("Settings remembers when a backup was last created", async () => {
  const services = await launchBackupScreen();
  await pressFileButton("Create backup");

  await relaunchApp(services);
  await openTab("Settings");

  expect(screen.getByText("Last backup created 15 May 2026")).toBeVisible();
});

test("a failed backup is not recorded", async () => {
  const { fileService } = await launchBackupScreen();
  failOnCall(fileService.temporaryDirectory, "writeFile");
  await pressFileButton("Create backup");

  await goBack();

  expect(screen.getByText("No backup created yet")).toBeVisible();
});

test.each(["Create backup", "Export CSV", "Export GPX"])("%s reports a full disk", async (buttonName) => {
  const { fileService } = await launchBackupScreen();
  failOnCall(fileService.temporaryDirectory, "writeFile");

  await pressFileButton(buttonName);

  expect(screen.getByRole("alert")).toHaveTextContent(/free space/);
});

test("a CSV leaves out locations by default", async () => {
  const services = await launchBackupScreen();

  await pressFileButton("Export CSV");

  const csv = strFromU8(await readSharedFile(services));
  expect(csv).toContain("Dandelion");
  expect(csv).not.toMatch(/Canal path|51\.39|ST 7682/);
});

test("a CSV includes locations once they are switched on", async () => {
  const services = await launchBackupScreen();
  await pressControl("switch", "Include locations");

  await pressFileButton("Export CSV");

  expect(strFromU8(await readSharedFile(services))).toContain("Canal path,51.39284,-2.33452");
});

test("a GPX file holds the finds' positions", async () => {
  const services = await launchBackupScreen();

  await pressFileButton("Export GPX");

  expect(strFromU8(await readSharedFile(services))).toContain('<wpt lat="51.39284" lon="-2.33452">');
});

test("a GPX file without waypoints is explained instead of shared", async () => {
  const { fileService } = await launchBackupScreen([buildLogEntry()]);

  await pressFileButton("Export GPX");

  expect(screen.getByText(/^None of your finds has a position/)).toBeVisible();
  expect(fileService.shareFile).not.toHaveBeenCalled();
});

test("a backup in progress shows a progress bar", async () => {
  const { fileService } = await launchBackupScreen([PHOTO_ENTRY]);
  jest.spyOn(fileService.photoDirectory, "readFile").mockReturnValue(new Promise(() => {}));

  await pressFileButton("Create backup");

  expect(screen.getByRole("progressbar", { name: "Backup progress" })).toBeVisible();
});

test("a backup reports the photos that it could not read", async () => {
  await launchBackupScreen([PHOTO_ENTRY]);

  await pressFileButton("Create backup");

  expect(screen.getByText("1 photo couldn’t be read from this phone.")).toBeVisible();
});

test("a restore preview reports the photos that the backup lacks", async () => {
  const services = await launchBackupScreen([PHOTO_ENTRY]);
  await pressFileButton("Create backup");
  await goBack();

  await chooseBackupFile(services, await readSharedFile(services));

  expect(screen.getByText(/^The file is missing 1 photo/)).toBeVisible();
});

test("launch deletes expired temporary files", async () => {
  const services = await launchApp();
  const deleteExpiredFiles = jest.spyOn(services.fileService, "deleteExpiredFiles");

  await relaunchApp(services);

  expect(deleteExpiredFiles).toHaveBeenCalledTimes(1);
});
