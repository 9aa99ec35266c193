import { unparse } from 'papaparse';

import { strings } from '@/constants/translations/en';
import { RATING_CATEGORIES, type Item, type Place, type Visit } from '@/types/records';
import { formatClockTime, getLocalDate, type LocalTime } from '@/utils/dates';
import { calculateTotalMinor, formatPlainAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export type ExportedItem = Pick<Item, 'name' | 'priceMinor' | 'rating' | 'flag' | 'notes'>;

export interface ExportedVisit
  extends
    Omit<Visit, 'placeId' | 'visitedAt' | 'utcOffsetMinutes' | 'createdAt' | 'updatedAt'>,
    Pick<Place, 'cuisine' | 'area' | 'address'> {
  localTime: LocalTime;
  placeName: string;
  items: ExportedItem[];
}

interface CsvDialect {
  delimiter: string;
  decimalMark: string;
}

type Cell = string | number | null;
type VisitColumn = [header: string, getCell: (visit: ExportedVisit, dialect: CsvDialect) => Cell];

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** papaparse's own pattern misses a cell of several lines. */
const FORMULA_START = /^\s*[=+\-@]/;

const { columns, formatItemRating } = strings.visitExport;

const VISIT_COLUMNS: VisitColumn[] = [
  [columns.date, (visit) => getLocalDate(visit.localTime)],
  [columns.time, (visit) => formatClockTime(visit.localTime, true)],
  [columns.place, (visit) => visit.placeName],
  [columns.cuisine, (visit) => visit.cuisine],
  [columns.area, (visit) => visit.area],
  [columns.address, (visit) => visit.address],
  ...RATING_CATEGORIES.map((category): VisitColumn => [
    strings.common.ratingCategories[category],
    (visit) => visit[category],
  ]),
  [columns.currency, (visit) => visit.currency],
  [columns.bill, (visit, dialect) => formatAmountCell(visit.billMinor, visit, dialect)],
  [columns.tip, (visit, dialect) => formatAmountCell(visit.tipMinor, visit, dialect)],
  [
    columns.total,
    (visit, dialect) =>
      formatAmountCell(calculateTotalMinor(visit.billMinor, visit.tipMinor), visit, dialect),
  ],
  [columns.partySize, (visit) => visit.partySize],
  [columns.items, formatItemsCell],
  [columns.notes, (visit) => visit.notes],
];

/** Where the decimal mark is a comma, spreadsheets expect semicolons and read 3.750 as 3750. */
export function selectCsvDialect(locale: string): CsvDialect {
  return new Intl.NumberFormat(locale).format(0.5).includes(',')
    ? { delimiter: ';', decimalMark: ',' }
    : { delimiter: ',', decimalMark: '.' };
}

export function formatCsvHeader(dialect: CsvDialect): string {
  return BYTE_ORDER_MARK + formatRows([VISIT_COLUMNS.map(([header]) => header)], dialect);
}

export function formatCsvVisits(visits: ExportedVisit[], dialect: CsvDialect): string {
  const rows = visits.map((visit) => VISIT_COLUMNS.map(([, getCell]) => getCell(visit, dialect)));
  return formatRows(rows, dialect);
}

function formatRows(rows: Cell[][], { delimiter }: CsvDialect): string {
  return `${unparse(rows, { delimiter, escapeFormulae: FORMULA_START })}\r\n`;
}

function formatAmountCell(
  amountMinor: number | null,
  { currency }: ExportedVisit,
  { decimalMark }: CsvDialect,
): string | null {
  if (amountMinor === null) return null;
  return formatPlainAmount(amountMinor, currency).replace('.', decimalMark);
}

function formatItemsCell(visit: ExportedVisit, dialect: CsvDialect): string {
  const lines = visit.items.map(({ name, priceMinor, rating, flag, notes }) =>
    joinDetails([
      name,
      formatAmountCell(priceMinor, visit, dialect),
      rating !== null && formatItemRating(rating),
      flag !== 'none' && strings.common.flags[flag],
      notes,
    ]),
  );
  return lines.join('\n');
}
