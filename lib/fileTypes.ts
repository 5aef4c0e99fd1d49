export type FileFormat = "zip" | "csv" | "gpx";

/** A file with random access, so that a large one is never held in memory. */
export type ReadableFile = {
  /** In bytes. */
  size: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
};

/** One flat directory, created by the first write. */
export type FileDirectory = {
  /** The file need not exist. The URI can change between launches, so store `name` instead. */
  getFileUri(name: string): string;
  listFileNames(): Promise<string[]>;
  /** Rejects if the file does not exist. */
  readFile(name: string): Promise<Uint8Array>;
  /** Creates or replaces the file. A failed write never leaves partial content under `name`. */
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Appends to an existing file. */
  appendToFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(name: string): Promise<void>;
};

export type FileService = {
  photoDirectory: FileDirectory;
  /** Holds files to be shared. The service deletes expired ones, so callers must not delete a shared file. */
  temporaryDirectory: FileDirectory;
  /** Resolves to null if the user cancels. The file is readable until another is picked or a temporary file is written. */
  pickFile(): Promise<ReadableFile | null>;
  deleteExpiredFiles(): Promise<void>;
  /** Opens the share sheet for a file in `temporaryDirectory`. Also resolves if the user cancels. */
  shareFile(name: string, format: FileFormat): Promise<void>;
};
