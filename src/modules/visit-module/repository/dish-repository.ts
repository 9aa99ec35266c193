import type { SqlExecutor } from '@/adapters/sql-connection';
import { queryPage } from '@/database/paging';
import { RECORD_COLUMNS } from '@/database/record-repository';
import { createAllTermsSql } from '@/database/search-terms';
import { LATEST_ITEM_FIRST, LATEST_VISIT_FIRST } from '@/database/summary-repository';
import type { Item } from '@/types/records';
import type { LocalTime } from '@/utils/dates';
import { splitSearchTerms } from '@/utils/text';

import { FLAG_ORDER, type Dish } from '../utils/dish';

export interface MenuDish extends Dish {
  /** The 1-based position of the dish within its section, and the size of that section. */
  sectionPosition: number;
  sectionSize: number;
}

export interface DishEntry extends Pick<
  Item,
  'id' | 'visitId' | 'kind' | 'priceMinor' | 'rating' | 'flag' | 'notes'
> {
  localTime: LocalTime;
  currency: string;
  photoFileName: string | null;
}

const SECTION_ORDER = `CASE flag ${FLAG_ORDER.map((flag, index) => `WHEN '${flag}' THEN ${index}`).join(' ')} END`;
const DISH_ORDER = 'averageRating DESC, orderCount DESC, searchName, nameKey';

/** Returns all the dishes of a place: Order again first, then the best rated. */
export function readDishes(executor: SqlExecutor, placeId: string): Promise<Dish[]> {
  return executor.query(
    `SELECT * FROM dishes WHERE placeId = ? ORDER BY ${SECTION_ORDER}, ${DISH_ORDER}`,
    [placeId],
  );
}

export function readMenuPage(
  executor: SqlExecutor,
  placeId: string,
  searchText: string,
  offset: number,
): Promise<MenuDish[]> {
  const terms = splitSearchTerms(searchText);
  return queryPage(
    executor,
    `SELECT *, row_number() OVER (PARTITION BY flag ORDER BY ${DISH_ORDER}) AS sectionPosition,
       count(*) OVER (PARTITION BY flag) AS sectionSize
     FROM dishes WHERE placeId = ? AND ${createAllTermsSql('searchName', terms)}
     ORDER BY ${SECTION_ORDER}, sectionPosition`,
    [placeId, ...terms],
    offset,
  );
}

export async function countDishes(executor: SqlExecutor, placeId: string): Promise<number> {
  const [row] = await executor.query<{ dishCount: number }>(
    'SELECT count(*) AS dishCount FROM dishes WHERE placeId = ?',
    [placeId],
  );
  return row?.dishCount ?? 0;
}

export async function readDish(
  executor: SqlExecutor,
  placeId: string,
  nameKey: string,
): Promise<(Dish & { placeName: string }) | null> {
  const [dish] = await executor.query<Dish & { placeName: string }>(
    `SELECT dishes.*, places.name AS placeName FROM dishes JOIN places ON places.id = placeId
     WHERE placeId = ? AND nameKey = ?`,
    [placeId, nameKey],
  );
  return dish ?? null;
}

export function readDishEntryPage(
  executor: SqlExecutor,
  placeId: string,
  nameKey: string,
  offset: number,
): Promise<DishEntry[]> {
  return queryPage(
    executor,
    `SELECT items.id, visitId, kind, priceMinor, rating, flag, items.notes, localTime, currency,
       (SELECT fileName FROM photos WHERE itemId = items.id) AS photoFileName
     FROM items CROSS JOIN visits ON visits.id = visitId
     WHERE items.placeId = ? AND nameKey = ? ORDER BY ${LATEST_ITEM_FIRST}`,
    [placeId, nameKey],
    offset,
  );
}

export function readDishItems(
  executor: SqlExecutor,
  placeId: string,
  nameKey: string,
): Promise<Item[]> {
  return executor.query(
    `SELECT ${RECORD_COLUMNS.items} FROM items WHERE placeId = ? AND nameKey = ?`,
    [placeId, nameKey],
  );
}

/** Returns the items of the last visit, less those flagged Avoid, for "Same as last time". */
export async function readRepeatNameKeys(
  executor: SqlExecutor,
  placeId: string,
): Promise<string[]> {
  const rows = await executor.query<{ nameKey: string }>(
    `SELECT nameKey FROM items JOIN dishes USING (placeId, nameKey)
     WHERE visitId = (SELECT id FROM visits WHERE placeId = ? ORDER BY ${LATEST_VISIT_FIRST} LIMIT 1)
       AND items.flag != 'avoid' AND dishes.flag != 'avoid'
     ORDER BY sortIndex, items.id`,
    [placeId],
  );
  return rows.map((row) => row.nameKey);
}
