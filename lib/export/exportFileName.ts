import dayjs from "dayjs";
import type { FileFormat } from "@/lib/fileTypes";

/** The time in the name stops a new file from replacing one that another app is still reading. */
export function createExportFileName(baseName: string, format: FileFormat, now: Date): string {
  return `${baseName}-${dayjs(now).format("YYYY-MM-DD-HHmmss")}.${format}`;
}
