import { formatPlainAmount } from '@/utils/money';
import { createNameKey, filterBySearch } from '@/utils/text';

import type { Dish } from './dish';
import type { ItemFormValues } from './visit-form-values';

type PrefilledFields = Pick<ItemFormValues, 'kind' | 'flag' | 'priceText'>;

export const PREFILLED_KEYS = ['kind', 'flag', 'priceText'] as const;

const BLANK_FIELDS: PrefilledFields = { kind: 'dish', flag: 'none', priceText: '' };
const MAX_SUGGESTION_COUNT = 12;

/** Returns a blank item, or one that repeats `dish` with its flag and last price. */
export function createItem(id: string, currency: string, dish?: Dish): ItemFormValues {
  return {
    id,
    name: dish?.name ?? '',
    rating: null,
    notes: '',
    photo: null,
    prefilledValues: {},
    ...getPrefilledFields(dish, currency),
  };
}

export function isBlankItem({
  name,
  priceText,
  notes,
  rating,
  flag,
  photo,
}: ItemFormValues): boolean {
  return (
    `${name}${priceText}${notes}`.trim() === '' &&
    rating === null &&
    flag === 'none' &&
    photo === null
  );
}

export function findDish(dishes: Dish[], name: string): Dish | undefined {
  const nameKey = createNameKey(name);
  return dishes.find((dish) => dish.nameKey === nameKey);
}

/**
 * Returns the fields of `item` once it is named `name`. A known dish fills the fields that the
 * diner has not set, and typing on past its name ("Tea" to "Teacake") clears them again.
 */
export function prefillByName(
  item: ItemFormValues,
  name: string,
  dishes: Dish[],
  currency: string,
): PrefilledFields & Pick<ItemFormValues, 'prefilledValues'> {
  const dishFields = getPrefilledFields(findDish(dishes, name), currency);
  const fields = { kind: item.kind, flag: item.flag, priceText: item.priceText };
  const prefilledValues: ItemFormValues['prefilledValues'] = {};

  for (const key of PREFILLED_KEYS) {
    const isSetByDiner = item[key] !== (item.prefilledValues[key] ?? BLANK_FIELDS[key]);
    if (isSetByDiner) continue;
    Object.assign(fields, { [key]: dishFields[key] });
    prefilledValues[key] = dishFields[key];
  }
  return { ...fields, prefilledValues };
}

/** Returns the dishes that match `searchText` and are not among `excludedNames`, in their order. */
export function suggestDishes(dishes: Dish[], searchText: string, excludedNames: string[]): Dish[] {
  const excludedKeys = new Set(excludedNames.map(createNameKey));
  return filterBySearch(dishes, searchText, (dish) => dish.searchName)
    .filter((dish) => !excludedKeys.has(dish.nameKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function getPrefilledFields(dish: Dish | undefined, currency: string): PrefilledFields {
  if (!dish) return BLANK_FIELDS;
  const priceMinor = dish.lastPriceCurrency === currency ? dish.lastPriceMinor : null;
  return {
    kind: dish.kind,
    flag: dish.flag,
    priceText: priceMinor === null ? '' : formatPlainAmount(priceMinor, currency),
  };
}
