export type BackupErrorCode =
  | "notBackup"
  /** The archive is truncated or fails a checksum. */
  | "damaged"
  /** The archive is intact, but its manifest is not valid. */
  | "invalidManifest"
  | "newerVersion"
  /** The archive is encrypted, or uses a compression method other than store or deflate. */
  | "unsupportedArchive"
  | "multipleBackups"
  | "tooManyEntries"
  | "tooLarge";

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = "BackupError";
    this.code = code;
  }
}
