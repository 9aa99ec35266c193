import type { SqlExecutor } from '@/adapters/sql-connection';

import type { IdentifyingFields } from '../utils/place-identity';

/** Oldest first, so that places added by an import do not change which older place matches. */
export function readSavedPlaces(executor: SqlExecutor): Promise<IdentifyingFields[]> {
  return executor.query<IdentifyingFields>(
    'SELECT name, externalId, address, area, lat, lng, mapUrl, website FROM places ORDER BY rowid',
  );
}
