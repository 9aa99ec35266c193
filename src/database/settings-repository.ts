import type { SqlExecutor } from '@/adapters/sql-connection';
import type { Settings } from '@/types/records';
import { isKnownCurrency } from '@/utils/money';

const FALLBACK_CURRENCY = 'GBP';
const INITIAL_TIP_PERCENT = 12.5;
const SETTINGS_COLUMNS = [
  'defaultCurrency',
  'defaultTipPercent',
  'appearance',
  'lastBackupAt',
] as const;

/** Inserts the settings row unless it exists. */
export async function insertInitialSettings(
  executor: SqlExecutor,
  regionCurrency: string | null,
): Promise<void> {
  const currency =
    regionCurrency && isKnownCurrency(regionCurrency) ? regionCurrency : FALLBACK_CURRENCY;
  await executor.run(
    `INSERT INTO settings (id, defaultCurrency, defaultTipPercent, appearance)
     VALUES (1, ?, ?, 'system') ON CONFLICT DO NOTHING`,
    [currency, INITIAL_TIP_PERCENT],
  );
}

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  const [settings] = await executor.query<Settings>(
    `SELECT ${SETTINGS_COLUMNS.join()} FROM settings`,
  );
  if (!settings) throw new Error('Table settings has no row');
  return settings;
}

export async function writeSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const columns = SETTINGS_COLUMNS.filter((column) => changes[column] !== undefined);
  await executor.run(
    `UPDATE settings SET ${columns.map((column) => `${column} = ?`).join()}`,
    columns.map((column) => changes[column] ?? null),
  );
}
