import type { ServiceContext } from '@/context/runtime';
import { writeRecords } from '@/database/record-repository';
import { itemSchema } from '@/types/records';
import { createNameKey } from '@/utils/text';

import { readDish, readDishItems } from '../repository/dish-repository';
import type { Dish } from '../utils/dish';

interface DishRename {
  placeId: string;
  nameKey: string;
  newName: string;
}

/** Returns the other dish of the place that `rename` would merge with. */
export async function findMergeTarget(
  { database }: ServiceContext,
  { placeId, nameKey, newName }: DishRename,
): Promise<Dish | null> {
  const newNameKey = createNameKey(newName);
  return newNameKey === nameKey ? null : readDish(database, placeId, newNameKey);
}

/** Renames every entry of a dish at one place, and returns the new `nameKey`. */
export function renameDish(
  { database }: ServiceContext,
  { placeId, nameKey, newName }: DishRename,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const items = await readDishItems(transaction, placeId, nameKey);
    await writeRecords(transaction, {
      items: items.map((item) => itemSchema.parse({ ...item, name: newName })),
    });
    return createNameKey(newName);
  });
}
