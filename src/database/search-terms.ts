/**
 * Returns an SQL expression that counts how many of `terms` occur in `column`. Bind `terms` to it.
 * `instr` has no wildcards, so "%" and "_" are ordinary characters.
 */
export function createTermCountSql(column: string, terms: string[]): string {
  return `(${['0', ...terms.map(() => `(instr(${column}, ?) > 0)`)].join(' + ')})`;
}

/** Returns the SQL condition that `column` contains all of `terms`. Bind `terms` to it. */
export function createAllTermsSql(column: string, terms: string[]): string {
  return `(${['TRUE', ...terms.map(() => `instr(${column}, ?)`)].join(' AND ')})`;
}
