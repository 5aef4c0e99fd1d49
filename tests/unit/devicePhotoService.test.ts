import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { createDeviceFileDirectory, getPhotoDirectory } from "@/services/deviceFileDirectory";
import { createDevicePhotoService } from "@/services/devicePhotoService";
import { clearMockFileSystem, createCacheFile } from "@/tests/support/mockFileSystem";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker");

const ENCODED_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const photoService = createDevicePhotoService();
const photoDirectory = createDeviceFileDirectory(getPhotoDirectory);

let image;
let context;

async function pickImage() {
  return { canceled: false, assets: [{ uri: createCacheFile("original.heic", Uint8Array.of(1)) }] };
}

beforeEach(() => {
  jest.clearAllMocks();
  const saveAsync = jest.fn(async () => ({ uri: createCacheFile("encoded.jpg", ENCODED_BYTES) }));
  image = { width: 4032, height: 3024, saveAsync, release: jest.fn() };
  context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockImplementation(pickImage);
  launchImageLibraryAsync.mockImplementation(pickImage);
});

afterEach(() => {
  jest.restoreAllMocks();
  clearMockFileSystem();
});

test.each(["camera", "library"])("a photo from the %s is stored re-encoded, under a UUID", async (source) => {
  const result = await photoService.addPhoto(source);

  expect(result).toEqual({ status: "stored", fileName: expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/) });
  expect(await photoDirectory.readFile(result.fileName)).toEqual(ENCODED_BYTES);
});

test.each([
  [4032, 3024, [{ width: 1600 }]],
  [3024, 4032, [{ height: 1600 }]],
  [800, 600, []],
])("a %i × %i photo is resized with %j and saved as JPEG", async (width, height, expectedSizes) => {
  Object.assign(image, { width, height });

  await photoService.addPhoto("library");

  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

test("no copy stays in the cache", async () => {
  await photoService.addPhoto("camera");

  expect(Paths.cache.list()).toEqual([]);
});

test("no copy stays in the cache after a failed move", async () => {
  jest.spyOn(File.prototype, "move").mockRejectedValue(new Error("Move failed"));

  await expect(photoService.addPhoto("camera")).rejects.toThrow("Move failed");

  expect(Paths.cache.list()).toEqual([]);
});

test("a full disk rejects and stores nothing", async () => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1000);

  await expect(photoService.addPhoto("camera")).rejects.toThrow("free disk space");

  expect(await photoDirectory.listFileNames()).toEqual([]);
});

test("the library opens without a permission request", async () => {
  await photoService.addPhoto("library");

  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("a refused camera permission is reported as denied", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoService.addPhoto("camera")).toEqual({ status: "denied" });
});

test("closing the picker is reported as cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoService.addPhoto("library")).toEqual({ status: "cancelled" });
});

describe("after Android has killed the app", () => {
  test("a pending photo is stored", async () => {
    getPendingResultAsync.mockImplementation(pickImage);

    const { fileName } = await photoService.recoverPendingPhoto();

    expect(await photoDirectory.listFileNames()).toEqual([fileName]);
  });

  test("no pending photo is reported as cancelled", async () => {
    getPendingResultAsync.mockResolvedValue(null);

    expect(await photoService.recoverPendingPhoto()).toEqual({ status: "cancelled" });
  });

  test("a pending error rejects", async () => {
    getPendingResultAsync.mockResolvedValue({ code: "ERR_PICKER", message: "Failed to read the image" });

    await expect(photoService.recoverPendingPhoto()).rejects.toThrow("ERR_PICKER");
  });
});
