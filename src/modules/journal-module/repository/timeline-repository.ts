import type { SqlExecutor } from '@/adapters/sql-connection';
import { queryPage } from '@/database/paging';
import { VISIT_ITEM_NAMES, VISIT_PHOTO_ORDER } from '@/database/summary-repository';
import type { LocalTime } from '@/utils/dates';

import { selectOverallRating } from '@/database/overall-rating';

export interface TimelineVisit {
  id: string;
  localTime: LocalTime;
  placeName: string;
  cuisine: string | null;
  rating: number | null;
  billMinor: number | null;
  tipMinor: number | null;
  currency: string;
  notes: string | null;
  /** The names of the visit's items, joined by commas. */
  itemNames: string | null;
  photoFileNames: string[];
}

export interface JournalOverview {
  /** Keyed by "YYYY-MM". Only months with a visit are present. */
  visitCountsByMonth: Record<string, number>;
  visitCount: number;
  /** The years with a visit, latest first. */
  years: number[];
  hasDishes: boolean;
}

type TimelineRow = Omit<TimelineVisit, 'photoFileNames'> & { photoFileNamesJson: string };

const MAX_ANNIVERSARY_VISITS = 5;

const SELECT_VISITS = `
  SELECT visits.id, localTime, places.name AS placeName, cuisine, billMinor, tipMinor, currency,
    visits.notes, ${selectOverallRating((category) => `visits.${category}`)} AS rating,
    ${VISIT_ITEM_NAMES} AS itemNames,
    (SELECT json_group_array(fileName ORDER BY ${VISIT_PHOTO_ORDER}) FROM photos WHERE visitId = visits.id)
      AS photoFileNamesJson
  FROM visits CROSS JOIN places ON places.id = visits.placeId`;

/** Orders by wall-clock time, so that the visits of a month stay together across time zones. */
export async function readTimelinePage(
  executor: SqlExecutor,
  offset: number,
): Promise<TimelineVisit[]> {
  const sql = `${SELECT_VISITS} ORDER BY localTime DESC, visits.id DESC`;
  return (await queryPage<TimelineRow>(executor, sql, [], offset)).map(parseTimelineRow);
}

/** Returns the latest visits on the day and month of `date` ("YYYY-MM-DD") in earlier years. */
export async function readAnniversaryVisits(
  executor: SqlExecutor,
  date: string,
): Promise<TimelineVisit[]> {
  const rows = await executor.query<TimelineRow>(
    `${SELECT_VISITS} WHERE substr(localTime, 6, 5) = ? AND localTime < ?
     ORDER BY localTime DESC LIMIT ${MAX_ANNIVERSARY_VISITS}`,
    [date.slice(5), date],
  );
  return rows.map(parseTimelineRow);
}

export async function readJournalOverview(executor: SqlExecutor): Promise<JournalOverview> {
  const months = await executor.query<{ month: string; visitCount: number }>(
    `SELECT substr(localTime, 1, 7) AS month, count(*) AS visitCount
     FROM visits GROUP BY month ORDER BY month DESC`,
  );
  const dishes = await executor.query('SELECT 1 FROM dishes LIMIT 1');
  return {
    visitCountsByMonth: Object.fromEntries(months.map((row) => [row.month, row.visitCount])),
    visitCount: months.reduce((sum, row) => sum + row.visitCount, 0),
    years: [...new Set(months.map((row) => Number(row.month.slice(0, 4))))],
    hasDishes: dishes.length > 0,
  };
}

function parseTimelineRow({ photoFileNamesJson, ...visit }: TimelineRow): TimelineVisit {
  return { ...visit, photoFileNames: JSON.parse(photoFileNamesJson) as string[] };
}
