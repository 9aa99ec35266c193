import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs any number of statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

/**
 * The transaction helpers of expo-sqlite are not exposed: the exclusive one opens a second
 * connection with foreign keys off, and the other lets unrelated statements interleave.
 */
export async function openSqlConnection(databaseName: string): Promise<SqlConnection> {
  // When Android recreates the activity, the app opens the database again. A shared native
  // connection would be closed as soon as the first JavaScript object is garbage-collected.
  const nativeDatabase = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    query: (sql, parameters = []) => nativeDatabase.getAllAsync(sql, parameters),
    async run(sql, parameters = []) {
      await nativeDatabase.runAsync(sql, parameters);
    },
    executeScript: (sql) => nativeDatabase.execAsync(sql),
    close: () => nativeDatabase.closeAsync(),
  };
}
