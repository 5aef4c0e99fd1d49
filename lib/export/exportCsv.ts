import { unparse } from "papaparse";
import type { Species } from "@/lib/catalogueTypes";
import { listAllEntries } from "@/lib/export/listAllEntries";
import { type ExportOptions, type ExportResult, getSpeciesNames, writeExportFile } from "@/lib/export/textExport";
import { formatGridReference } from "@/lib/gridReference";
import type { LogEntry } from "@/lib/logTypes";
import { getEntryPosition } from "@/lib/position";

type CsvColumn = { heading: string; getValue(entry: LogEntry): string | number | null };

/** Without it, Excel reads the file in the system code page. */
const BYTE_ORDER_MARK = "\ufeff";

/** papaparse's default pattern misses a value that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const LOCATION_COLUMNS: CsvColumn[] = [
  { heading: "Place", getValue: (entry) => entry.locationLabel },
  { heading: "Latitude", getValue: (entry) => entry.latitude },
  { heading: "Longitude", getValue: (entry) => entry.longitude },
  {
    heading: "Accuracy (m)",
    getValue: ({ accuracyMeters }) => (accuracyMeters === null ? null : Math.round(accuracyMeters)),
  },
  { heading: "Grid reference", getValue: getGridReference },
];

export async function exportCsv(options: ExportOptions & { includeLocations: boolean }): Promise<ExportResult> {
  const entries = await listAllEntries(options.logRepository);
  const columns = createColumns(options.catalogue, options.includeLocations);
  const headings = columns.map((column) => column.heading);
  const rows = entries.map((entry) => columns.map((column) => column.getValue(entry)));
  const csv = unparse([headings, ...rows], { escapeFormulae: FORMULA_PREFIX });
  return { fileName: await writeExportFile(BYTE_ORDER_MARK + csv, "csv", options), entryCount: entries.length };
}

function createColumns(catalogue: Species[], includeLocations: boolean): CsvColumn[] {
  return [
    { heading: "Date", getValue: (entry) => entry.foundOn },
    { heading: "Species", getValue: (entry) => getSpeciesNames(catalogue, entry.speciesId).commonName },
    { heading: "Scientific name", getValue: (entry) => getSpeciesNames(catalogue, entry.speciesId).scientificName },
    ...(includeLocations ? LOCATION_COLUMNS : []),
    { heading: "Notes", getValue: (entry) => entry.notes },
    { heading: "Photos", getValue: (entry) => entry.photoFileNames.length },
  ];
}

function getGridReference(entry: LogEntry): string | null {
  const position = getEntryPosition(entry);
  return position && formatGridReference(position);
}
