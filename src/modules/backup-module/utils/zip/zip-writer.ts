import type { FileWriter } from '@/adapters/file-store';

import { concatenateBytes } from '../bytes';
import type { Task } from '../task';
import { buildEntryHeader } from './zip-entries';
import { encodeDirectoryEnd, encodeDirectoryRecord, encodeLocalHeader } from './zip-records';

export interface ZipWriter {
  /** `name` must be ASCII. */
  addEntry(name: string, bytes: Uint8Array): Promise<void>;
  /** Ends the archive and returns its size. */
  writeDirectory(): Promise<number>;
}

/** Appends uncompressed entries to `file`. Their time is the UTC wall-clock time of `date`. */
export function createZipWriter(file: FileWriter, date: Date, task: Task): ZipWriter {
  const directoryRecords: Uint8Array[] = [];
  let fileSize = 0;

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    await file.appendBytes(bytes);
    fileSize += bytes.length;
  }

  return {
    async addEntry(name, bytes) {
      const header = await buildEntryHeader(name, bytes, task, date);
      directoryRecords.push(encodeDirectoryRecord(header, fileSize));
      await appendBytes(encodeLocalHeader(header));
      await appendBytes(bytes);
    },
    async writeDirectory() {
      const directory = concatenateBytes(directoryRecords);
      const end = encodeDirectoryEnd(directoryRecords.length, fileSize, directory.length);
      await appendBytes(directory);
      await appendBytes(end);
      return fileSize;
    },
  };
}
