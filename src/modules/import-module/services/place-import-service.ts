import type { PickedDocument } from '@/adapters/document-picker';
import { strings } from '@/constants/translations/en';
import type { ServiceContext } from '@/context/runtime';
import { writeRecords } from '@/database/record-repository';
import { placeSchema } from '@/types/records';

import { readSavedPlaces } from '../repository/saved-place-repository';
import type { ImportedPlace } from '../utils/imported-place';
import { PlaceFileError } from '../utils/place-file-error';
import { parsePlaceFile, type SkippedRow } from '../utils/place-file-parser';
import { EXACT_RULES, matchSavedPlaces } from '../utils/saved-places';
import { readDocumentText } from './place-file-service';

export interface SavedMatch {
  place: ImportedPlace;
  savedName: string;
}

export interface ImportPreview {
  fileName: string;
  newPlaces: ImportedPlace[];
  /** Not saved yet, and without a name. */
  unnamedPlaces: ImportedPlace[];
  savedMatches: SavedMatch[];
  skippedRows: SkippedRow[];
}

export interface ImportResult {
  ideaCount: number;
  visitedCount: number;
}

/** Compares the places in `document` with the diary, and writes nothing. */
export async function previewImport(
  { database }: ServiceContext,
  document: PickedDocument,
): Promise<ImportPreview> {
  const { places, skippedRows } = parsePlaceFile(await readDocumentText(document));
  if (places.length + skippedRows.length === 0) {
    throw new PlaceFileError(strings.placeImport.errors.noPlaces);
  }

  const matches = matchSavedPlaces(places, await readSavedPlaces(database));
  const unsavedPlaces = places.filter((_place, index) => !matches[index]);
  return {
    fileName: document.name,
    newPlaces: unsavedPlaces.filter((place) => place.name !== ''),
    unnamedPlaces: unsavedPlaces.filter((place) => place.name === ''),
    savedMatches: places.flatMap((place, index) => {
      const match = matches[index];
      return match ? [{ place, savedName: match.name }] : [];
    }),
    skippedRows,
  };
}

/** Adds `places` in one transaction, except those that have been saved since their preview. */
export function importPlaces(
  { database, createId, getNow }: ServiceContext,
  places: ImportedPlace[],
): Promise<ImportResult> {
  return database.runTransaction(async (transaction) => {
    const matches = matchSavedPlaces(places, await readSavedPlaces(transaction), EXACT_RULES);
    const now = getNow().toISOString();
    const records = places
      .filter((_place, index) => !matches[index])
      .map((place) =>
        placeSchema.parse({ ...place, id: createId(), createdAt: now, updatedAt: now }),
      );
    await writeRecords(transaction, { places: records });

    const ideaCount = records.filter(({ status }) => status === 'idea').length;
    return { ideaCount, visitedCount: records.length - ideaCount };
  });
}
