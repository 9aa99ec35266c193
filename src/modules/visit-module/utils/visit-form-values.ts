import * as z from 'zod';

import { MAX_PHOTOS_PER_VISIT } from '@/constants/limits';
import {
  itemFieldsSchema,
  photoFileSchema,
  visitFieldsSchema,
  type PhotoFile,
} from '@/types/records';
import { getUtcOffsetMinutes, toInstant, type LocalTime } from '@/utils/dates';
import { formatPlainAmount } from '@/utils/money';

import { toTipFields } from './bill-form';
import type { VisitContent } from './visit-content';

const itemFormValuesSchema = itemFieldsSchema.omit({ priceMinor: true }).extend({
  name: z.string(),
  notes: z.string(),
  priceText: z.string(),
  photo: photoFileSchema.nullable(),
  /** The values that a known dish filled in while the name was typed, by field. */
  prefilledValues: z.record(z.string(), z.string()),
});

/** The editor's state as typed, valid or not. A draft stores it. */
export const visitFormValuesSchema = visitFieldsSchema
  .omit({ billMinor: true, tipMinor: true })
  .extend({
    utcOffsetMinutes: z.int(),
    notes: z.string(),
    billText: z.string(),
    /** `tipText` is a percentage chosen by chip, a typed percentage or a typed amount. */
    tipMode: z.enum(['preset', 'percent', 'amount']),
    tipText: z.string(),
    photos: z.array(photoFileSchema),
    items: z.array(itemFormValuesSchema),
  });

export type VisitFormValues = z.output<typeof visitFormValuesSchema>;
export type ItemFormValues = z.output<typeof itemFormValuesSchema>;
type VisitTime = Pick<VisitFormValues, 'visitedAt' | 'utcOffsetMinutes'>;

/** What a picked photo is for: the item with `itemId`, or the visit itself when that is null. */
export interface PhotoOwner {
  itemId: string | null;
}

export function createBlankVisit(now: Date, currency: string): VisitContent {
  return {
    ...visitFieldsSchema.parse({ visitedAt: now.toISOString(), currency }),
    photos: [],
    items: [],
  };
}

export function toFormValues({
  billMinor,
  tipMinor,
  items,
  ...visit
}: VisitContent): VisitFormValues {
  const formatAmountText = (amountMinor: number | null): string =>
    amountMinor === null ? '' : formatPlainAmount(amountMinor, visit.currency);
  return visitFormValuesSchema.parse({
    ...visit,
    ...toTipFields(tipMinor, visit.currency),
    utcOffsetMinutes: visit.utcOffsetMinutes ?? getUtcOffsetMinutes(new Date(visit.visitedAt)),
    notes: visit.notes ?? '',
    billText: formatAmountText(billMinor),
    items: items.map((item) => ({
      ...item,
      notes: item.notes ?? '',
      priceText: formatAmountText(item.priceMinor),
      prefilledValues: {},
    })),
  });
}

/** A visit in the phone's zone follows its daylight saving. One from elsewhere keeps its offset. */
export function moveVisitTime(
  { visitedAt, utcOffsetMinutes }: VisitTime,
  localTime: LocalTime,
): VisitTime {
  const isInPhoneZone = utcOffsetMinutes === getUtcOffsetMinutes(new Date(visitedAt));
  const newOffset = isInPhoneZone ? getUtcOffsetMinutes(new Date(localTime)) : utcOffsetMinutes;
  return { visitedAt: toInstant(localTime, newOffset), utcOffsetMinutes: newOffset };
}

export function attachPhoto(
  values: VisitFormValues,
  { itemId }: PhotoOwner,
  photo: PhotoFile,
): VisitFormValues {
  return itemId === null
    ? { ...values, photos: [...values.photos, photo].slice(0, MAX_PHOTOS_PER_VISIT) }
    : {
        ...values,
        items: values.items.map((item) => (item.id === itemId ? { ...item, photo } : item)),
      };
}
