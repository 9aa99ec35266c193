import type { SqlExecutor } from '@/adapters/sql-connection';
import { selectOverallRating } from '@/database/overall-rating';
import { queryPage } from '@/database/paging';
import {
  LATEST_VISIT_FIRST,
  VISIT_ITEM_NAMES,
  VISIT_PHOTO_ORDER,
} from '@/database/summary-repository';
import type { Visit } from '@/types/records';
import type { LocalTime } from '@/utils/dates';

export interface VisitListEntry extends Pick<
  Visit,
  'id' | 'billMinor' | 'tipMinor' | 'currency' | 'partySize'
> {
  localTime: LocalTime;
  rating: number | null;
  /** The item names, joined by commas. */
  itemNames: string | null;
  coverFileName: string | null;
}

export interface VisitNote {
  id: string;
  localTime: LocalTime;
  notes: string;
}

export function readVisitPage(
  executor: SqlExecutor,
  placeId: string,
  offset: number,
): Promise<VisitListEntry[]> {
  return queryPage(
    executor,
    `SELECT id, localTime, ${selectOverallRating((category) => category)} AS rating,
       billMinor, tipMinor, currency, partySize,
       ${VISIT_ITEM_NAMES} AS itemNames,
       (SELECT fileName FROM photos WHERE visitId = visits.id ORDER BY ${VISIT_PHOTO_ORDER} LIMIT 1) AS coverFileName
     FROM visits WHERE placeId = ? ORDER BY ${LATEST_VISIT_FIRST}`,
    [placeId],
    offset,
  );
}

export function readVisitNotePage(
  executor: SqlExecutor,
  placeId: string,
  offset: number,
): Promise<VisitNote[]> {
  return queryPage(
    executor,
    `SELECT id, localTime, notes FROM visits WHERE placeId = ? AND notes IS NOT NULL
     ORDER BY ${LATEST_VISIT_FIRST}`,
    [placeId],
    offset,
  );
}
