import type { SqlExecutor } from '@/adapters/sql-connection';

import type { RankedDish } from './dish-ranking-repository';
import { selectOverallRating } from '@/database/overall-rating';

export interface YearFigures {
  visitCount: number;
  placeCount: number;
  /** The places whose first ever visit is in the year. */
  newPlaceCount: number;
  /** The mean of the visits' percentages, which needs no currency. A blank tip is left out. */
  averageTipPercent: number | null;
}

export interface MonthCurrencyTotal {
  /** 0 is January. */
  monthIndex: number;
  currency: string;
  visitCount: number;
  /** The visits that have a bill or a tip. */
  billCount: number;
  totalMinor: number;
}

export interface RankedPlace {
  id: string;
  name: string;
  cuisine: string | null;
  coverFileName: string | null;
  visitCount: number;
  rating: number | null;
}

export interface RankedCuisine {
  name: string;
  visitCount: number;
}

const RANKING_LENGTH = 5;
/** Also bounds the number of photos in the PDF. */
const BEST_DISH_COUNT = 6;
const MIN_BEST_DISH_RATING = 4;

const PLACE_ORDERS = {
  mostVisited: 'ranking.visitCount DESC, rating DESC',
  bestRated: 'rating DESC, ranking.visitCount DESC',
};

export async function readYearFigures(executor: SqlExecutor, year: number): Promise<YearFigures> {
  const [figures] = await queryYear<YearFigures>(
    executor,
    year,
    `SELECT count(*) AS visitCount, count(DISTINCT placeId) AS placeCount,
       avg(100.0 * tipMinor / nullif(billMinor, 0)) AS averageTipPercent,
       count(DISTINCT placeId) FILTER (WHERE NOT EXISTS (
         SELECT 1 FROM visits
         WHERE placeId = year_visits.placeId AND localTime < substr(year_visits.localTime, 1, 4)
       )) AS newPlaceCount
     FROM year_visits`,
  );
  if (!figures) throw new Error(`The aggregate of year ${year} returned no row`);
  return figures;
}

export function readMonthCurrencyTotals(
  executor: SqlExecutor,
  year: number,
): Promise<MonthCurrencyTotal[]> {
  return queryYear(
    executor,
    year,
    `SELECT substr(localTime, 6, 2) - 1 AS monthIndex, currency, count(*) AS visitCount,
       count(coalesce(billMinor, tipMinor)) AS billCount,
       total(billMinor) + total(tipMinor) AS totalMinor
     FROM year_visits GROUP BY currency, monthIndex ORDER BY currency`,
  );
}

/** Counts and ratings come from the visits of `year` alone. */
export function readRankedPlaces(
  executor: SqlExecutor,
  year: number,
  order: keyof typeof PLACE_ORDERS,
): Promise<RankedPlace[]> {
  return queryYear(
    executor,
    year,
    `SELECT id, name, cuisine, coverFileName, ranking.visitCount, rating
     FROM (
       SELECT placeId, count(*) AS visitCount,
         ${selectOverallRating((category) => `avg(${category})`)} AS rating
       FROM year_visits GROUP BY placeId
     ) AS ranking CROSS JOIN places ON places.id = placeId
     ORDER BY ${PLACE_ORDERS[order]}, searchName, id LIMIT ${RANKING_LENGTH}`,
  );
}

/** Cuisines that differ only in case or accents count as one. */
export function readRankedCuisines(executor: SqlExecutor, year: number): Promise<RankedCuisine[]> {
  return queryYear(
    executor,
    year,
    `SELECT min(cuisine) AS name, count(*) AS visitCount
     FROM year_visits CROSS JOIN places ON places.id = placeId WHERE cuisine IS NOT NULL
     GROUP BY searchCuisine ORDER BY count(*) DESC, searchCuisine LIMIT ${RANKING_LENGTH}`,
  );
}

/** Ranks by the ratings given in `year`, and leaves out a dish that is now flagged Avoid. */
export function readBestDishes(executor: SqlExecutor, year: number): Promise<RankedDish[]> {
  return queryYear(
    executor,
    year,
    `SELECT placeId, nameKey, name, kind, flag, photoFileName, ranking.orderCount,
       ranking.averageRating, (SELECT name FROM places WHERE id = placeId) AS placeName
     FROM (
       SELECT items.placeId, nameKey, count(*) AS orderCount, avg(rating) AS averageRating
       FROM year_visits CROSS JOIN items ON items.visitId = year_visits.id
       GROUP BY items.placeId, nameKey HAVING avg(rating) >= ${MIN_BEST_DISH_RATING}
     ) AS ranking CROSS JOIN dishes USING (placeId, nameKey)
     WHERE flag <> 'avoid'
     ORDER BY ranking.averageRating DESC, photoFileName IS NULL, ranking.orderCount DESC,
       searchName, placeId
     LIMIT ${BEST_DISH_COUNT}`,
  );
}

/** Runs `sql` with `year_visits` bound to the visits whose wall-clock time is in `year`. */
function queryYear<Row>(executor: SqlExecutor, year: number, sql: string): Promise<Row[]> {
  return executor.query<Row>(
    `WITH year_visits AS (SELECT * FROM visits WHERE localTime >= ? AND localTime < ?) ${sql}`,
    [year, year + 1].map((bound) => String(bound).padStart(4, '0')),
  );
}
