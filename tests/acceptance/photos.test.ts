import { fireEvent, screen } from "@testing-library/react-native";

import { launchApp, renderApp } from "@/tests/support/appLifecycle";
import { buildPhotoFileName } from "@/tests/support/backupSteps";
import { buildLogEntry } from "@/tests/support/buildLogEntry";
import {
  deleteFirstEntry,
  launchEditor,
  launchLog,
  listStoredEntries,
  openFirstEntry,
} from "@/tests/support/logActions";
import { listLabels, listLogRows } from "@/tests/support/screenQueries";
import { PHOTO_BYTES, createTestServices } from "@/tests/support/testServices";
import { getButton, pressButton, pressDialogButton } from "@/tests/support/userActions";

const PHOTO_NAME = buildPhotoFileName(1);
const UNREFERENCED_PHOTO_NAME = buildPhotoFileName(2);
const PHOTO_SOURCE = [{ uri: "data:image/jpeg;base64,/9j/" }];

const STORED_PHOTO_OPTIONS = {
  entries: [buildLogEntry({ photoFileNames: [PHOTO_NAME] })],
  photos: { [PHOTO_NAME]: PHOTO_BYTES, [UNREFERENCED_PHOTO_NAME]: PHOTO_BYTES },
};

test.each([
  ["Take photo", "camera"],
  ["Choose photo", "library"],
])("%s adds a photo from the %s to the entry's row", async (buttonName, expectedSource) => {
  const { photoService } = await launchEditor();

  await pressButton(buttonName);
  await pressButton("Save");

  expect(photoService.addPhoto.mock.calls).toEqual([[expectedSource]]);
  expect(screen.getByTestId("stored-photo")).toHaveProp("source", PHOTO_SOURCE);
});

test("a find takes at most three photos", async () => {
  await launchEditor();

  for (let photoCount = 0; photoCount < 3; photoCount += 1) await pressButton("Take photo");

  expect(listLabels(/^(View|Take|Choose) photo/)).toEqual(["View photo 1", "View photo 2", "View photo 3"]);
});

test("a photo opens full screen", async () => {
  await launchLog(STORED_PHOTO_OPTIONS);
  await openFirstEntry();

  await pressButton("View photo 1");

  expect(screen.getByLabelText("Your photo of this find")).toHaveProp("source", PHOTO_SOURCE);
});

test("a photo can be removed from its entry", async () => {
  const services = await launchLog(STORED_PHOTO_OPTIONS);
  await openFirstEntry();

  await pressButton("Remove photo 1");
  await pressButton("Save");

  expect(await listStoredEntries(services)).toMatchObject([{ photoFileNames: [] }]);
});

test("Undo brings back an entry's photo", async () => {
  await launchLog(STORED_PHOTO_OPTIONS);
  await deleteFirstEntry();

  await pressButton("Undo");

  expect(screen.getByTestId("stored-photo")).toHaveProp("source", PHOTO_SOURCE);
});

test.each([
  ["denied permission", async () => ({ status: "denied" }), /^Camera access is off/],
  ["a full disk", () => Promise.reject(new Error("ENOSPC")), /^Couldn’t add the photo/],
])("%s gives a message and keeps the form", async (_cause, addPhoto, expectedMessage) => {
  const { photoService } = await launchEditor();
  photoService.addPhoto.mockImplementation(addPhoto);

  await pressButton("Take photo");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getButton("Save")).toBeEnabled();
});

test("a missing file is labelled and its entry is kept", async () => {
  await launchLog({ entries: STORED_PHOTO_OPTIONS.entries });

  fireEvent(screen.getByTestId("stored-photo"), "error", { nativeEvent: { error: "ENOENT" } });

  expect(screen.getByText("Photo missing")).toBeVisible();
  expect(listLogRows()).toHaveLength(1);
});

test("launch deletes only the photos that nothing references", async () => {
  const { fileService } = await launchApp(STORED_PHOTO_OPTIONS);

  expect(await fileService.photoDirectory.listFileNames()).toEqual([PHOTO_NAME]);
});

test.each([
  ["logRepository", "listPhotoFileNames"],
  ["keyValueStorage", "getAllKeys"],
])("launch deletes no photo if %s.%s fails", async (serviceName, methodName) => {
  const services = await createTestServices(STORED_PHOTO_OPTIONS);
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error("EIO"));

  await renderApp(services);

  expect(await services.fileService.photoDirectory.listFileNames()).toHaveLength(2);
});

test("leaving while a photo is being added asks first", async () => {
  const { photoService } = await launchLog(STORED_PHOTO_OPTIONS);
  photoService.addPhoto.mockReturnValue(new Promise(() => {}));
  await openFirstEntry();
  await pressButton("Take photo");

  await pressButton("Cancel");
  await pressDialogButton("Keep");

  expect(screen.getByText("Edit find")).toBeVisible();
});

test("the full-screen view says that a file is missing", async () => {
  await launchLog({ entries: STORED_PHOTO_OPTIONS.entries });
  await openFirstEntry();
  await pressButton("View photo 1");

  fireEvent(screen.getByLabelText("Your photo of this find"), "error", { nativeEvent: { error: "ENOENT" } });

  expect(screen.getByText("This photo is missing")).toBeVisible();
});
