// jszip holds a whole archive in memory, so it is given one entry at a time.
import JSZip from 'jszip';

import type { FileReader } from '@/adapters/file-store';

import { BackupError } from '../backup-error';
import { concatenateBytes } from '../bytes';
import { TaskCancelledError, type Task } from '../task';
import { parseDirectoryRecord, readCompressedBytes, type ZipEntry } from './zip-directory';
import {
  encodeDirectoryEnd,
  encodeDirectoryRecord,
  encodeLocalHeader,
  END_RECORD,
  readUint,
  type EntryHeader,
} from './zip-records';

declare module 'jszip' {
  interface JSZipObject {
    /** In jszip's API documentation, and missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;

/** Has jszip build an uncompressed entry of `bytes`, and returns its header. */
export async function buildEntryHeader(
  name: string,
  bytes: Uint8Array,
  task: Task,
  date?: Date,
): Promise<EntryHeader> {
  // Without streamFiles, jszip emits nothing until the entry ends, and so cannot be paused.
  const stream = new JSZip()
    .file(name, bytes, { date, createFolders: false })
    .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: true });

  const tailChunks: Uint8Array[] = [];
  await consumeStream(stream, task, (chunk, offset) => {
    if (offset >= bytes.length) tailChunks.push(chunk);
  });
  const tail = concatenateBytes(tailChunks);
  const endOffset = tail.length - END_RECORD.size;
  const directorySize = readUint(tail, endOffset + 12, 4);
  return parseDirectoryRecord(tail.subarray(endOffset - directorySize)).entry;
}

/** Refuses, from its directory record alone, an entry that `extractEntry` must not be given. */
export function assertExtractable(entry: ZipEntry, maxSize: number): void {
  if (entry.isEncrypted) throw new BackupError('encrypted');
  if (entry.method !== STORED_METHOD && entry.method !== DEFLATED_METHOD) {
    throw new BackupError('unsupportedCompression');
  }
  if (Math.max(entry.size, entry.compressedSize) > maxSize) {
    throw new BackupError('entryTooLarge', entry.name);
  }
}

/** Returns the unverified content of `entry`. Inflation stops once it exceeds the declared size. */
export async function extractEntry(
  file: FileReader,
  entry: ZipEntry,
  task: Task,
): Promise<Uint8Array> {
  const compressedBytes = await readCompressedBytes(file, entry);
  // There is nothing to decode, and `loadAsync` would spend as long on each byte as a CRC does.
  if (entry.method === STORED_METHOD) return compressedBytes;

  const archive = createOneEntryArchive(entry, compressedBytes);
  const content = new Uint8Array(entry.size);
  try {
    for (const object of Object.values((await JSZip.loadAsync(archive)).files)) {
      const stream = object.internalStream('uint8array');
      await consumeStream(stream, task, (chunk, offset) => content.set(chunk, offset));
    }
  } catch (error) {
    throw error instanceof TaskCancelledError ? error : new BackupError('damagedEntry', entry.name);
  }
  return content;
}

/** jszip's own `checkCRC32` can be neither paused nor limited in size. */
export async function hasValidCrc(
  entry: ZipEntry,
  content: Uint8Array,
  task: Task,
): Promise<boolean> {
  return (await buildEntryHeader('entry', content, task)).crc32 === entry.crc32;
}

function createOneEntryArchive(entry: ZipEntry, compressedBytes: Uint8Array): Uint8Array {
  const header = { ...entry, name: 'entry' };
  const localHeader = encodeLocalHeader(header);
  const record = encodeDirectoryRecord(header, 0);
  const end = encodeDirectoryEnd(1, localHeader.length + compressedBytes.length, record.length);
  return concatenateBytes([localHeader, compressedBytes, record, end]);
}

/** Pauses `stream` after each chunk, so that `task` can yield or cancel. */
function consumeStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  task: Task,
  onChunk: (chunk: Uint8Array, offset: number) => void,
): Promise<void> {
  let nextOffset = 0;
  async function consumeChunk(chunk: Uint8Array): Promise<void> {
    stream.pause();
    const offset = nextOffset;
    nextOffset += chunk.length;
    onChunk(chunk, offset);
    await task.yieldIfDue();
    stream.resume();
  }

  return new Promise((resolve, reject) => {
    stream
      .on('data', (chunk) => void consumeChunk(chunk).catch(reject))
      .on('error', reject)
      .on('end', () => resolve())
      .resume();
  });
}
