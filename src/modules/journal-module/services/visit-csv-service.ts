import { strings } from '@/constants/translations/en';
import type { Runtime, ServiceContext } from '@/context/runtime';
import { getLocalDate, toLocalTime } from '@/utils/dates';

import { readVisitBatch } from '../repository/visit-csv-repository';
import { formatCsvHeader, formatCsvVisits, selectCsvDialect } from '../utils/visit-csv-format';
import { shareBytes } from './file-share-service';

/** Returns every visit, oldest first, as CSV for a spreadsheet in `locale`; null without visits. */
export function createVisitCsv(
  { database }: ServiceContext,
  locale: string,
): Promise<string | null> {
  const dialect = selectCsvDialect(locale);
  return database.runTransaction(async (transaction) => {
    const chunks: string[] = [];
    let visits = await readVisitBatch(transaction);
    while (visits.length > 0) {
      chunks.push(formatCsvVisits(visits, dialect));
      visits = await readVisitBatch(transaction, visits.at(-1));
    }
    return chunks.length > 0 ? [formatCsvHeader(dialect), ...chunks].join('') : null;
  });
}

/** Opens the share sheet with the CSV file. Resolves to false if the diary has no visits. */
export async function shareVisitCsv(runtime: Runtime): Promise<boolean> {
  const csv = await createVisitCsv(runtime, runtime.locale.languageTag);
  if (csv === null) return false;
  const fileName = strings.visitExport.formatFileName(getLocalDate(toLocalTime(runtime.getNow())));
  await shareBytes(runtime, new TextEncoder().encode(csv), fileName, 'text/csv');
  return true;
}
