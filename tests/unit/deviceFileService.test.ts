import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { createDeviceFileService } from "@/services/deviceFileService";
import { clearMockFileSystem, createCacheFile } from "@/tests/support/mockFileSystem";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3, 4);
const fileService = createDeviceFileService();
const { photoDirectory, temporaryDirectory } = fileService;

function pickFileNamed(name) {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: createCacheFile(name, BYTES) }] });
  return fileService.pickFile();
}

afterEach(() => {
  jest.restoreAllMocks();
  clearMockFileSystem();
});

describe("a directory", () => {
  test("is empty before the first write", async () => {
    expect(await photoDirectory.listFileNames()).toEqual([]);
  });

  test("keeps photos in the documents directory", () => {
    expect(photoDirectory.getFileUri("a.jpg")).toBe(`${Paths.document.uri}photos/a.jpg`);
  });

  test("reads back written and appended bytes", async () => {
    await temporaryDirectory.writeFile("a.zip", Uint8Array.of(1, 2));
    await temporaryDirectory.appendToFile("a.zip", Uint8Array.of(3, 4));

    expect(await temporaryDirectory.readFile("a.zip")).toEqual(BYTES);
  });

  test("refuses to append to a file that has been deleted", async () => {
    await expect(temporaryDirectory.appendToFile("a.zip", BYTES)).rejects.toThrow('Cannot append to "a.zip"');
  });

  test("holds no file after a failed write", async () => {
    jest.spyOn(File.prototype, "open").mockImplementation(() => {
      throw new Error("No space left on device");
    });

    await expect(photoDirectory.writeFile("a.jpg", BYTES)).rejects.toThrow("No space");

    expect(await photoDirectory.listFileNames()).toEqual([]);
  });

  test("allows a file to be deleted twice", async () => {
    await photoDirectory.writeFile("a.jpg", BYTES);

    await photoDirectory.deleteFile("a.jpg");
    await photoDirectory.deleteFile("a.jpg");

    expect(await photoDirectory.listFileNames()).toEqual([]);
  });
});

describe("picking a file", () => {
  test("gives null if the user cancels", async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await fileService.pickFile()).toBeNull();
  });

  test("gives random access to it", async () => {
    const file = await pickFileNamed("backup.zip");

    expect(file.size).toBe(4);
    expect(await file.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  test("on Android, copies the user's file and leaves it in place", async () => {
    jest.replaceProperty(Platform, "OS", "android");

    const file = await pickFileNamed("backup.zip");

    expect(await file.readBytes(0, 4)).toEqual(BYTES);
    expect(new File(Paths.cache, "backup.zip").exists).toBe(true);
  });

  test("keeps only the latest cached copy", async () => {
    await pickFileNamed("first.zip");
    await pickFileNamed("second.zip");

    expect(Paths.cache.list().map((item) => item.name)).toEqual(["temporary"]);
    expect(await temporaryDirectory.listFileNames()).toHaveLength(1);
  });
});

describe("sharing a file", () => {
  beforeEach(async () => {
    await temporaryDirectory.writeFile("shared.gpx", BYTES);
    await fileService.shareFile("shared.gpx", "gpx");
  });

  test("passes its URI and type to the share sheet", () => {
    const expectedOptions = { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" };
    expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}temporary/shared.gpx`, expectedOptions);
  });

  test.each([
    ["keeps", 59, ["next.csv", "shared.gpx"]],
    ["deletes", 61, ["next.csv"]],
  ])("%s it when the next file is written %i minutes later", async (_, minuteCount, expectedNames) => {
    const { lastModified } = new File(temporaryDirectory.getFileUri("shared.gpx"));
    jest.spyOn(Date, "now").mockReturnValue(lastModified + minuteCount * 60_000);

    await temporaryDirectory.writeFile("next.csv", BYTES);

    expect((await temporaryDirectory.listFileNames()).sort()).toEqual(expectedNames);
  });
});
