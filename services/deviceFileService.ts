import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";
import { Platform } from "react-native";
import type { FileDirectory, FileFormat, FileService, ReadableFile } from "@/lib/fileTypes";
import {
  createDeviceFileDirectory,
  createReadableFile,
  getPhotoDirectory,
  listFiles,
  moveCachedFile,
} from "@/services/deviceFileDirectory";

/** A receiving app may read a shared file after the share sheet has closed. */
const TEMPORARY_FILE_LIFETIME_MS = 60 * 60 * 1000;
const PICKED_FILE_NAME = "picked-file";

const SHARING_OPTIONS_BY_FORMAT: Record<FileFormat, SharingOptions> = {
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  gpx: { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" },
};

export function createDeviceFileService(): FileService {
  const temporaryDirectory = createTemporaryDirectory();
  return {
    photoDirectory: createDeviceFileDirectory(getPhotoDirectory),
    temporaryDirectory,
    pickFile,
    deleteExpiredFiles,
    shareFile: async (name, format) =>
      shareAsync(temporaryDirectory.getFileUri(name), SHARING_OPTIONS_BY_FORMAT[format]),
  };
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, "temporary");
}

function createTemporaryDirectory(): FileDirectory {
  const directory = createDeviceFileDirectory(getTemporaryDirectory);
  return {
    ...directory,
    async writeFile(name, bytes) {
      await deleteExpiredFiles();
      await directory.writeFile(name, bytes);
    },
  };
}

async function deleteExpiredFiles(): Promise<void> {
  const cutoffTime = Date.now() - TEMPORARY_FILE_LIFETIME_MS;
  for (const file of listFiles(getTemporaryDirectory())) {
    if (file.lastModified !== null && file.lastModified < cutoffTime) file.delete();
  }
}

async function pickFile(): Promise<ReadableFile | null> {
  // Android's picker copies on the main thread, into a directory that Expo Go cannot read.
  const copyToCacheDirectory = Platform.OS !== "android";
  // No type filter: storage providers disagree on the MIME type of a ZIP, and a filter would disable valid backups.
  const result = await getDocumentAsync({ copyToCacheDirectory });
  if (result.canceled) return null;

  const [{ uri }] = result.assets;
  const file = new File(getTemporaryDirectory(), PICKED_FILE_NAME);
  await deleteExpiredFiles();
  if (copyToCacheDirectory) {
    await moveCachedFile(uri, file);
  } else {
    // `uri` is the user's own file, which must stay where it is.
    getTemporaryDirectory().create({ intermediates: true, idempotent: true });
    await new File(uri).copy(file, { overwrite: true });
  }
  return createReadableFile(file);
}
