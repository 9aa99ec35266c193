import { readCsvRows } from './csv-rows';
import { readGeoJsonRows } from './geojson-rows';
import { createImportedPlace, type ImportedPlace } from './imported-place';
import { createPlaceCollector } from './repeated-places';

export type SkippedRow = { rowNumber: number; name: string } & (
  { reason: 'unidentified' | 'extraCells' } | { reason: 'repeat'; originalRowNumber: number }
);

interface ParsedPlaceFile {
  places: ImportedPlace[];
  skippedRows: SkippedRow[];
}

/** Also matches GeoJSON after stray text, but not a CSV title such as "[Draft] Lunch spots". */
const JSON_TEXT = /^\{\s*("|\}|$)|^\[\s*[{\]]|"features"\s*:\s*\[/;

/**
 * Reads the text of a GeoJSON or CSV file. Every data row ends up in one of the two lists.
 * Throws `PlaceFileError` for a file that cannot be read as a whole.
 */
export function parsePlaceFile(text: string): ParsedPlaceFile {
  // `trimStart` also removes a byte-order mark.
  const trimmedText = text.trimStart();
  const rows = JSON_TEXT.test(trimmedText) ? readGeoJsonRows(trimmedText) : readCsvRows(text);

  const collector = createPlaceCollector();
  const skippedRows: SkippedRow[] = [];
  for (const row of rows) {
    const place = createImportedPlace(row);
    const label = { rowNumber: row.rowNumber, name: place.name };
    if (row.hasExtraCells) skippedRows.push({ ...label, reason: 'extraCells' });
    else if (!isIdentifiable(place)) skippedRows.push({ ...label, reason: 'unidentified' });
    else {
      const originalRowNumber = collector.addPlace(place, row.rowNumber);
      if (originalRowNumber) skippedRows.push({ ...label, reason: 'repeat', originalRowNumber });
    }
  }
  return { places: collector.listPlaces(), skippedRows };
}

function isIdentifiable({ name, address, mapUrl, website, lat }: ImportedPlace): boolean {
  return Boolean(name || address || mapUrl || website) || lat !== undefined;
}
