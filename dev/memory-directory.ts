import type { FileDirectory, FileReader } from '@/adapters/file-store';
import { concatenateBytes } from '@/modules/backup-module/utils/bytes';

export interface MemoryFile {
  bytes: Uint8Array;
  modifiedAtMs: number;
}

/** A `FileDirectory` over `files`, for the browser preview and the tests. */
export function createMemoryDirectory(
  directoryUri: string,
  files: Map<string, MemoryFile>,
  getNow: () => Date,
): FileDirectory {
  async function writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    files.set(fileName, { bytes: bytes.slice(), modifiedAtMs: getNow().getTime() });
  }

  return {
    getUri: (fileName) => directoryUri + fileName,
    listFileNames: async () => [...files.keys()],
    async readFileInfo(fileName) {
      const file = files.get(fileName);
      return file ? { size: file.bytes.length, modifiedAtMs: file.modifiedAtMs } : null;
    },
    readTotalSize: async () =>
      [...files.values()].reduce((size, file) => size + file.bytes.length, 0),
    async readBytes(fileName) {
      const file = files.get(fileName);
      if (!file) throw new Error(`File ${directoryUri}${fileName} does not exist`);
      return file.bytes;
    },
    writeBytes,
    async openWriter(fileName) {
      const chunks: Uint8Array[] = [];
      await writeBytes(fileName, new Uint8Array());
      return {
        appendBytes: async (bytes) => void chunks.push(bytes.slice()),
        close: () => writeBytes(fileName, concatenateBytes(chunks)),
      };
    },
    deleteFile: async (fileName) => void files.delete(fileName),
  };
}

export function createMemoryReader(bytes: Uint8Array): FileReader {
  return {
    size: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
    close: async () => undefined,
  };
}
