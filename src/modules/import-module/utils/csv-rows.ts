import { parse, type ParseResult } from 'papaparse';

import { strings } from '@/constants/translations/en';

import { checkRowCount, MAX_ROW_COUNT, PlaceFileError } from './place-file-error';
import { identifyColumn, type SourceRow } from './source-row';

/** Tab is first, so that the names in a file of one column can hold commas. */
const DELIMITERS = ['\t', ',', ';', '|'];
const MAX_HEADER_LINE_COUNT = 50;
const MAX_HEADER_LENGTH = 2000;
/** The rank of "Title". Name headers after it, such as "Restaurant", also occur as values. */
const LAST_CERTAIN_NAME_RANK = 1;

interface HeaderLocation {
  lineIndex: number;
  delimiter: string;
}

/** Returns the rows below the header, without empty rows and repeats of the header. */
export function readCsvRows(text: string): SourceRow[] {
  const lines = text.split(/\r\n|\r|\n/);
  const { lineIndex, delimiter } = findHeader(lines);
  // A spreadsheet can write up to a million empty rows after the last one in use.
  const tableLines = lines.slice(lineIndex, lines.findLastIndex(hasContent) + 1);
  const { data, errors } = parseCsv(tableLines.join('\n'), delimiter);
  checkRowCount(data.length - 1);
  const [quoteError] = errors;
  if (quoteError) {
    const rowNumber = lineIndex + (quoteError.row ?? 0) + 1;
    throw new PlaceFileError(strings.placeImport.errors.formatUnpairedQuote(rowNumber));
  }

  const [headers = []] = data;
  const columns = headers.map(identifyColumn);
  const rows: SourceRow[] = [];
  data.forEach((values, index) => {
    const isEmpty = values.every((value) => value.trim() === '');
    if (isEmpty || headers.every((header, columnIndex) => header === values[columnIndex])) return;
    rows.push({
      rowNumber: lineIndex + index + 1,
      cells: columns
        .slice(0, values.length)
        .map((column, columnIndex) => ({ column, value: values[columnIndex] ?? '' })),
      hasExtraCells: values.slice(columns.length).some((value) => value.trim() !== ''),
    });
  });
  return rows;
}

function hasContent(line: string): boolean {
  return /[^\s,;|]/.test(line);
}

/** Tries each delimiter on each line, since papaparse's own guess is misled by title rows. */
function findHeader(lines: string[]): HeaderLocation {
  const firstIndex = lines.findIndex(hasContent);
  if (firstIndex === -1) throw new PlaceFileError(strings.placeImport.errors.noPlaces);

  let best: (HeaderLocation & { score: number }) | undefined;
  lines.slice(firstIndex, firstIndex + MAX_HEADER_LINE_COUNT).forEach((line, offset) => {
    for (const delimiter of DELIMITERS) {
      const score = scoreHeader(
        parseCsv(line.slice(0, MAX_HEADER_LENGTH), delimiter).data[0] ?? [],
      );
      // Below the first line, a lone "Restaurant" is more likely a value than a header.
      const scoreToBeat = best?.score ?? (offset === 0 ? 0 : 1);
      if (score > scoreToBeat) best = { lineIndex: firstIndex + offset, delimiter, score };
    }
  });
  if (!best) throw new PlaceFileError(strings.placeImport.errors.noNameColumn);
  return best;
}

/** Gives one point each for a name column, for a certain one, and for any other known column. */
function scoreHeader(headers: string[]): number {
  const columns = headers.map(identifyColumn);
  const nameColumns = columns.filter(({ field }) => field === 'name');
  if (nameColumns.length === 0) return 0;
  const isNameCertain = nameColumns.some(({ rank }) => rank <= LAST_CERTAIN_NAME_RANK);
  const hasOtherField = columns.some(({ field }) => field && field !== 'name');
  return 1 + Number(isNameCertain) + Number(hasOtherField);
}

function parseCsv(text: string, delimiter: string): ParseResult<string[]> {
  // People type a space after a delimiter, and papaparse then takes an opening quote as text.
  const spaceBeforeQuote = new RegExp(`[${delimiter}] +"(?!")`, 'g');
  return parse<string[]>(text.replace(spaceBeforeQuote, `${delimiter}"`), {
    delimiter,
    newline: '\n',
    // Stops after the header and the first row past the limit.
    preview: MAX_ROW_COUNT + 2,
  });
}
