import type { FileDirectory } from '@/adapters/file-store';
import type { SharedFile } from '@/adapters/sharing';
import type { ServiceContext } from '@/context/runtime';
import { writeSettings } from '@/database/settings-repository';
import type { Photo } from '@/types/records';
import { toLocalTime } from '@/utils/dates';
import { assertFreeSpace } from '@/utils/free-space';

import { countRows, readDatabaseSize } from '../repository/backup-repository';
import { BackupError } from '../utils/backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  DATA_ENTRY,
  MANIFEST_ENTRY,
  PHOTO_ENTRY_PREFIX,
  type BackupManifest,
} from '../utils/backup-format';
import { MAX_DATA_BYTES, MAX_ENTRY_COUNT } from '../utils/backup-limits';
import { encodeText } from '../utils/bytes';
import type { Task } from '../utils/task';
import { createZipWriter, type ZipWriter } from '../utils/zip/zip-writer';
import { encodeData, readSnapshot, type Snapshot } from './snapshot-service';

export interface BackupFile extends SharedFile {
  manifest: BackupManifest;
  size: number;
  /** Photos whose file was missing, and which are therefore not in the backup. */
  missingPhotoCount: number;
}

export interface StorageUse {
  photoCount: number;
  byteCount: number;
}

const JSON_ENTRY_COUNT = 2;

export async function readStorageUse({ database, files }: ServiceContext): Promise<StorageUse> {
  return {
    photoCount: await countRows(database, 'photos'),
    byteCount: (await readDatabaseSize(database)) + (await files.photos.readTotalSize()),
  };
}

/** Writes a backup to the temporary directory. A failure or cancellation leaves no file. */
export async function writeBackupFile(context: ServiceContext, task: Task): Promise<BackupFile> {
  const { temporary } = context.files;
  const { photoCount, byteCount } = await readStorageUse(context);
  if (photoCount + JSON_ENTRY_COUNT > MAX_ENTRY_COUNT) throw new BackupError('tooManyEntries');
  assertFreeSpace(byteCount, await context.files.readFreeSpace());

  const snapshot = await readSnapshot(context, task);
  const fileName = createFileName(snapshot.createdAt);
  const file = await temporary.openWriter(fileName);
  try {
    const zip = createZipWriter(file, new Date(`${toLocalTime(snapshot.createdAt)}Z`), task);
    const manifest = await writeEntries(context, zip, snapshot, task);
    const size = await zip.writeDirectory();
    await file.close();
    return {
      uri: temporary.getUri(fileName),
      fileName,
      mimeType: 'application/zip',
      manifest,
      size,
      missingPhotoCount: snapshot.counts.photos - manifest.counts.photos,
    };
  } catch (error) {
    await Promise.allSettled([file.close()]);
    await discardBackupFile(context, fileName);
    throw error;
  }
}

/** Call it once `backup` is stored outside the app: the next launch deletes the cached file. */
export function recordBackup({ database }: ServiceContext, backup: BackupFile): Promise<void> {
  return writeSettings(database, { lastBackupAt: backup.manifest.createdAt });
}

/** Never rejects: the next launch deletes a file that is left. */
export async function discardBackupFile(
  { files }: ServiceContext,
  fileName: string,
): Promise<void> {
  await Promise.allSettled([files.temporary.deleteFile(fileName)]);
}

/** Photos go first, so that data.json and the manifest list exactly those that were written. */
async function writeEntries(
  { files, computeSha256 }: ServiceContext,
  zip: ZipWriter,
  snapshot: Snapshot,
  task: Task,
): Promise<BackupManifest> {
  const photos: Photo[] = [];
  for (const [index, photo] of snapshot.photos.entries()) {
    task.setProgress({
      stage: 'addingPhotos',
      completedCount: index,
      totalCount: snapshot.photos.length,
    });
    await task.yieldIfDue();
    const bytes = await readBytesIfPresent(files.photos, photo.fileName);
    if (!bytes) continue;
    await zip.addEntry(PHOTO_ENTRY_PREFIX + photo.fileName, bytes);
    // With its stored digest, one file that changed on disk would make restore refuse the backup.
    photos.push({ ...photo, sha256: photo.sha256 && (await computeSha256(bytes)) });
  }

  task.setProgress({ stage: 'addingRecords' });
  const data = await encodeData(snapshot, photos, task);
  if (data.length > MAX_DATA_BYTES) throw new BackupError('entryTooLarge', DATA_ENTRY);
  await zip.addEntry(DATA_ENTRY, data);

  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt: snapshot.createdAt.toISOString(),
    counts: { ...snapshot.counts, photos: photos.length },
  };
  await zip.addEntry(MANIFEST_ENTRY, encodeText(JSON.stringify(manifest, null, 2)));
  return manifest;
}

/** Resolves to null for a missing file. A file that exists and cannot be read is an error. */
async function readBytesIfPresent(
  directory: FileDirectory,
  fileName: string,
): Promise<Uint8Array | null> {
  try {
    return await directory.readBytes(fileName);
  } catch (error) {
    if (await directory.readFileInfo(fileName)) throw error;
    return null;
  }
}

/** Includes the seconds, so that a backup never replaces one that a receiver is still reading. */
function createFileName(createdAt: Date): string {
  const seconds = createdAt.toISOString().slice(17, 19);
  return `Dishmark-backup-${toLocalTime(createdAt).replace('T', '-').replace(':', '')}${seconds}.zip`;
}
