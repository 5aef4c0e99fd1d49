import { randomUUID } from "expo-crypto";

import type { PreviewOptions } from "@/dev/browser/previewOptions";
import { createMemoryFile, createMemoryFileDirectory } from "@/dev/memoryFileDirectory";
import type { FileDirectory, FileService, ReadableFile } from "@/lib/fileTypes";
import type { PhotoService } from "@/lib/photoTypes";

async function pickBrowserFile(acceptedTypes: string): Promise<ReadableFile | null> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept: acceptedTypes });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });

  const file = input.files?.[0];
  return file ? createMemoryFile(new Uint8Array(await file.arrayBuffer())) : null;
}

/** Keeps files in memory until the page reloads. Sharing a file downloads it. */
export function createBrowserFileService(): FileService {
  const temporaryDirectory = createMemoryFileDirectory();

  return {
    photoDirectory: createMemoryFileDirectory(),
    temporaryDirectory,
    pickFile: () => pickBrowserFile("*/*"),
    deleteExpiredFiles: async () => undefined,
    async shareFile(name) {
      const blob = new Blob([new Uint8Array(await temporaryDirectory.readFile(name))]);
      Object.assign(document.createElement("a"), { href: URL.createObjectURL(blob), download: name }).click();
    },
  };
}

export function createBrowserPhotoService(photoDirectory: FileDirectory, mode: PreviewOptions["photos"]): PhotoService {
  return {
    async addPhoto() {
      if (mode === "denied") return { status: "denied" };

      const file = await pickBrowserFile("image/*");
      if (!file) return { status: "cancelled" };

      const fileName = `${randomUUID()}.jpg`;
      if (mode !== "missing") await photoDirectory.writeFile(fileName, await file.readBytes(0, file.size));
      return { status: "stored", fileName };
    },
    recoverPendingPhoto: async () => ({ status: "cancelled" }),
  };
}
