import type { FileDirectory, FileStore } from '@/adapters/file-store';

import { createMemoryDirectory, type MemoryFile } from '../memory-directory';

interface PreviewFileStore extends FileStore {
  /** Loads the photos of earlier page loads. Call it before the first use of `photos`. */
  loadPhotos(): Promise<void>;
}

/** Holds files in memory and mirrors photos to Cache Storage, so that they survive a reload. */
export function createPreviewFileStore(diaryName: string): PreviewFileStore {
  const photoFiles = new Map<string, MemoryFile>();
  const photos = createObjectUrlDirectory(photoFiles);
  const cachePromise = caches.open(`${diaryName}-photos`);

  return {
    async loadPhotos() {
      const cache = await cachePromise;
      for (const request of await cache.keys()) {
        const bytes = await readResponse(cache.match(request));
        photoFiles.set(new URL(request.url).pathname.slice(1), { bytes, modifiedAtMs: 0 });
      }
    },
    photos: {
      ...photos,
      async writeBytes(fileName, bytes) {
        await photos.writeBytes(fileName, bytes);
        await (await cachePromise).put(`/${fileName}`, new Response(bytes.slice()));
      },
      async deleteFile(fileName) {
        await photos.deleteFile(fileName);
        await (await cachePromise).delete(`/${fileName}`);
      },
    },
    temporary: createObjectUrlDirectory(new Map()),
    readCachedCopy: (uri) => readResponse(fetch(uri)),
    deleteCachedCopy: async (uri) => URL.revokeObjectURL(uri),
    deleteAllCachedCopies: async () => undefined,
    readFreeSpace: async () => null,
  };
}

function createObjectUrlDirectory(files: Map<string, MemoryFile>): FileDirectory {
  const objectUrls = new WeakMap<MemoryFile, string>();
  return {
    ...createMemoryDirectory('', files, () => new Date()),
    getUri(fileName) {
      const file = files.get(fileName);
      if (!file) return 'data:image/jpeg,';
      const objectUrl = objectUrls.get(file) ?? URL.createObjectURL(new Blob([file.bytes.slice()]));
      objectUrls.set(file, objectUrl);
      return objectUrl;
    },
  };
}

async function readResponse(response: Promise<Response | undefined>): Promise<Uint8Array> {
  return new Uint8Array((await (await response)?.arrayBuffer()) ?? []);
}
