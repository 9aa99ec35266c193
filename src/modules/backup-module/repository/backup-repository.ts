import type { SqlExecutor } from '@/adapters/sql-connection';
import { RECORD_COLUMNS } from '@/database/record-repository';
import type { DiaryRecords } from '@/types/records';

import type { RecordCounts, TableName } from '../utils/backup-format';

export interface BackupStatus {
  lastBackupAt: string | null;
  /** Visits created after `lastBackupAt`; all visits if there is no backup. */
  newVisitCount: number;
  /** Those of the new visits that were also created after the reminder was last dismissed. */
  unacknowledgedVisitCount: number;
}

const ROWS_PER_BATCH = 500;

/** Passes the records of `table` to `onBatch` in insertion order, in batches that are never empty. */
export async function readRecordBatches<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  onBatch: (records: DiaryRecords[Table][number][]) => Promise<void>,
): Promise<void> {
  const lastRowId = await queryNumber(executor, `SELECT max(rowid) FROM ${table}`);
  for (let rowId = 0; rowId < lastRowId; rowId += ROWS_PER_BATCH) {
    const records = await executor.query<DiaryRecords[Table][number]>(
      `SELECT ${RECORD_COLUMNS[table]} FROM ${table} WHERE rowid > ? AND rowid <= ? ORDER BY rowid`,
      [rowId, rowId + ROWS_PER_BATCH],
    );
    if (records.length > 0) await onBatch(records);
  }
}

export function countRows(executor: SqlExecutor, table: TableName): Promise<number> {
  return queryNumber(executor, `SELECT count(*) FROM ${table}`);
}

export async function readRecordCounts(executor: SqlExecutor): Promise<RecordCounts> {
  return {
    places: await countRows(executor, 'places'),
    visits: await countRows(executor, 'visits'),
    items: await countRows(executor, 'items'),
    photos: await countRows(executor, 'photos'),
  };
}

export async function readBackupStatus(executor: SqlExecutor): Promise<BackupStatus> {
  const [status] = await executor.query<BackupStatus>(
    `SELECT lastBackupAt,
       (SELECT count(*) FROM visits WHERE createdAt > coalesce(lastBackupAt, '')) AS newVisitCount,
       (SELECT count(*) FROM visits
        WHERE createdAt > max(coalesce(lastBackupAt, ''), coalesce(backupReminderDismissedAt, ''))
       ) AS unacknowledgedVisitCount
     FROM settings`,
  );
  if (!status) throw new Error('Table settings has no row');
  return status;
}

export function writeReminderDismissal(executor: SqlExecutor, dismissedAt: Date): Promise<void> {
  return executor.run('UPDATE settings SET backupReminderDismissedAt = ?', [
    dismissedAt.toISOString(),
  ]);
}

export function readDatabaseSize(executor: SqlExecutor): Promise<number> {
  return queryNumber(
    executor,
    'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
  );
}

/**
 * Foreign keys cascade from places to every table but settings, whose row the caller inserts again.
 * The large tables go first because a cascade visits their pages in random order.
 */
export function deleteAllRows(transaction: SqlExecutor): Promise<void> {
  const tables = ['photos', 'items', 'visits', 'dishes', 'places', 'settings'];
  return transaction.executeScript(tables.map((table) => `DELETE FROM ${table}`).join(';'));
}

/** Leaves no deleted content in the database file or its write-ahead log. */
export function compactDatabase(executor: SqlExecutor): Promise<void> {
  return executor.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Returns the one value that `sql` selects, and 0 for NULL. */
async function queryNumber(executor: SqlExecutor, sql: string): Promise<number> {
  const [row] = await executor.query<{ value: number | null }>(`SELECT (${sql}) AS value`);
  return row?.value ?? 0;
}
