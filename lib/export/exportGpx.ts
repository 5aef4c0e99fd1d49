import { toXML } from "to-xml";
import type { Species } from "@/lib/catalogueTypes";
import { listAllEntries } from "@/lib/export/listAllEntries";
import { type ExportOptions, type ExportResult, getSpeciesNames, writeExportFile } from "@/lib/export/textExport";
import type { Coordinates, LogEntry } from "@/lib/logTypes";
import { COORDINATE_DECIMAL_PLACES, getEntryPosition } from "@/lib/position";

type EntryWithCoordinates = LogEntry & Coordinates;

const INDENT_WIDTH = 2;

/** XML 1.0 forbids these even as character references. */
const XML_ILLEGAL_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

/** Exports one waypoint for each entry that has coordinates. */
export async function exportGpx(options: ExportOptions): Promise<ExportResult> {
  const entries = (await listAllEntries(options.logRepository)).filter(hasCoordinates);
  const gpxDocument = {
    "?": 'xml version="1.0" encoding="UTF-8"',
    gpx: {
      "@xmlns": "http://www.topografix.com/GPX/1/1",
      "@version": "1.1",
      "@creator": "Trug",
      metadata: { name: "Trug finds", time: options.now.toISOString() },
      wpt: entries.map((entry) => buildWaypoint(entry, options.catalogue)),
    },
  };
  const gpx = `${toXML(gpxDocument, undefined, INDENT_WIDTH)}\n`;
  return { fileName: await writeExportFile(gpx, "gpx", options), entryCount: entries.length };
}

function hasCoordinates(entry: LogEntry): entry is EntryWithCoordinates {
  return getEntryPosition(entry) !== null;
}

/** The GPX schema fixes the order of the elements, excludes longitude 180 and requires a time of day. */
function buildWaypoint(entry: EntryWithCoordinates, catalogue: Species[]): Record<string, string | undefined> {
  const longitude = entry.longitude === 180 ? -180 : entry.longitude;
  const description = [entry.locationLabel, entry.notes].filter(Boolean).join("\n");
  return {
    "@lat": entry.latitude.toFixed(COORDINATE_DECIMAL_PLACES),
    "@lon": longitude.toFixed(COORDINATE_DECIMAL_PLACES),
    time: `${entry.foundOn}T12:00:00Z`,
    name: getSpeciesNames(catalogue, entry.speciesId).commonName,
    desc: description.replace(XML_ILLEGAL_CHARACTERS, "") || undefined,
  };
}
