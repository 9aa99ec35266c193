import type { GeocodedLocation } from '@/adapters/place-search';
import type { SqlExecutor } from '@/adapters/sql-connection';
import { DUPLICATE_RADIUS_M } from '@/modules/place-module/utils/duplicate-places';
import { calculateDegreeSpan } from '@/utils/degree-span';

import type { SavedPlace } from '../utils/nearby-rows';
import type { SearchArea } from '../utils/search-area';

/**
 * Returns the places in the bounding box of `area`, and those anywhere that have one of
 * `externalIds`. Longitudes are compared modulo 360, so the box can cross the antimeridian.
 */
export function readSavedPlaces(
  executor: SqlExecutor,
  { center, radiusM }: SearchArea,
  externalIds: string[],
): Promise<SavedPlace[]> {
  // A result at the edge of the area can match a saved place just outside it.
  const span = calculateDegreeSpan(center, radiusM + DUPLICATE_RADIUS_M);
  return executor.query<SavedPlace>(
    `SELECT id, name, cuisine, website, lat, lng, externalId, status, searchName, searchCuisine,
       overallRating, coverFileName
     FROM places
     WHERE rowid IN (
       SELECT rowid FROM places
       WHERE lat BETWEEN ? AND ? AND 180 - abs(180 - abs(lng - ?)) <= ?
       UNION ALL
       SELECT rowid FROM places WHERE externalId IN (SELECT value FROM json_each(?))
     )`,
    [
      center.lat - span.lat,
      center.lat + span.lat,
      center.lng,
      span.lng,
      JSON.stringify(externalIds),
    ],
  );
}

/** Returns the last visited place that has coordinates, or else the last saved one. */
export async function readLatestPlaceLocation(
  executor: SqlExecutor,
): Promise<GeocodedLocation | null> {
  const [location] = await executor.query<GeocodedLocation>(
    `SELECT lat, lng, name AS label FROM places WHERE lat IS NOT NULL
     ORDER BY lastVisitAt DESC, createdAt DESC LIMIT 1`,
  );
  return location ?? null;
}
