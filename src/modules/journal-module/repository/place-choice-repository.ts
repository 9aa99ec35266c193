import type { SqlExecutor } from '@/adapters/sql-connection';
import { queryPage } from '@/database/paging';
import { createAllTermsSql } from '@/database/search-terms';
import type { PlaceStatus } from '@/types/records';
import type { LocalTime } from '@/utils/dates';
import { createSearchKey, splitSearchTerms } from '@/utils/text';

export interface PlaceChoice {
  id: string;
  name: string;
  searchName: string;
  cuisine: string | null;
  area: string | null;
  status: PlaceStatus;
  lastVisitLocalTime: LocalTime | null;
  coverFileName: string | null;
}

/** Returns the places whose name has every word of `searchText`: an exact name, then the most recent. */
export function readPlaceChoicePage(
  executor: SqlExecutor,
  searchText: string,
  offset: number,
): Promise<PlaceChoice[]> {
  const terms = splitSearchTerms(searchText);
  return queryPage<PlaceChoice>(
    executor,
    `SELECT id, name, searchName, cuisine, coalesce(area, address) AS area, lastVisitLocalTime,
       coverFileName, status
     FROM places WHERE ${createAllTermsSql('searchName', terms)}
     ORDER BY searchName = ? DESC, lastVisitAt DESC, createdAt DESC, searchName, id`,
    [...terms, createSearchKey(searchText)],
    offset,
  );
}
