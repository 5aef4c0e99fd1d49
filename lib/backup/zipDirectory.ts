// fflate's `unzipSync` needs the whole archive in memory, and its streaming `Unzip` ends a file at any ZIP signature
// inside the data. This module reads the central directory instead. Field offsets follow PKWARE's ZIP specification.
import { BackupError } from "@/lib/backup/backupError";
import { assertSizeWithinLimit } from "@/lib/backup/backupLimits";
import type { ReadableFile } from "@/lib/fileTypes";

export type ZipMember = {
  /** Has forward slashes, whichever separator the archive uses. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedSize: number;
  size: number;
  localHeaderOffset: number;
};

type DirectoryBounds = { offset: number; size: number; endOffset: number };

const ARCHIVE_PREFIX = [0x50, 0x4b, 0x03, 0x04];
const MEMBER_SIGNATURE = 0x02014b50;
const MEMBER_HEADER_BYTES = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 64_000_000;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export async function listZipMembers(file: ReadableFile): Promise<ZipMember[]> {
  const { offset, size, endOffset } = await findDirectoryBounds(file);
  if (offset + size !== endOffset) {
    throw new BackupError("damaged", `Central directory ends at offset ${offset + size}; expected ${endOffset}`);
  }
  assertSizeWithinLimit("the central directory", size, MAX_DIRECTORY_BYTES);
  const bytes = await readExactBytes(file, offset, size);
  try {
    return parseDirectory(bytes);
  } catch (error) {
    throw new BackupError("damaged", `Invalid central directory: ${error}`);
  }
}

export async function readExactBytes(file: ReadableFile, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.size) {
    throw new BackupError("damaged", `Cannot read ${length} bytes at offset ${offset}: file size is ${file.size}`);
  }
  return file.readBytes(offset, length);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function findDirectoryBounds(file: ReadableFile): Promise<DirectoryBounds> {
  const tailOffset = Math.max(0, file.size - ZIP64_LOCATOR_BYTES - END_RECORD_BYTES - MAX_COMMENT_BYTES);
  const tail = createDataView(await file.readBytes(tailOffset, file.size - tailOffset));
  let index = tail.byteLength - END_RECORD_BYTES;
  while (index >= 0 && tail.getUint32(index, true) !== END_RECORD_SIGNATURE) index -= 1;
  if (index < 0) {
    const code = (await hasArchivePrefix(file)) ? "damaged" : "notBackup";
    throw new BackupError(code, "File has no end of central directory record");
  }

  const locatorIndex = index - ZIP64_LOCATOR_BYTES;
  if (locatorIndex >= 0 && tail.getUint32(locatorIndex, true) === ZIP64_LOCATOR_SIGNATURE) {
    return readZip64Bounds(file, getUint64(tail, locatorIndex + 8));
  }
  return {
    size: tail.getUint32(index + 12, true),
    offset: tail.getUint32(index + 16, true),
    endOffset: tailOffset + index,
  };
}

async function readZip64Bounds(file: ReadableFile, recordOffset: number): Promise<DirectoryBounds> {
  const record = createDataView(await readExactBytes(file, recordOffset, ZIP64_END_RECORD_BYTES));
  return { size: getUint64(record, 40), offset: getUint64(record, 48), endOffset: recordOffset };
}

/** Also true of an empty file, which is most often a failed download. */
async function hasArchivePrefix(file: ReadableFile): Promise<boolean> {
  const bytes = await file.readBytes(0, ARCHIVE_PREFIX.length);
  return bytes.every((byte, index) => byte === ARCHIVE_PREFIX[index]);
}

function parseDirectory(bytes: Uint8Array): ZipMember[] {
  const members: ZipMember[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const { member, recordLength } = parseMemberRecord(bytes.subarray(offset));
    members.push(member);
    offset += recordLength;
  }
  return members;
}

function parseMemberRecord(bytes: Uint8Array): { member: ZipMember; recordLength: number } {
  const view = createDataView(bytes);
  if (view.getUint32(0, true) !== MEMBER_SIGNATURE) throw new Error("Record has no central directory signature");
  const pathEnd = MEMBER_HEADER_BYTES + view.getUint16(28, true);
  const extraFieldsEnd = pathEnd + view.getUint16(30, true);
  const recordLength = extraFieldsEnd + view.getUint16(32, true);
  if (recordLength > bytes.length) throw new Error(`Record length ${recordLength} exceeds the central directory`);

  const member: ZipMember = {
    path: new TextDecoder().decode(bytes.subarray(MEMBER_HEADER_BYTES, pathEnd)).replaceAll("\\", "/"),
    isEncrypted: (view.getUint16(8, true) & 1) === 1,
    compressionMethod: view.getUint16(10, true),
    crc32: view.getUint32(16, true),
    compressedSize: view.getUint32(20, true),
    size: view.getUint32(24, true),
    localHeaderOffset: view.getUint32(42, true),
  };
  applyZip64Values(member, createDataView(bytes.subarray(pathEnd, extraFieldsEnd)));
  return { member, recordLength };
}

/** The ZIP64 extra field holds a 64-bit value for each header field that is a placeholder, in a fixed order. */
function applyZip64Values(member: ZipMember, extraFields: DataView): void {
  const keys = (["size", "compressedSize", "localHeaderOffset"] as const).filter(
    (key) => member[key] === ZIP64_PLACEHOLDER,
  );
  if (keys.length === 0) return;
  let offset = 0;
  while (extraFields.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
  keys.forEach((key, index) => {
    member[key] = getUint64(extraFields, offset + 4 + index * 8);
  });
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
