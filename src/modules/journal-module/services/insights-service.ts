import type { ServiceContext } from '@/context/runtime';

import type { RankedDish } from '../repository/dish-ranking-repository';
import {
  readBestDishes,
  readMonthCurrencyTotals,
  readRankedCuisines,
  readRankedPlaces,
  readYearFigures,
  type MonthCurrencyTotal,
  type RankedCuisine,
  type RankedPlace,
  type YearFigures,
} from '../repository/insights-repository';

export interface CurrencySpending {
  currency: string;
  billCount: number;
  /** Bills plus tips. */
  totalMinor: number;
  monthlyTotalsMinor: number[];
}

export interface YearInsights extends YearFigures {
  year: number;
  monthlyVisitCounts: number[];
  /** The currency with the most bills comes first: amounts in two currencies cannot be compared. */
  spending: CurrencySpending[];
  topPlaces: RankedPlace[];
  topCuisines: RankedCuisine[];
  bestDishes: RankedDish[];
}

const MONTH_COUNT = 12;

export async function readYearInsights(
  { database }: Pick<ServiceContext, 'database'>,
  year: number,
): Promise<YearInsights> {
  const totals = await readMonthCurrencyTotals(database, year);
  const currencies = new Set(totals.filter((row) => row.billCount > 0).map((row) => row.currency));
  return {
    year,
    ...(await readYearFigures(database, year)),
    monthlyVisitCounts: sumByMonth(totals, 'visitCount'),
    spending: [...currencies]
      .map((currency) => summarizeSpending(totals, currency))
      .sort((first, second) => second.billCount - first.billCount),
    topPlaces: await readRankedPlaces(database, year, 'mostVisited'),
    topCuisines: await readRankedCuisines(database, year),
    bestDishes: await readBestDishes(database, year),
  };
}

function summarizeSpending(totals: MonthCurrencyTotal[], currency: string): CurrencySpending {
  const rows = totals.filter((row) => row.currency === currency);
  return {
    currency,
    billCount: sumColumn(rows, 'billCount'),
    totalMinor: sumColumn(rows, 'totalMinor'),
    monthlyTotalsMinor: sumByMonth(rows, 'totalMinor'),
  };
}

type SummedColumn = 'visitCount' | 'billCount' | 'totalMinor';

function sumByMonth(rows: MonthCurrencyTotal[], column: SummedColumn): number[] {
  return Array.from({ length: MONTH_COUNT }, (_, monthIndex) =>
    sumColumn(
      rows.filter((row) => row.monthIndex === monthIndex),
      column,
    ),
  );
}

function sumColumn(rows: MonthCurrencyTotal[], column: SummedColumn): number {
  return rows.reduce((sum, row) => sum + row[column], 0);
}
