import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

export interface FileReader {
  size: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileInfo {
  size: number;
  modifiedAtMs: number;
}

/** A flat directory. Store file names and never URIs: the iOS container moves on each update. */
export interface FileDirectory {
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Resolves to null for a missing file. */
  readFileInfo(fileName: string): Promise<FileInfo | null>;
  readTotalSize(): Promise<number>;
  readBytes(fileName: string): Promise<Uint8Array>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  openWriter(fileName: string): Promise<FileWriter>;
  /** Succeeds for a missing file. */
  deleteFile(fileName: string): Promise<void>;
}

export interface FileStore {
  photos: FileDirectory;
  /** Files for the share sheet. A receiver can read them late, so the next launch deletes them. */
  temporary: FileDirectory;
  /** Reads a file that a picker, the image encoder or the printer left in the cache. */
  readCachedCopy(uri: string): Promise<Uint8Array>;
  /** Does nothing for a `uri` outside the cache directory. */
  deleteCachedCopy(uri: string): Promise<void>;
  deleteAllCachedCopies(): Promise<void>;
  /** Resolves to null where the system does not report it. */
  readFreeSpace(): Promise<number | null>;
}

const LIBRARY_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

export function createFileStore(diaryName: string): FileStore {
  return {
    photos: createFileDirectory(new Directory(Paths.document, `${diaryName}-photos`)),
    temporary: createFileDirectory(new Directory(Paths.cache, `${diaryName}-temporary`)),
    readCachedCopy: (uri) => new File(uri).bytes(),
    async deleteCachedCopy(uri) {
      if (uri.startsWith(Paths.cache.uri)) await deleteAsync(uri, { idempotent: true });
    },
    async deleteAllCachedCopies() {
      for (const name of LIBRARY_CACHE_DIRECTORIES) {
        await deleteAsync(new Directory(Paths.cache, name).uri, { idempotent: true });
      }
    },
    readFreeSpace: async () => Paths.availableDiskSpace ?? null,
  };
}

/** `file` must be local: a handle cannot be opened on a `content://` URI. */
export function openFileReader(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async readRange(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

/** Listing, sizing and deleting use the legacy API, which runs off the JavaScript thread. */
function createFileDirectory(directory: Directory): FileDirectory {
  const directoryUri = directory.uri.replace(/\/?$/, '/');
  const getUri = (fileName: string): string => directoryUri + encodeURIComponent(fileName);

  async function openWriter(fileName: string): Promise<FileWriter> {
    const file = new File(getUri(fileName));
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  }

  return {
    getUri,
    listFileNames: async () => (directory.exists ? readDirectoryAsync(directoryUri) : []),
    async readFileInfo(fileName) {
      const info = await getInfoAsync(getUri(fileName));
      return info.exists ? { size: info.size, modifiedAtMs: info.modificationTime * 1000 } : null;
    },
    async readTotalSize() {
      const info = await getInfoAsync(directoryUri);
      return info.exists ? info.size : 0;
    },
    readBytes: (fileName) => new File(getUri(fileName)).bytes(),
    // On Android, `File.write` ignores a short write, so a full disk would truncate the file silently.
    async writeBytes(fileName, bytes) {
      const writer = await openWriter(fileName);
      try {
        await writer.appendBytes(bytes);
      } finally {
        await writer.close();
      }
    },
    openWriter,
    deleteFile: (fileName) => deleteAsync(getUri(fileName), { idempotent: true }),
  };
}
