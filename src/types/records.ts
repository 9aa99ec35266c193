import * as z from 'zod';

import { MAX_PARTY_SIZE, MAX_VISIT_NOTES_LENGTH } from '@/constants/limits';
import { strings } from '@/constants/translations/en';
import { getUtcOffsetMinutes } from '@/utils/dates';
import { createNameKey } from '@/utils/text';

import {
  createOptionalTextSchema,
  currencySchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  optionalWebUrlSchema,
  ratingSchema,
  textSchema,
} from './field-schemas';

const { validation } = strings;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const RATING_CATEGORIES = [
  'ratingFood',
  'ratingService',
  'ratingAtmosphere',
  'ratingValue',
] as const;

const optionalTextSchema = createOptionalTextSchema();
const amountSchema = z.int().min(0).nullable().default(null);
const sortIndexSchema = z.int().min(0).default(0);
const storedRecordShape = { id: idSchema, createdAt: instantSchema, updatedAt: instantSchema };

/** The fields of a place that an editor, an import or a search result supplies. */
export const placeFieldsSchema = z
  .object({
    name: nameSchema,
    cuisine: optionalTextSchema,
    area: optionalTextSchema,
    address: optionalTextSchema,
    website: optionalWebUrlSchema,
    phone: optionalTextSchema,
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
    externalId: optionalTextSchema,
    mapUrl: optionalWebUrlSchema,
    notes: optionalTextSchema,
    status: z.enum(['idea', 'visited']),
  })
  .superRefine(({ lat, lng }, context) => {
    if ((lat === null) === (lng === null)) return;
    const path = [lat === null ? 'lat' : 'lng'];
    context.addIssue({ code: 'custom', message: validation.coordinatePair, path });
  });

export const placeSchema = placeFieldsSchema.safeExtend(storedRecordShape);

export const visitFieldsSchema = z.object({
  visitedAt: instantSchema,
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).nullish(),
  ratingFood: ratingSchema,
  ratingService: ratingSchema,
  ratingAtmosphere: ratingSchema,
  ratingValue: ratingSchema,
  billMinor: amountSchema,
  tipMinor: amountSchema,
  currency: currencySchema,
  partySize: z
    .int()
    .min(1, validation.partySize)
    .max(MAX_PARTY_SIZE, validation.partySize)
    .nullable()
    .default(null),
  notes: createOptionalTextSchema(
    textSchema.max(MAX_VISIT_NOTES_LENGTH, validation.formatTooLong(MAX_VISIT_NOTES_LENGTH)),
  ),
});

/** A visit without `utcOffsetMinutes` takes that of the phone's zone at `visitedAt`. */
export const visitSchema = visitFieldsSchema
  .extend({ ...storedRecordShape, placeId: idSchema })
  .transform((visit) => ({
    ...visit,
    utcOffsetMinutes: visit.utcOffsetMinutes ?? getUtcOffsetMinutes(new Date(visit.visitedAt)),
  }));

export const itemFieldsSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(['dish', 'drink']),
  priceMinor: z.int().nullable().default(null),
  rating: ratingSchema,
  flag: z.enum(['none', 'orderAgain', 'avoid']),
  notes: optionalTextSchema,
});

/** `nameKey` is always derived from `name`. */
export const itemSchema = itemFieldsSchema
  .extend({ visitId: idSchema, placeId: idSchema, sortIndex: sortIndexSchema })
  .transform((item) => ({ ...item, nameKey: createNameKey(item.name) }));

/** A stored JPEG file, before it has an owner. */
export const photoFileSchema = z.object({
  id: idSchema,
  fileName: z.string().min(1),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: instantSchema,
  sha256: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .nullable()
    .default(null),
});

export const photoSchema = photoFileSchema.extend({
  ownerType: z.enum(['visit', 'item']),
  ownerId: idSchema,
  sortIndex: sortIndexSchema,
});

export const settingsSchema = z.object({
  defaultCurrency: currencySchema,
  defaultTipPercent: z.number().min(0).max(100),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  lastBackupAt: instantSchema.nullable().default(null),
});

export type PlaceFields = z.output<typeof placeFieldsSchema>;
export type Place = z.output<typeof placeSchema>;
export type PlaceStatus = Place['status'];
export type Visit = z.output<typeof visitSchema>;
export type RatingCategory = (typeof RATING_CATEGORIES)[number];
export type Item = z.output<typeof itemSchema>;
export type ItemKind = Item['kind'];
export type ItemFlag = Item['flag'];
export type PhotoFile = z.output<typeof photoFileSchema>;
export type Photo = z.output<typeof photoSchema>;
export type Settings = z.output<typeof settingsSchema>;

export interface DiaryRecords {
  places: Place[];
  visits: Visit[];
  items: Item[];
  photos: Photo[];
}
