import { Inflate, ZipPassThrough } from "fflate";
import { BackupError } from "@/lib/backup/backupError";
import { createDataView, readExactBytes, type ZipMember } from "@/lib/backup/zipDirectory";
import type { ReadableFile } from "@/lib/fileTypes";

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
const LOCAL_HEADER_BYTES = 30;

/** Deflate expands at most about 1,000 times, so this bounds the memory that a falsely declared size can cost. */
const INFLATE_CHUNK_BYTES = 32 * 1024;

/** Reads one member and verifies its checksum. Allocates `member.size` bytes, so the caller must limit that first. */
export async function readZipMember(file: ReadableFile, member: ZipMember): Promise<Uint8Array> {
  assertSupportedMember(member);
  const dataOffset = await readDataOffset(file, member);
  const bytes =
    member.compressionMethod === STORE_METHOD
      ? await readExactBytes(file, dataOffset, member.size)
      : await inflateMember(file, member, dataOffset);
  if (computeCrc32(bytes) !== member.crc32) throw new BackupError("damaged", `CRC-32 mismatch in "${member.path}"`);
  return bytes;
}

function assertSupportedMember({ path, isEncrypted, compressionMethod }: ZipMember): void {
  if (isEncrypted) throw new BackupError("unsupportedArchive", `"${path}" is encrypted`);
  if (compressionMethod !== STORE_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new BackupError("unsupportedArchive", `"${path}" uses compression method ${compressionMethod}`);
  }
}

async function readDataOffset(file: ReadableFile, { localHeaderOffset }: ZipMember): Promise<number> {
  const header = createDataView(await readExactBytes(file, localHeaderOffset, LOCAL_HEADER_BYTES));
  const pathLength = header.getUint16(26, true);
  const extraFieldsLength = header.getUint16(28, true);
  return localHeaderOffset + LOCAL_HEADER_BYTES + pathLength + extraFieldsLength;
}

async function inflateMember(file: ReadableFile, member: ZipMember, dataOffset: number): Promise<Uint8Array> {
  const output = new Uint8Array(member.size);
  let outputLength = 0;
  const inflater = new Inflate((chunk) => {
    // `set` throws as soon as the output exceeds the declared size.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });

  for (let offset = 0; offset < member.compressedSize; offset += INFLATE_CHUNK_BYTES) {
    const length = Math.min(INFLATE_CHUNK_BYTES, member.compressedSize - offset);
    const chunk = await readExactBytes(file, dataOffset + offset, length);
    try {
      inflater.push(chunk, offset + length === member.compressedSize);
    } catch (error) {
      throw new BackupError("damaged", `Cannot inflate "${member.path}": ${error}`);
    }
  }
  return output;
}

/** fflate exposes its CRC-32 only through its ZIP streams. */
function computeCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough("");
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}
