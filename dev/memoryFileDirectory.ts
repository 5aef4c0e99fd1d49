import type { FileDirectory, ReadableFile } from "@/lib/fileTypes";

export function createMemoryFile(bytes: Uint8Array): ReadableFile {
  return { size: bytes.length, readBytes: async (offset, length) => bytes.slice(offset, offset + length) };
}

/** `getFileUri` returns a JPEG data URI, which has no content if the file does not exist. */
export function createMemoryFileDirectory(): FileDirectory {
  const bytesByName = new Map<string, Uint8Array>();

  function getFileBytes(name: string): Uint8Array {
    const bytes = bytesByName.get(name);
    if (!bytes) throw new Error(`File "${name}" does not exist`);
    return bytes;
  }

  return {
    getFileUri: (name) => `data:image/jpeg;base64,${encodeBase64(bytesByName.get(name) ?? new Uint8Array())}`,
    listFileNames: async () => [...bytesByName.keys()],
    readFile: async (name) => getFileBytes(name).slice(),
    async writeFile(name, bytes) {
      bytesByName.set(name, new Uint8Array(bytes));
    },
    async appendToFile(name, bytes) {
      const existingBytes = getFileBytes(name);
      const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      combinedBytes.set(existingBytes);
      combinedBytes.set(bytes, existingBytes.length);
      bytesByName.set(name, combinedBytes);
    },
    async deleteFile(name) {
      bytesByName.delete(name);
    },
  };
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}
