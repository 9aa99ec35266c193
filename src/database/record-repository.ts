import type { SqlExecutor, SqlValue } from '@/adapters/sql-connection';
import type { DiaryRecords, Item, Photo, Place, Visit } from '@/types/records';
import { createSearchKey } from '@/utils/text';

import { refreshSummaries } from './summary-repository';

/** SQLite allows 32,766 variables per statement; 500 rows of the widest table use 9,000. */
const ROWS_PER_STATEMENT = 500;

/** The columns to select for a row that is exactly one record. */
export const RECORD_COLUMNS = {
  places:
    'id, name, cuisine, area, address, website, phone, lat, lng, externalId, mapUrl, notes, status, createdAt, updatedAt',
  visits:
    'id, placeId, visitedAt, utcOffsetMinutes, ratingFood, ratingService, ratingAtmosphere, ratingValue, billMinor, tipMinor, currency, partySize, notes, createdAt, updatedAt',
  items: 'id, visitId, placeId, name, nameKey, kind, priceMinor, rating, flag, notes, sortIndex',
  photos: 'id, ownerType, ownerId, fileName, width, height, takenAt, sha256, sortIndex',
} as const;

type Row = Record<string, SqlValue>;

/**
 * Inserts or updates schema-validated `records` by id, and refreshes the summaries of their places.
 * The item that owns a photo must be in the same `records`.
 */
export async function writeRecords(
  transaction: SqlExecutor,
  { places = [], visits = [], items = [], photos = [] }: Partial<DiaryRecords>,
): Promise<void> {
  const visitIdsByItemId = new Map(items.map((item) => [item.id, item.visitId]));
  await upsertRows(transaction, 'places', places, createPlaceRow);
  await upsertRows(transaction, 'visits', visits, createVisitRow);
  await upsertRows(transaction, 'items', items, createItemRow);
  await upsertRows(transaction, 'photos', photos, (photo) =>
    createPhotoRow(photo, visitIdsByItemId),
  );

  const placeIds = new Set([
    ...places.map((place) => place.id),
    ...visits.map((visit) => visit.placeId),
    ...items.map((item) => item.placeId),
  ]);
  await refreshSummaries(transaction, [...placeIds]);
}

function createPlaceRow(place: Place): Row {
  return {
    ...place,
    searchName: createSearchKey(place.name),
    searchCuisine: place.cuisine && createSearchKey(place.cuisine),
    searchDetails: createSearchKey(
      [place.cuisine, place.area, place.address, place.notes].join(' '),
    ),
  };
}

function createVisitRow(visit: Visit): Row {
  return { ...visit, searchNotes: visit.notes && createSearchKey(visit.notes) };
}

function createItemRow(item: Item): Row {
  return {
    ...item,
    searchName: createSearchKey(item.name),
    searchNotes: item.notes && createSearchKey(item.notes),
  };
}

function createPhotoRow(
  { ownerType, ownerId, ...photo }: Photo,
  visitIdsByItemId: Map<string, string>,
): Row {
  return ownerType === 'visit'
    ? { ...photo, visitId: ownerId, itemId: null }
    : { ...photo, visitId: visitIdsByItemId.get(ownerId) ?? null, itemId: ownerId };
}

/** Uses ON CONFLICT because INSERT OR REPLACE would cascade-delete the children of a row. */
async function upsertRows<Value>(
  transaction: SqlExecutor,
  table: keyof DiaryRecords,
  values: Value[],
  createRow: (value: Value) => Row,
): Promise<void> {
  for (let start = 0; start < values.length; start += ROWS_PER_STATEMENT) {
    const rows = values.slice(start, start + ROWS_PER_STATEMENT).map(createRow);
    const columns = Object.keys(rows[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join()})`;
    const assignments = columns
      .filter((column) => column !== 'id')
      .map((column) => `${column} = excluded.${column}`);
    await transaction.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => placeholders).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
