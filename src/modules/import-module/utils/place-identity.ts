import { couldShareLocation, getIdProvider } from '@/modules/place-module/utils/duplicate-places';
import type { PlaceFields } from '@/types/records';
import { createSearchKey } from '@/utils/text';

/**
 * Bounds the branches of one name that a place is compared with, which keeps the cost linear.
 * Further branches are still recognized by an equal id or equal location fields.
 */
export const MAX_BRANCH_COMPARISONS = 50;

export type IdentifyingFields = Pick<PlaceFields, 'name'> &
  Partial<
    Pick<PlaceFields, 'externalId' | 'address' | 'area' | 'lat' | 'lng' | 'mapUrl' | 'website'>
  >;

/** What tells one place from another, normalized once. A missing text is empty. */
export interface PlaceIdentity {
  name: string;
  externalId: string;
  provider: string | null;
  /** Each comma-separated part ends in a comma, so that a prefix consists of whole parts. */
  address: string;
  area: string;
  mapUrl: string;
  lat: number | null;
  lng: number | null;
  /** Joins the website and every field above but the name. */
  locationKey: string;
}

export function createIdentity(place: IdentifyingFields): PlaceIdentity {
  const { lat = null, lng = null } = place;
  const externalId = place.externalId ?? '';
  const mapUrl = place.mapUrl ?? '';
  const address = place.address ? `${createSearchKey(place.address).replace(/ ?, ?/g, ',')},` : '';
  const area = place.area ? createSearchKey(place.area) : '';
  return {
    name: createSearchKey(place.name),
    externalId,
    provider: getIdProvider(place.externalId ?? null),
    address,
    area,
    mapUrl,
    lat,
    lng,
    locationKey: [externalId, address, area, mapUrl, lat, lng, place.website].join('\n'),
  };
}

export function createExactKey({ name, locationKey }: PlaceIdentity): string {
  return `${name}\n${locationKey}`;
}

/** For two places of one name: the most specific field that both have decides. */
export function couldBeSameBranch(first: PlaceIdentity, second: PlaceIdentity): boolean {
  if (first.provider !== null && first.provider === second.provider) {
    return first.externalId === second.externalId;
  }
  if (first.address && second.address) {
    const isSameAddress =
      first.address.startsWith(second.address) || second.address.startsWith(first.address);
    return isSameAddress && couldShareLocation(first, second);
  }
  if (first.lat !== null && second.lat !== null) return couldShareLocation(first, second);
  if (first.area && second.area) return first.area === second.area;
  return !first.mapUrl || !second.mapUrl || first.mapUrl === second.mapUrl;
}
