import type { ServiceContext } from '@/context/runtime';
import { readSettings } from '@/database/settings-repository';
import type { Photo, Settings } from '@/types/records';

import { readRecordBatches, readRecordCounts } from '../repository/backup-repository';
import {
  BACKUP_SCHEMA_VERSION,
  TABLE_NAMES,
  type RecordCounts,
  type TableName,
} from '../utils/backup-format';
import { concatenateBytes, encodeText } from '../utils/bytes';
import type { Task } from '../utils/task';

/** The diary at one instant. */
export interface Snapshot {
  createdAt: Date;
  counts: RecordCounts;
  settings: Settings;
  /** The elements of each JSON array in UTF-8, which takes less memory than objects do. */
  encodedTables: Record<Exclude<TableName, 'photos'>, Uint8Array[]>;
  /** Left as records, because only the photos that have a file go into the backup. */
  photos: Photo[];
}

const PHOTOS_PER_CHUNK = 500;

export function readSnapshot({ database, getNow }: ServiceContext, task: Task): Promise<Snapshot> {
  task.setProgress({ stage: 'preparing' });
  return database.runTransaction(async (transaction) => {
    async function encodeTable(table: TableName): Promise<Uint8Array[]> {
      const chunks: Uint8Array[] = [];
      await readRecordBatches(transaction, table, (records) =>
        appendRecords(chunks, records, task),
      );
      return chunks;
    }

    const photos: Photo[] = [];
    await readRecordBatches(transaction, 'photos', async (records) => {
      photos.push(...records);
      await task.yieldIfDue();
    });
    return {
      createdAt: getNow(),
      counts: await readRecordCounts(transaction),
      settings: await readSettings(transaction),
      encodedTables: {
        places: await encodeTable('places'),
        visits: await encodeTable('visits'),
        items: await encodeTable('items'),
      },
      photos,
    };
  });
}

/** Returns the content of data.json, with `photos` in place of those of the snapshot. */
export async function encodeData(
  snapshot: Snapshot,
  photos: Photo[],
  task: Task,
): Promise<Uint8Array> {
  const photoChunks: Uint8Array[] = [];
  for (let start = 0; start < photos.length; start += PHOTOS_PER_CHUNK) {
    await appendRecords(photoChunks, photos.slice(start, start + PHOTOS_PER_CHUNK), task);
  }
  const tables = { ...snapshot.encodedTables, photos: photoChunks };
  const settings = { ...snapshot.settings, schemaVersion: BACKUP_SCHEMA_VERSION };
  return concatenateBytes([
    encodeText('{'),
    ...TABLE_NAMES.flatMap((table) => [
      encodeText(`"${table}":[`),
      ...tables[table],
      encodeText('],'),
    ]),
    encodeText(`"settings":${JSON.stringify(settings)}}`),
  ]);
}

async function appendRecords(chunks: Uint8Array[], records: object[], task: Task): Promise<void> {
  const separator = chunks.length > 0 ? ',' : '';
  chunks.push(encodeText(separator + JSON.stringify(records).slice(1, -1)));
  await task.yieldIfDue();
}
