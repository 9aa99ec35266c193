import type { SqlExecutor } from '@/adapters/sql-connection';
import { RATING_CATEGORIES } from '@/types/records';

import type { ExportedItem, ExportedVisit } from '../utils/visit-csv-format';

/** Small enough that reading and formatting one batch fits in a frame. */
const BATCH_SIZE = 100;

/** Returns the next visits after `previousVisit` in local time order; none after the last. */
export async function readVisitBatch(
  executor: SqlExecutor,
  previousVisit?: ExportedVisit,
): Promise<ExportedVisit[]> {
  const rows = await executor.query<Omit<ExportedVisit, 'items'> & { itemsJson: string }>(
    `SELECT visits.id, localTime, places.name AS placeName, cuisine, area, address,
       ${RATING_CATEGORIES.map((category) => `visits.${category}`).join()},
       currency, billMinor, tipMinor, partySize, visits.notes,
       (SELECT json_group_array(json_object('name', name, 'priceMinor', priceMinor,
          'rating', rating, 'flag', flag, 'notes', notes) ORDER BY sortIndex)
        FROM items WHERE visitId = visits.id) AS itemsJson
     FROM visits CROSS JOIN places ON places.id = visits.placeId
     WHERE (localTime, visits.id) > (?, ?) ORDER BY localTime, visits.id LIMIT ${BATCH_SIZE}`,
    [previousVisit?.localTime ?? '', previousVisit?.id ?? ''],
  );
  return rows.map((row) => ({ ...row, items: JSON.parse(row.itemsJson) as ExportedItem[] }));
}
