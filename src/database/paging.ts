import type { SqlExecutor, SqlValue } from '@/adapters/sql-connection';
import { PAGE_SIZE } from '@/constants/limits';

/** Returns `PAGE_SIZE` rows of `sql` from `offset`. `sql` needs an ORDER BY without ties. */
export function queryPage<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[],
  offset: number,
): Promise<Row[]> {
  return executor.query<Row>(`${sql} LIMIT ${PAGE_SIZE} OFFSET ?`, [...parameters, offset]);
}
