import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/adapters/sql-connection';

const sqlJsPromise = initSqlJs();

/** Opens real SQLite in memory. `close` keeps the data, as closing a file does. */
export async function openMemoryConnection(fileBytes?: Uint8Array): Promise<SqlConnection> {
  const database = new (await sqlJsPromise).Database(fileBytes);
  return {
    async query(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      try {
        while (statement.step()) rows.push(statement.getAsObject());
      } finally {
        statement.free();
      }
      return rows;
    },
    run: async (sql, parameters = []) => void database.run(sql, parameters),
    executeScript: async (sql) => void database.exec(sql),
    close: async () => undefined,
  };
}
