import type { PickedDocument } from '@/adapters/document-picker';
import type { ServiceContext } from '@/context/runtime';
import { writeRecords } from '@/database/record-repository';
import { insertInitialSettings, writeSettings } from '@/database/settings-repository';
import { deleteUnreferencedPhotos } from '@/modules/photo-module/services/file-cleanup-service';
import type { Photo, Visit } from '@/types/records';
import { assertFreeSpace } from '@/utils/free-space';

import {
  deleteAllRows,
  readRecordBatches,
  readRecordCounts,
} from '../repository/backup-repository';
import { BackupError } from '../utils/backup-error';
import type { RecordCounts } from '../utils/backup-format';
import { readBackup, type CheckedBackup, type PhotoEntry } from '../utils/backup-reader';
import type { Task } from '../utils/task';
import { extractEntry, hasValidCrc } from '../utils/zip/zip-entries';

/** What a restore would do. Its file stays open until `applyRestore` or `discardRestore`. */
export interface RestorePlan {
  backup: CheckedBackup;
  currentCounts: RecordCounts;
  /** Stored visits that the backup lacks, or holds in an older version. */
  newerVisitCount: number;
}

/** The rows, their indexes and the write-ahead log, as a multiple of the size of data.json. */
const DATABASE_SIZE_FACTOR = 3;

/** Validates `document` and compares it with the diary, which it does not change. */
export async function planRestore(
  context: ServiceContext,
  document: PickedDocument,
  task: Task,
): Promise<RestorePlan> {
  task.setProgress({ stage: 'opening' });
  const file = await document.openReader();
  try {
    const backup = await readBackup(file, task);
    return {
      backup,
      currentCounts: await readRecordCounts(context.database),
      newerVisitCount: await countNewerVisits(context, backup.data.visits, task),
    };
  } catch (error) {
    await Promise.allSettled([file.close()]);
    throw error;
  }
}

export async function discardRestore({ backup }: RestorePlan): Promise<void> {
  await Promise.allSettled([backup.file.close()]);
}

/** Replaces the diary with the backup. If it rejects, the diary is unchanged. */
export async function applyRestore(
  context: ServiceContext,
  plan: RestorePlan,
  task: Task,
): Promise<void> {
  const { database, files, createId } = context;
  const { backup } = plan;
  const photos: Photo[] = [];
  try {
    const requiredBytes = backup.photoSize + backup.dataSize * DATABASE_SIZE_FACTOR;
    assertFreeSpace(requiredBytes, await files.readFreeSpace());
    const oldFileNames = await files.photos.listFileNames();

    for (const photoEntry of backup.photoEntries) {
      task.setProgress({
        stage: 'restoringPhotos',
        completedCount: photos.length,
        totalCount: backup.photoEntries.length,
      });
      const bytes = await extractPhoto(context, backup, photoEntry, task);
      const fileName = `${createId()}.jpg`;
      // Listed before the write, so that a partly written file is deleted too.
      photos.push({ ...photoEntry.photo, fileName });
      await files.photos.writeBytes(fileName, bytes);
      await task.yieldIfDue();
    }

    task.setProgress({ stage: 'replacing' });
    await database.runTransaction(async (transaction) => {
      await deleteAllRows(transaction);
      await insertInitialSettings(transaction, null);
      await writeSettings(transaction, {
        ...backup.data.settings,
        lastBackupAt: backup.manifest.createdAt,
      });
      await writeRecords(transaction, { ...backup.data, photos });
    });
    await deleteUnreferencedPhotos(context, oldFileNames);
  } catch (error) {
    await deleteUnreferencedPhotos(
      context,
      photos.map((photo) => photo.fileName),
    );
    throw error;
  } finally {
    await discardRestore(plan);
  }
}

/** Prefers the digest, which is computed natively, to the CRC, which is computed in JavaScript. */
async function extractPhoto(
  { computeSha256 }: ServiceContext,
  { file }: CheckedBackup,
  { photo, entry }: PhotoEntry,
  task: Task,
): Promise<Uint8Array> {
  const bytes = await extractEntry(file, entry, task);
  const isIntact = photo.sha256
    ? (await computeSha256(bytes)) === photo.sha256
    : await hasValidCrc(entry, bytes, task);
  if (!isIntact) throw new BackupError('damagedEntry', entry.name);
  return bytes;
}

async function countNewerVisits(
  { database }: ServiceContext,
  backupVisits: Visit[],
  task: Task,
): Promise<number> {
  const updateTimes = new Map(backupVisits.map((visit) => [visit.id, visit.updatedAt]));
  let newerCount = 0;
  await readRecordBatches(database, 'visits', async (visits) => {
    newerCount += visits.filter(
      ({ id, updatedAt }) => updatedAt > (updateTimes.get(id) ?? ''),
    ).length;
    await task.yieldIfDue();
  });
  return newerCount;
}
