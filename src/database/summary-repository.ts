import type { SqlExecutor } from '@/adapters/sql-connection';
import { RATING_CATEGORIES } from '@/types/records';

import { selectOverallRating } from './overall-rating';

/** "Most recent" is the latest `visitedAt`, never the last edit. */
export const LATEST_VISIT_FIRST = 'visits.visitedAt DESC, visits.createdAt DESC, visits.id DESC';
export const LATEST_ITEM_FIRST = `${LATEST_VISIT_FIRST}, items.sortIndex DESC, items.id DESC`;

/** A visit's own photos come before those of its items. */
export const VISIT_PHOTO_ORDER = 'photos.itemId IS NOT NULL, photos.sortIndex, photos.id';

/** The item names of a row of `visits`, in order and joined by commas. */
export const VISIT_ITEM_NAMES =
  "(SELECT group_concat(name, ', ' ORDER BY sortIndex) FROM items WHERE visitId = visits.id)";

const PLACE_IDS = '(SELECT value FROM json_each(?))';

const UPDATE_PLACE_AGGREGATES = `
  UPDATE places SET
    (visitCount, ${RATING_CATEGORIES.join()}) = (
      SELECT count(*), ${RATING_CATEGORIES.map((category) => `avg(visits.${category})`).join()}
      FROM visits WHERE placeId = places.id
    ),
    (lastVisitAt, lastVisitLocalTime) = (
      SELECT visitedAt, localTime FROM visits WHERE placeId = places.id
      ORDER BY ${LATEST_VISIT_FIRST} LIMIT 1
    ),
    coverFileName = (
      SELECT fileName FROM visits JOIN photos ON photos.visitId = visits.id
      WHERE placeId = places.id ORDER BY ${LATEST_VISIT_FIRST}, ${VISIT_PHOTO_ORDER} LIMIT 1
    )
  WHERE id IN ${PLACE_IDS}`;

const UPDATE_OVERALL_RATING = `
  UPDATE places SET overallRating = ${selectOverallRating((category) => category)}
  WHERE id IN ${PLACE_IDS}`;

const INSERT_DISHES = `
  INSERT INTO dishes (placeId, nameKey, name, searchName, kind, flag, orderCount, averageRating)
  SELECT placeId, nameKey, name, searchName, kind, flag, count(*), avg(rating)
  FROM items WHERE placeId IN ${PLACE_IDS} GROUP BY placeId, nameKey`;

/** Selects `columns` from the most recent entry of a dish that satisfies `condition`. */
function selectLatestEntry(columns: string, condition = 'TRUE'): string {
  return `(
    SELECT ${columns} FROM items
    CROSS JOIN visits ON visits.id = items.visitId
    LEFT JOIN photos ON photos.itemId = items.id
    WHERE items.placeId = dishes.placeId AND items.nameKey = dishes.nameKey AND ${condition}
    ORDER BY ${LATEST_ITEM_FIRST} LIMIT 1
  )`;
}

const UPDATE_LATEST_DISH_VALUES = `
  UPDATE dishes SET
    (name, searchName, kind, flag) = ${selectLatestEntry('name, searchName, kind, flag')},
    latestRating = ${selectLatestEntry('rating', 'rating IS NOT NULL')},
    (lastPriceMinor, lastPriceCurrency) = ${selectLatestEntry('priceMinor, currency', 'priceMinor IS NOT NULL')},
    photoFileName = ${selectLatestEntry('fileName', 'fileName IS NOT NULL')}
  WHERE placeId IN ${PLACE_IDS}`;

const UPSERT_SEARCH_CONTENT = `
  INSERT INTO place_search (placeId, content)
  SELECT id, concat_ws(' ', searchName, searchDetails,
    (SELECT group_concat(dishes.searchName, ' ') FROM dishes WHERE placeId = places.id),
    (SELECT group_concat(searchNotes, ' ') FROM visits WHERE placeId = places.id AND searchNotes IS NOT NULL),
    (SELECT group_concat(searchNotes, ' ') FROM items WHERE placeId = places.id AND searchNotes IS NOT NULL)
  )
  FROM places WHERE id IN ${PLACE_IDS}
  ON CONFLICT DO UPDATE SET content = excluded.content`;

const REFRESH_STATEMENTS = [
  UPDATE_PLACE_AGGREGATES,
  UPDATE_OVERALL_RATING,
  `DELETE FROM dishes WHERE placeId IN ${PLACE_IDS}`,
  INSERT_DISHES,
  UPDATE_LATEST_DISH_VALUES,
  UPSERT_SEARCH_CONTENT,
];

/** Rebuilds the averages, Menu Memory rows and search text of `placeIds` from their records. */
export async function refreshSummaries(
  transaction: SqlExecutor,
  placeIds: string[],
): Promise<void> {
  const parameters = [JSON.stringify(placeIds)];
  for (const statement of REFRESH_STATEMENTS) await transaction.run(statement, parameters);
}
