import type { SqlExecutor } from '@/adapters/sql-connection';
import { queryPage } from '@/database/paging';
import type { ItemFlag, ItemKind } from '@/types/records';

export interface RankedDish {
  placeId: string;
  nameKey: string;
  name: string;
  placeName: string;
  kind: ItemKind;
  flag: ItemFlag;
  orderCount: number;
  averageRating: number | null;
  photoFileName: string | null;
}

/** A null field matches every dish. */
export interface DishFilter {
  flag: ItemFlag | null;
  kind: ItemKind | null;
}

/** Best rated first and unrated last. The ORDER BY is that of the index `dishes_by_rating`. */
export function readDishRankingPage(
  executor: SqlExecutor,
  { flag, kind }: DishFilter,
  offset: number,
): Promise<RankedDish[]> {
  return queryPage<RankedDish>(
    executor,
    `SELECT placeId, nameKey, name, kind, flag, orderCount, averageRating, photoFileName,
       (SELECT name FROM places WHERE id = placeId) AS placeName
     FROM dishes WHERE flag = coalesce(?, flag) AND kind = coalesce(?, kind)
     ORDER BY averageRating DESC, orderCount DESC, searchName, flag, kind, placeId, nameKey`,
    [flag, kind],
    offset,
  );
}
