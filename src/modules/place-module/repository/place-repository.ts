import type { SqlExecutor } from '@/adapters/sql-connection';
import { RECORD_COLUMNS } from '@/database/record-repository';
import { RATING_CATEGORIES, type Place, type RatingCategory } from '@/types/records';
import { createSearchKey } from '@/utils/text';

/** A place with the averages of its visits. */
export interface PlaceSummary extends Place, Record<RatingCategory, number | null> {
  overallRating: number | null;
  visitCount: number;
  coverFileName: string | null;
}

export async function readPlaceSummary(
  executor: SqlExecutor,
  placeId: string,
): Promise<PlaceSummary | null> {
  const [place] = await executor.query<PlaceSummary>(
    `SELECT ${RECORD_COLUMNS.places}, ${RATING_CATEGORIES.join()}, overallRating, visitCount, coverFileName
     FROM places WHERE id = ?`,
    [placeId],
  );
  return place ?? null;
}

export async function findPlaceIdByExternalId(
  executor: SqlExecutor,
  externalId: string,
): Promise<string | null> {
  const [row] = await executor.query<{ id: string }>('SELECT id FROM places WHERE externalId = ?', [
    externalId,
  ]);
  return row?.id ?? null;
}

/** Ignores case and accents. */
export function findPlacesByName(executor: SqlExecutor, name: string): Promise<Place[]> {
  return executor.query<Place>(`SELECT ${RECORD_COLUMNS.places} FROM places WHERE searchName = ?`, [
    createSearchKey(name),
  ]);
}

/** Returns the files of the place's visits, items and drafts. */
export async function readPlaceFileNames(
  executor: SqlExecutor,
  placeId: string,
): Promise<string[]> {
  const rows = await executor.query<{ fileName: string }>(
    `SELECT fileName FROM visits JOIN photos ON photos.visitId = visits.id WHERE placeId = ?
     UNION SELECT value FROM drafts, json_each(photoFileNames) WHERE placeId = ?`,
    [placeId, placeId],
  );
  return rows.map((row) => row.fileName);
}

/** Foreign keys cascade to the visits, items, photos, drafts and summaries of the place. */
export function deletePlaceRow(executor: SqlExecutor, placeId: string): Promise<void> {
  return executor.run('DELETE FROM places WHERE id = ?', [placeId]);
}

export async function countPlacePhotos(executor: SqlExecutor, placeId: string): Promise<number> {
  const [row] = await executor.query<{ photoCount: number }>(
    'SELECT count(*) AS photoCount FROM visits JOIN photos ON photos.visitId = visits.id WHERE placeId = ?',
    [placeId],
  );
  return row?.photoCount ?? 0;
}
