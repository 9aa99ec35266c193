import { getCoordinates } from '@/utils/distance';

import type { ImportedPlace } from './imported-place';

/** Returns the most readable hint of where `place` is, or an empty text. */
export function describeLocation(place: ImportedPlace): string {
  const coordinates = getCoordinates(place);
  const position = coordinates && `${coordinates.lat.toFixed(4)}, ${coordinates.lng.toFixed(4)}`;
  const link = place.name ? undefined : (place.mapUrl ?? place.website);
  return place.address ?? place.area ?? position ?? link?.replace(/^https?:\/\/(www\.)?/, '') ?? '';
}
