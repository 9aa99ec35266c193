import type { SqlConnection } from '@/adapters/sql-connection';

import { createDatabase, type Database } from './database';
import { applyMigrations, readSchemaVersion } from './migrations';
import { insertInitialSettings } from './settings-repository';

interface OpenedDatabase {
  database: Database;
  wasCreated: boolean;
}

/** The page cache is limited to 32 MB, which holds the whole of a heavy diary. */
const CONNECTION_PRAGMAS = `
  PRAGMA cache_size = -32000;
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** Migrates the database. An unreadable or newer one is closed without any write. */
export async function openDatabase(
  connection: SqlConnection,
  regionCurrency: string | null,
): Promise<OpenedDatabase> {
  const database = createDatabase(connection);
  try {
    const storedVersion = await readSchemaVersion(database);
    await database.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(database, storedVersion);
    await insertInitialSettings(database, regionCurrency);
    return { database, wasCreated: storedVersion === 0 };
  } catch (error) {
    await Promise.allSettled([connection.close()]);
    throw error;
  }
}
