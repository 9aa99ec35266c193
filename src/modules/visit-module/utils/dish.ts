import type { ItemFlag, ItemKind } from '@/types/records';

/** A Menu Memory group: all the items of one place that share a `nameKey`. */
export interface Dish {
  nameKey: string;
  /** `name`, `kind` and `flag` are those of the most recent entry. */
  name: string;
  searchName: string;
  kind: ItemKind;
  flag: ItemFlag;
  orderCount: number;
  averageRating: number | null;
  /** The rating, price and photo come from the most recent entry that has one. */
  latestRating: number | null;
  lastPriceMinor: number | null;
  lastPriceCurrency: string | null;
  photoFileName: string | null;
}

export const FLAG_ORDER: readonly ItemFlag[] = ['orderAgain', 'none', 'avoid'];
