import type { SqlExecutor } from '@/adapters/sql-connection';
import { RECORD_COLUMNS } from '@/database/record-repository';
import { LATEST_VISIT_FIRST, VISIT_PHOTO_ORDER } from '@/database/summary-repository';
import type { Item, Photo, Visit } from '@/types/records';

import type { ItemContent } from '../utils/visit-content';

interface StoredVisit extends Visit {
  placeName: string;
  photos: Photo[];
  items: ItemContent[];
}

export async function readVisit(
  executor: SqlExecutor,
  visitId: string,
): Promise<StoredVisit | null> {
  const [visit] = await executor.query<Visit & { placeName: string }>(
    `SELECT ${RECORD_COLUMNS.visits}, (SELECT name FROM places WHERE id = placeId) AS placeName
     FROM visits WHERE id = ?`,
    [visitId],
  );
  if (!visit) return null;

  const items = await executor.query<Item>(
    `SELECT ${RECORD_COLUMNS.items} FROM items WHERE visitId = ? ORDER BY sortIndex, id`,
    [visitId],
  );
  const photos = await executor.query<Photo>(
    `SELECT ${RECORD_COLUMNS.photos} FROM photos WHERE visitId = ? ORDER BY ${VISIT_PHOTO_ORDER}`,
    [visitId],
  );
  return {
    ...visit,
    photos: photos.filter((photo) => photo.ownerType === 'visit'),
    items: items.map((item) => ({
      ...item,
      photo:
        photos.find((photo) => photo.ownerType === 'item' && photo.ownerId === item.id) ?? null,
    })),
  };
}

/** Returns the place's name and the currency of its last visit, or null for an unknown place. */
export async function readPlaceContext(
  executor: SqlExecutor,
  placeId: string,
): Promise<{ placeName: string; lastCurrency: string | null } | null> {
  const [row] = await executor.query<{ placeName: string; lastCurrency: string | null }>(
    `SELECT name AS placeName,
       (SELECT currency FROM visits WHERE placeId = places.id ORDER BY ${LATEST_VISIT_FIRST} LIMIT 1) AS lastCurrency
     FROM places WHERE id = ?`,
    [placeId],
  );
  return row ?? null;
}

export function markPlaceVisited(
  executor: SqlExecutor,
  placeId: string,
  updatedAt: string,
): Promise<void> {
  return executor.run(
    "UPDATE places SET status = 'visited', updatedAt = ? WHERE id = ? AND status = 'idea'",
    [updatedAt, placeId],
  );
}

/** Foreign keys cascade to the visit's items, photos and draft. */
export function deleteVisitRow(executor: SqlExecutor, visitId: string): Promise<void> {
  return executor.run('DELETE FROM visits WHERE id = ?', [visitId]);
}
