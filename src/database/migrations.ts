import type { Database } from './database';
import { INITIAL_SCHEMA } from './schema';

/** Script `n` upgrades version `n` to `n + 1`. Append only: never edit a released script. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(
    readonly storedVersion: number,
    readonly supportedVersion: number,
  ) {
    super(`Database version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}

/** Returns the stored version, 0 for a new database. Throws `NewerSchemaError` for a newer one. */
export async function readSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION) throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
  return storedVersion;
}

/** Applies the scripts after `storedVersion`. Each commits together with its version number. */
export async function applyMigrations(
  database: Database,
  storedVersion: number,
  migrations = MIGRATIONS,
): Promise<void> {
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
