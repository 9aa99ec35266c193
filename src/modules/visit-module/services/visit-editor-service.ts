import type { ServiceContext } from '@/context/runtime';
import { readSettings } from '@/database/settings-repository';
import type { StackParams } from '@/types/routes';

import { readDishes } from '../repository/dish-repository';
import { readDraft } from '../repository/draft-repository';
import { readPlaceContext, readVisit } from '../repository/visit-repository';

import type { Dish } from '../utils/dish';
import { createItem, findDish } from '../utils/item-form';
import { createBlankVisit, toFormValues, type VisitFormValues } from '../utils/visit-form-values';

export interface VisitEditorData {
  placeName: string;
  dishes: Dish[];
  initialValues: VisitFormValues;
  isResumedDraft: boolean;
}

/**
 * Returns what the editor starts with: the draft, else the stored visit, else a blank visit, plus
 * the dishes in `nameKeys` that it lacks. Returns null if the place or the visit no longer exists.
 */
export async function loadVisitEditor(
  { database, createId, getNow }: ServiceContext,
  { nameKeys = [], ...target }: StackParams['VisitEditor'],
): Promise<VisitEditorData | null> {
  const place = await readPlaceContext(database, target.placeId);
  const { defaultCurrency } = await readSettings(database);
  const content =
    target.visitId === undefined
      ? createBlankVisit(getNow(), place?.lastCurrency ?? defaultCurrency)
      : await readVisit(database, target.visitId);
  if (!place || !content) return null;

  const dishes = await readDishes(database, target.placeId);
  const draft = await readDraft(database, target);
  const values = draft?.values ?? toFormValues(content);

  const presentDishes = values.items.map((item) => findDish(dishes, item.name));
  const addedItems = nameKeys.flatMap((nameKey) => {
    const dish = findDish(dishes, nameKey);
    return dish && !presentDishes.includes(dish)
      ? createItem(createId(), values.currency, dish)
      : [];
  });
  return {
    placeName: place.placeName,
    dishes,
    initialValues: { ...values, items: [...values.items, ...addedItems] },
    isResumedDraft: draft !== null,
  };
}
