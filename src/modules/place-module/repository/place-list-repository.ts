import type { SqlExecutor } from '@/adapters/sql-connection';
import { queryPage } from '@/database/paging';
import { createAllTermsSql, createTermCountSql } from '@/database/search-terms';
import type { Place } from '@/types/records';
import type { LocalTime } from '@/utils/dates';
import { createSearchKey, splitSearchTerms } from '@/utils/text';

import type { PlaceFilter, PlaceSort } from '../utils/place-filter';

export interface PlaceListRow extends Pick<
  Place,
  'id' | 'name' | 'cuisine' | 'area' | 'address' | 'notes' | 'status' | 'createdAt'
> {
  searchName: string;
  overallRating: number | null;
  lastVisitLocalTime: LocalTime | null;
  coverFileName: string | null;
}

/** The texts below a place that hold the most search terms. */
interface MatchingTexts {
  placeId: string;
  dishName: string | null;
  visitNotes: string | null;
  itemNotes: string | null;
}

export interface PlaceCounts {
  visitedCount: number;
  ideaCount: number;
}

/** Each order has an index. NULL sorts lowest, so places without a rating or a visit come last. */
const SORT_ORDERS: Record<PlaceSort, string> = {
  lastVisit: 'lastVisitAt DESC, createdAt DESC, searchName, id',
  rating: 'overallRating DESC, searchName, id',
  name: 'searchName, id',
};

/** In a search, places that match by name come before those that match otherwise. */
export function readPlacePage(
  executor: SqlExecutor,
  { searchText, status, cuisine, sort }: PlaceFilter,
  offset: number,
): Promise<PlaceListRow[]> {
  const terms = splitSearchTerms(searchText);
  const isSearch = terms.length > 0;
  const searchCondition = `id IN (SELECT placeId FROM place_search WHERE ${createAllTermsSql('content', terms)})`;
  const searchCuisine = cuisine && createSearchKey(cuisine);

  return queryPage(
    executor,
    `SELECT id, name, searchName, cuisine, area, address, notes, status, createdAt, overallRating,
       lastVisitLocalTime, coverFileName
     FROM places
     WHERE ? IN (status, 'all') AND (? IS NULL OR searchCuisine = ?) ${isSearch ? `AND ${searchCondition}` : ''}
     ORDER BY ${isSearch ? `${createAllTermsSql('searchName', terms)} DESC,` : ''} ${SORT_ORDERS[sort]}`,
    [status, searchCuisine, searchCuisine, ...terms, ...terms],
    offset,
  );
}

export function readMatchingTexts(
  executor: SqlExecutor,
  placeIds: string[],
  terms: string[],
): Promise<MatchingTexts[]> {
  const selectBestText = (
    table: string,
    column: string,
    searchColumn: string,
    tieBreaker: string,
  ): string => `(
    SELECT ${column} FROM (
      SELECT *, ${createTermCountSql(searchColumn, terms)} AS termCount FROM ${table}
      WHERE placeId = page.value AND ${searchColumn} IS NOT NULL
    ) WHERE termCount > 0 ORDER BY termCount DESC, ${tieBreaker} LIMIT 1
  )`;
  return executor.query(
    `SELECT page.value AS placeId,
       ${selectBestText('dishes', 'name', 'searchName', 'orderCount DESC')} AS dishName,
       ${selectBestText('visits', 'notes', 'searchNotes', 'visitedAt DESC')} AS visitNotes,
       ${selectBestText('items', 'notes', 'searchNotes', 'searchNotes')} AS itemNotes
     FROM json_each(?) AS page`,
    [...terms, ...terms, ...terms, JSON.stringify(placeIds)],
  );
}

export async function countPlaces(executor: SqlExecutor): Promise<PlaceCounts> {
  const [counts] = await executor.query<PlaceCounts>(
    `SELECT (SELECT count(*) FROM places WHERE status = 'visited') AS visitedCount,
       (SELECT count(*) FROM places WHERE status = 'idea') AS ideaCount`,
  );
  return counts ?? { visitedCount: 0, ideaCount: 0 };
}

/** Returns one spelling of each cuisine in use, the most used first. */
export async function listCuisines(
  executor: SqlExecutor,
  status: PlaceFilter['status'],
): Promise<string[]> {
  const rows = await executor.query<{ cuisine: string }>(
    `SELECT min(cuisine) AS cuisine FROM places WHERE cuisine IS NOT NULL AND ? IN (status, 'all')
     GROUP BY searchCuisine ORDER BY count(*) DESC, searchCuisine`,
    [status],
  );
  return rows.map((row) => row.cuisine);
}
