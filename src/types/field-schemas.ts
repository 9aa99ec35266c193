import * as z from 'zod';

import { MAX_NAME_LENGTH, MAX_RATING } from '@/constants/limits';
import { strings } from '@/constants/translations/en';
import { isKnownCurrency } from '@/utils/money';
import { normalizeWebUrl } from '@/utils/urls';

const { validation } = strings;

/** NUL characters are removed because SQLite on iOS truncates bound text at the first one. */
export const textSchema = z.string().overwrite((text) => text.replaceAll('\0', '').trim());

/** A missing field, null and blank text all become null. */
export function createOptionalTextSchema(
  schema: z.ZodString = textSchema,
): z.ZodType<string | null, string | null | undefined> {
  return schema.nullish().transform((text) => text || null);
}

export const idSchema = z.string().regex(/^[\w.:-]{1,64}$/);

export const nameSchema = textSchema
  .min(1, validation.nameRequired)
  .max(MAX_NAME_LENGTH, validation.formatTooLong(MAX_NAME_LENGTH));

/** Output is in UTC with milliseconds, so that text order is chronological. */
export const instantSchema = z.iso.datetime({ offset: true }).overwrite((text) => {
  const instant = new Date(text);
  return Number.isNaN(instant.getTime()) ? text : instant.toISOString();
});

export const ratingSchema = z
  .int(validation.rating)
  .min(1, validation.rating)
  .max(MAX_RATING, validation.rating)
  .nullable()
  .default(null);

export const currencySchema = z.string().refine(isKnownCurrency, validation.currency);

export const latitudeSchema = z
  .number(validation.latitude)
  .min(-90, validation.latitude)
  .max(90, validation.latitude);

export const longitudeSchema = z
  .number(validation.longitude)
  .min(-180, validation.longitude)
  .max(180, validation.longitude);

export const optionalWebUrlSchema = createOptionalTextSchema()
  .refine((text) => text === null || normalizeWebUrl(text) !== null, validation.website)
  .transform((text) => text && normalizeWebUrl(text));
