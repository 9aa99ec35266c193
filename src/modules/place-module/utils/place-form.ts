import * as z from 'zod';

import { placeFieldsSchema, type PlaceFields, type PlaceStatus } from '@/types/records';
import { findUrl, parseMapLink } from '@/utils/map-link';
import { parseDecimal } from '@/utils/number';
import { normalizeWebUrl } from '@/utils/urls';

type PlaceTextField = Exclude<keyof PlaceFields, 'status' | 'externalId'>;

/** The editor's state as typed. `mapUrl` can be shared text with a link in it. */
export interface PlaceFormValues extends Record<PlaceTextField, string> {
  status: PlaceStatus;
  externalId: string | null;
}

export function toPlaceFormValues(place: Partial<PlaceFields>): PlaceFormValues {
  return {
    name: place.name ?? '',
    cuisine: place.cuisine ?? '',
    area: place.area ?? '',
    address: place.address ?? '',
    website: place.website ?? '',
    phone: place.phone ?? '',
    lat: formatDegrees(place.lat),
    lng: formatDegrees(place.lng),
    mapUrl: place.mapUrl ?? '',
    notes: place.notes ?? '',
    status: place.status ?? 'idea',
    externalId: place.externalId ?? null,
  };
}

/** Keeps every digit, and avoids the exponent that `String` gives a value below 1e-6. */
export function formatDegrees(degrees: number | null | undefined): string {
  if (typeof degrees !== 'number') return '';
  return String(degrees).includes('e') ? degrees.toFixed(12) : String(degrees);
}

/** Converts typed text, then applies the record's own rules, which report under the same names. */
export const placeFormSchema = z.preprocess(
  (values: PlaceFormValues) => ({
    ...values,
    lat: parseDegrees(values.lat),
    lng: parseDegrees(values.lng),
    mapUrl: extractMapUrl(values.mapUrl),
  }),
  placeFieldsSchema,
) as z.ZodType<PlaceFields, PlaceFormValues>;

/** Returns NaN for text that is no number, so that the coordinate's own message is shown. */
function parseDegrees(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

/** A geo: link is not stored, since its position and name fill their own fields. */
function extractMapUrl(text: string): string | null {
  const url = findUrl(text);
  return url && parseMapLink(url) ? normalizeWebUrl(url) : (url ?? text);
}
