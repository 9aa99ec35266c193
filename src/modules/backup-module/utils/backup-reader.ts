import type { FileReader } from '@/adapters/file-store';
import type { Photo } from '@/types/records';

import { parseBackupData, type BackupData } from './backup-data';
import { BackupError } from './backup-error';
import {
  DATA_ENTRY,
  MANIFEST_ENTRY,
  migrateData,
  parseManifest,
  PHOTO_ENTRY_PREFIX,
  type BackupManifest,
} from './backup-format';
import {
  MAX_DATA_BYTES,
  MAX_MANIFEST_BYTES,
  MAX_PHOTO_BYTES,
  MAX_TOTAL_PHOTO_BYTES,
} from './backup-limits';
import { TaskCancelledError, type Task } from './task';
import { readZipDirectory, type ZipEntry } from './zip/zip-directory';
import { assertExtractable, extractEntry, hasValidCrc } from './zip/zip-entries';

export interface PhotoEntry {
  photo: Photo;
  entry: ZipEntry;
}

/** A backup of which everything but the content of the photos has been validated. */
export interface CheckedBackup {
  file: FileReader;
  manifest: BackupManifest;
  data: BackupData;
  photoEntries: PhotoEntry[];
  /** Inflated sizes, in bytes, of data.json and of all photos. */
  dataSize: number;
  photoSize: number;
}

const DECODER_CHUNK_BYTES = 65_536;

/** Throws a `BackupError` for any defect that it finds. It does not close `file`. */
export async function readBackup(file: FileReader, task: Task): Promise<CheckedBackup> {
  task.setProgress({ stage: 'reading' });
  const entries = await readZipDirectory(file, task);
  const root = findRootDirectory([...entries.keys()]);

  function getEntry(name: string, maxSize: number): ZipEntry {
    const entry = entries.get(root + name);
    if (!entry) throw new BackupError('missingEntry', name);
    assertExtractable(entry, maxSize);
    return entry;
  }

  const manifest = parseManifest(
    await readJson(file, getEntry(MANIFEST_ENTRY, MAX_MANIFEST_BYTES), task),
  );
  const dataEntry = getEntry(DATA_ENTRY, MAX_DATA_BYTES);
  const json = migrateData(await readJson(file, dataEntry, task), manifest.schemaVersion);
  const data = await parseBackupData(json, manifest.counts, task);

  const photoEntries = data.photos.map((photo) => ({
    photo,
    entry: getEntry(PHOTO_ENTRY_PREFIX + photo.fileName, MAX_PHOTO_BYTES),
  }));
  const photoSize = photoEntries.reduce((size, { entry }) => size + entry.size, 0);
  if (photoSize > MAX_TOTAL_PHOTO_BYTES) throw new BackupError('photosTooLarge');
  return { file, manifest, data, photoEntries, dataSize: dataEntry.size, photoSize };
}

/** A backup that was unzipped and zipped again can be inside a directory. */
function findRootDirectory(entryNames: string[]): string {
  const [manifestName, secondName] = entryNames.filter((name) =>
    `/${name}`.endsWith(`/${MANIFEST_ENTRY}`),
  );
  if (manifestName === undefined) throw new BackupError('notBackup');
  if (secondName !== undefined) throw new BackupError('severalManifests');
  return manifestName.slice(0, -MANIFEST_ENTRY.length);
}

async function readJson(file: FileReader, entry: ZipEntry, task: Task): Promise<unknown> {
  const bytes = await extractEntry(file, entry, task);
  if (!(await hasValidCrc(entry, bytes, task))) throw new BackupError('damagedEntry', entry.name);
  try {
    return JSON.parse(await decodeText(bytes, task));
  } catch (error) {
    throw error instanceof TaskCancelledError ? error : new BackupError('invalidJson', entry.name);
  }
}

/** Decodes in chunks because Expo's `TextDecoder` runs in JavaScript. It drops a byte order mark. */
async function decodeText(bytes: Uint8Array, task: Task): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODER_CHUNK_BYTES) {
    const end = start + DECODER_CHUNK_BYTES;
    parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    await task.yieldIfDue();
  }
  return parts.join('');
}
