import * as z from 'zod';

import { MAX_PHOTOS_PER_VISIT } from '@/constants/limits';
import { strings } from '@/constants/translations/en';
import { instantSchema } from '@/types/field-schemas';
import { itemFieldsSchema, photoFileSchema, visitFieldsSchema } from '@/types/records';
import { MS_PER_DAY } from '@/utils/dates';

import { parseAmountField, parsePriceField, parseTipField, type ParsedAmount } from './bill-form';
import { isBlankItem } from './item-form';
import type { VisitContent } from './visit-content';
import type { ItemFormValues, VisitFormValues } from './visit-form-values';

/**
 * Returns the schema that turns `values` into visit content. It depends on `values` because each
 * amount is read in the chosen currency. Items that were left blank are dropped.
 */
export function createVisitFormSchema(
  values: VisitFormValues,
  locale: string,
  now: Date,
): z.ZodType<VisitContent, VisitFormValues> {
  const itemSchema = itemFieldsSchema
    .omit({ priceMinor: true })
    .extend({
      priceText: createAmountSchema((text) => parsePriceField(text, values.currency, locale)),
      photo: photoFileSchema.nullable(),
    })
    .transform(({ priceText, ...item }) => ({ ...item, priceMinor: priceText }));

  const schema = visitFieldsSchema
    .omit({ billMinor: true, tipMinor: true })
    .extend({
      visitedAt: instantSchema.refine(
        (visitedAt) => Date.parse(visitedAt) <= now.getTime() + MS_PER_DAY,
        strings.validation.futureDate,
      ),
      billText: createAmountSchema((text) => parseAmountField(text, values.currency, locale)),
      tipText: createAmountSchema(() => parseTipField(values, locale)),
      photos: z.array(photoFileSchema).max(MAX_PHOTOS_PER_VISIT, strings.photo.limit),
      items: z.array(
        z.preprocess(
          (item: ItemFormValues) => (isBlankItem(item) ? null : item),
          itemSchema.nullable(),
        ),
      ),
    })
    .transform(({ billText, tipText, items, ...visit }): VisitContent => ({
      ...visit,
      billMinor: billText,
      tipMinor: tipText,
      items: items.filter((item) => item !== null),
    }));
  // The inferred input type is wider, since the record schemas also accept missing fields.
  return schema as z.ZodType<VisitContent> as z.ZodType<VisitContent, VisitFormValues>;
}

function createAmountSchema(
  parseText: (text: string) => ParsedAmount,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const { amountMinor, error } = parseText(text);
    if (error) context.addIssue({ code: 'custom', message: error });
    return amountMinor;
  });
}
