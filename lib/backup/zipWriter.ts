import { Zip, ZipDeflate, ZipPassThrough } from "fflate";
import { yieldToEventLoop } from "@/lib/backup/progressReporter";

export type ZipWriter = {
  addStoredFile(path: string, bytes: Uint8Array): Promise<void>;
  addDeflatedFile(path: string, bytes: Uint8Array): Promise<void>;
  finishArchive(): Promise<void>;
};

const DEFLATE_CHUNK_BYTES = 128 * 1024;

/** Streams an archive to `appendBytes`. Await each call before making the next. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => Promise<void>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let zipError: Error | undefined;
  const zip = new Zip((error, chunk) => {
    if (error) zipError = error;
    else pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    if (zipError) throw zipError;
    for (const chunk of pendingChunks.splice(0)) await appendBytes(chunk);
  }

  return {
    async addStoredFile(path, bytes) {
      const stream = new ZipPassThrough(path);
      zip.add(stream);
      stream.push(bytes, true);
      await flushChunks();
    },

    async addDeflatedFile(path, bytes) {
      const stream = new ZipDeflate(path, { level: 1 });
      zip.add(stream);
      for (let offset = 0; offset < bytes.length; offset += DEFLATE_CHUNK_BYTES) {
        stream.push(bytes.subarray(offset, offset + DEFLATE_CHUNK_BYTES));
        await yieldToEventLoop();
      }
      stream.push(new Uint8Array(), true);
      await flushChunks();
    },

    async finishArchive() {
      zip.end();
      await flushChunks();
    },
  };
}
