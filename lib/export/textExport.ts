import type { Species } from "@/lib/catalogueTypes";
import { createExportFileName } from "@/lib/export/exportFileName";
import type { FileFormat, FileService } from "@/lib/fileTypes";
import type { LogRepository } from "@/lib/logTypes";
import { UNKNOWN_SPECIES_NAME } from "@/lib/messages";

export type ExportOptions = { logRepository: LogRepository; fileService: FileService; catalogue: Species[]; now: Date };

/** `fileName` is in the temporary directory. `entryCount` counts the entries in that file. */
export type ExportResult = { fileName: string; entryCount: number };

type SpeciesNames = Pick<Species, "commonName" | "scientificName">;

const UNKNOWN_SPECIES_NAMES: SpeciesNames = { commonName: UNKNOWN_SPECIES_NAME, scientificName: "" };

export function getSpeciesNames(catalogue: Species[], speciesId: string): SpeciesNames {
  return catalogue.find((species) => species.id === speciesId) ?? UNKNOWN_SPECIES_NAMES;
}

/** Writes `text` as UTF-8 to the temporary directory and resolves to the file name. */
export async function writeExportFile(text: string, format: FileFormat, options: ExportOptions): Promise<string> {
  const fileName = createExportFileName("trug-finds", format, options.now);
  await options.fileService.temporaryDirectory.writeFile(fileName, new TextEncoder().encode(text));
  return fileName;
}
