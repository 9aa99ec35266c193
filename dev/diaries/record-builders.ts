import type { Item, Photo, Place, Visit } from '@/types/records';
import { createNameKey } from '@/utils/text';

const DEFAULT_INSTANT = '2026-06-01T18:30:00.000Z';

/** Builders of valid records with blank optional fields, for sample diaries and tests. */
export function buildPlace(fields: Partial<Place> = {}): Place {
  return {
    id: 'place-1',
    name: 'Harbour Noodle Bar',
    cuisine: null,
    area: null,
    address: null,
    website: null,
    phone: null,
    lat: null,
    lng: null,
    externalId: null,
    mapUrl: null,
    notes: null,
    status: 'visited',
    createdAt: DEFAULT_INSTANT,
    updatedAt: DEFAULT_INSTANT,
    ...fields,
  };
}

export function buildVisit(fields: Partial<Visit> = {}): Visit {
  const visitedAt = fields.visitedAt ?? DEFAULT_INSTANT;
  return {
    id: 'visit-1',
    placeId: 'place-1',
    visitedAt,
    utcOffsetMinutes: 0,
    ratingFood: null,
    ratingService: null,
    ratingAtmosphere: null,
    ratingValue: null,
    billMinor: null,
    tipMinor: null,
    currency: 'GBP',
    partySize: null,
    notes: null,
    createdAt: visitedAt,
    updatedAt: visitedAt,
    ...fields,
  };
}

export function buildItem(fields: Partial<Item> = {}): Item {
  const name = fields.name ?? 'Pad Thai';
  return {
    id: 'item-1',
    visitId: 'visit-1',
    placeId: 'place-1',
    name,
    nameKey: createNameKey(name),
    kind: 'dish',
    priceMinor: null,
    rating: null,
    flag: 'none',
    notes: null,
    sortIndex: 0,
    ...fields,
  };
}

export function buildPhoto(fields: Partial<Photo> = {}): Photo {
  const id = fields.id ?? 'photo-1';
  return {
    id,
    ownerType: 'visit',
    ownerId: 'visit-1',
    fileName: `${id}.jpg`,
    width: 1200,
    height: 900,
    takenAt: DEFAULT_INSTANT,
    sha256: null,
    sortIndex: 0,
    ...fields,
  };
}
