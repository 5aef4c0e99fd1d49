import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import type { FileDirectory, ReadableFile } from "@/lib/fileTypes";

export function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, "photos");
}

/** `getDirectory` runs on each call, so creating the adapter calls no native code. */
export function createDeviceFileDirectory(getDirectory: () => Directory): FileDirectory {
  const getFile = (name: string): File => new File(getDirectory(), name);

  return {
    getFileUri: (name) => getFile(name).uri,
    listFileNames: async () => listFiles(getDirectory()).map((file) => file.name),
    readFile: async (name) => getFile(name).bytes(),
    async writeFile(name, bytes) {
      const partialFileName = `${name}.partial`;
      try {
        getFile(partialFileName).create({ intermediates: true, overwrite: true });
        appendBytes(getFile(partialFileName), bytes);
        await getFile(partialFileName).move(getFile(name), { overwrite: true });
      } finally {
        deleteFileIfExists(getFile(partialFileName));
      }
    },
    appendToFile: async (name, bytes) => appendBytes(getFile(name), bytes),
    deleteFile: async (name) => deleteFileIfExists(getFile(name)),
  };
}

export function createReadableFile(file: File): ReadableFile {
  return {
    size: file.size,
    readBytes: async (offset, length) =>
      runWithHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
  };
}

/** Moves a file that a native module wrote to the cache. The source is removed even if the move fails. */
export async function moveCachedFile(sourceUri: string, destination: File): Promise<void> {
  try {
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  } finally {
    // `move` points its File at the destination, so the source needs a new instance.
    deleteFileIfExists(new File(sourceUri));
  }
}

export function listFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((item) => item instanceof File) : [];
}

export function deleteFileIfExists(file: File): void {
  if (file.exists) file.delete();
}

/**
 * A handle throws on a full disk. `File.write` does not: on Android it ignores a short write, and on iOS its
 * append mode raises an Objective-C exception.
 */
function appendBytes(file: File, bytes: Uint8Array): void {
  // Android creates a missing file on opening it, which would hide that the system had cleared the cache.
  if (!file.exists) throw new Error(`Cannot append to "${file.name}": the file does not exist`);
  runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
}

function runWithHandle<Result>(file: File, mode: FileMode, operation: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}
