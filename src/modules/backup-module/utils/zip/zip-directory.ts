import type { FileReader } from '@/adapters/file-store';

import { BackupError } from '../backup-error';
import { MAX_DIRECTORY_BYTES, MAX_ENTRY_COUNT } from '../backup-limits';
import type { Task } from '../task';
import {
  DIRECTORY_RECORD,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  readUint,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR,
  type EntryHeader,
} from './zip-records';

export interface ZipEntry extends EntryHeader {
  isEncrypted: boolean;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  size: number;
  offset: number;
}

/** The end record can be followed by a comment of up to `MAX_UINT16` bytes. */
const MAX_TAIL_BYTES = ZIP64_LOCATOR.size + END_RECORD.size + MAX_UINT16;

/** Returns the entries by name. Names are only keys: none is ever used as a path. */
export async function readZipDirectory(
  file: FileReader,
  task: Task,
): Promise<Map<string, ZipEntry>> {
  const { entryCount, size, offset } = await locateDirectory(file);
  if (entryCount > MAX_ENTRY_COUNT || size > MAX_DIRECTORY_BYTES) {
    throw new BackupError('tooManyEntries');
  }

  let records = await readExactRange(file, offset, size);
  const entries = new Map<string, ZipEntry>();
  for (let index = 0; index < entryCount; index++) {
    const { entry, recordSize } = parseDirectoryRecord(records);
    entries.set(entry.name, entry);
    records = records.subarray(recordSize);
    await task.yieldIfDue();
  }
  return entries;
}

export function parseDirectoryRecord(bytes: Uint8Array): { entry: ZipEntry; recordSize: number } {
  if (readUint(bytes, 0, 4) !== DIRECTORY_RECORD.signature) throw new BackupError('damagedZip');
  const nameEnd = DIRECTORY_RECORD.size + readUint(bytes, 28, 2);
  const extraEnd = nameEnd + readUint(bytes, 30, 2);
  const name = new TextDecoder().decode(bytes.subarray(DIRECTORY_RECORD.size, nameEnd));

  // The ZIP64 field holds only the values that overflow: size, compressed size, then offset.
  const zip64Values = findZip64Values(bytes.subarray(nameEnd, extraEnd));
  let zip64Index = 0;
  function readWideField(offset: number): number {
    const value = readUint(bytes, offset, 4);
    return value === MAX_UINT32 ? readUint(zip64Values, 8 * zip64Index++, 8) : value;
  }

  const entry = {
    // Some Windows tools write backslashes.
    name: name.replaceAll('\\', '/'),
    isEncrypted: (readUint(bytes, 8, 2) & 1) === 1,
    method: readUint(bytes, 10, 2),
    modifiedAt: readUint(bytes, 12, 4),
    crc32: readUint(bytes, 16, 4),
    size: readWideField(24),
    compressedSize: readWideField(20),
    headerOffset: readWideField(42),
  };
  return { entry, recordSize: extraEnd + readUint(bytes, 32, 2) };
}

/** Returns the bytes of `entry` as they are in the archive, before any decompression. */
export async function readCompressedBytes(file: FileReader, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readExactRange(file, entry.headerOffset, LOCAL_HEADER.size);
  const headerSize = LOCAL_HEADER.size + readUint(header, 26, 2) + readUint(header, 28, 2);
  return readExactRange(file, entry.headerOffset + headerSize, entry.compressedSize);
}

async function locateDirectory(file: FileReader): Promise<DirectoryLocation> {
  const tailSize = Math.min(file.size, MAX_TAIL_BYTES);
  const tail = await readExactRange(file, file.size - tailSize, tailSize);
  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && readUint(tail, endOffset, 4) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) throw new BackupError((await hasZipSignature(file)) ? 'truncated' : 'notZip');

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset < 0 || readUint(tail, locatorOffset, 4) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: readUint(tail, endOffset + 10, 2),
      size: readUint(tail, endOffset + 12, 4),
      offset: readUint(tail, endOffset + 16, 4),
    };
  }

  const recordOffset = readUint(tail, locatorOffset + 8, 8);
  const record = await readExactRange(file, recordOffset, ZIP64_END_RECORD.size);
  if (readUint(record, 0, 4) !== ZIP64_END_RECORD.signature) throw new BackupError('damagedZip');
  return {
    entryCount: readUint(record, 32, 8),
    size: readUint(record, 40, 8),
    offset: readUint(record, 48, 8),
  };
}

async function hasZipSignature(file: FileReader): Promise<boolean> {
  return file.size >= 4 && readUint(await file.readRange(0, 4), 0, 4) === LOCAL_HEADER.signature;
}

function findZip64Values(extraFields: Uint8Array): Uint8Array {
  for (let offset = 0; offset + 4 <= extraFields.length;) {
    const end = offset + 4 + readUint(extraFields, offset + 2, 2);
    if (readUint(extraFields, offset, 2) === ZIP64_EXTRA_ID)
      return extraFields.subarray(offset + 4, end);
    offset = end;
  }
  return new Uint8Array();
}

async function readExactRange(
  file: FileReader,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > file.size) throw new BackupError('damagedZip');
  return file.readRange(offset, length);
}
