import { strings } from '@/constants/translations/en';

import { readCsvRows } from './csv-rows';
import { readGeoJsonRows } from './geojson-rows';
import { createImportedPlace, type ImportedPlace } from './imported-place';
import { MAX_ROW_COUNT, PlaceFileError } from './place-file-error';
import { createPlaceCollector } from './repeated-places';

export type SkippedRow = { rowNumber: number; name: string } & (
  { reason: 'unidentified' | 'extraCells' } | { reason: 'repeat'; originalRowNumber: number }
);

export interface ParsedPlaceFile {
  places: ImportedPlace[];
  skippedRows: SkippedRow[];
}

/** A CSV title such as "[Draft] Lunch spots" does not match. */
const JSON_START = /^(\{\s*("|\}|$)|\[\s*[{\]])/;

/**
 * Reads the text of a GeoJSON or CSV file. Every data row ends up in one of the two lists.
 * Throws `PlaceFileError` for a file that cannot be read as a whole.
 */
export function parsePlaceFile(text: string): ParsedPlaceFile {
  // `trimStart` also removes a byte-order mark.
  const trimmedText = text.trimStart();
  const rows = JSON_START.test(trimmedText) ? readGeoJsonRows(trimmedText) : readCsvRows(text);
  if (rows.length > MAX_ROW_COUNT) {
    throw new PlaceFileError(strings.placeImport.errors.formatTooManyRows(MAX_ROW_COUNT));
  }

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
