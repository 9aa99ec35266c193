import * as z from 'zod';

import {
  createOptionalTextSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  optionalWebUrlSchema,
  textSchema,
} from '@/types/field-schemas';

const MAX_RESULT_COUNT = 200;
const MAX_TEXT_LENGTH = 500;

const boundedTextSchema = textSchema.max(MAX_TEXT_LENGTH);
const optionalTextSchema = createOptionalTextSchema(boundedTextSchema).catch(null);

/** An invalid optional field becomes null and keeps its record. */
const searchResultSchema = z.object({
  externalId: boundedTextSchema.min(1),
  name: nameSchema,
  category: optionalTextSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: optionalTextSchema,
  website: optionalWebUrlSchema.catch(null),
});

export const geocodeReplySchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema, label: boundedTextSchema.min(1) })
  .nullable();

export type SearchResult = z.output<typeof searchResultSchema>;

/** Drops invalid records, repeated ids and records past `MAX_RESULT_COUNT`. Throws for a non-array. */
export function parseNearbyReply(reply: unknown): SearchResult[] {
  if (!Array.isArray(reply)) throw new TypeError(`Expected an array, received ${typeof reply}`);
  const resultsById = new Map<string, SearchResult>();
  for (const record of reply.slice(0, MAX_RESULT_COUNT)) {
    const { data } = searchResultSchema.safeParse(record);
    if (data && !resultsById.has(data.externalId)) resultsById.set(data.externalId, data);
  }
  return [...resultsById.values()];
}
