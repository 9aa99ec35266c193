import type { PickedImage } from '@/adapters/photo-picker';
import type { Runtime, ServiceContext } from '@/context/runtime';
import type { PhotoFile } from '@/types/records';

import { parseExifTime } from '../utils/exif-time';

export type PhotoImportContext = ServiceContext & Pick<Runtime, 'encodeJpeg'>;

/**
 * Stores each of `images` as a JPEG in the photo directory, and skips one that fails.
 * They are processed one at a time, so that only one is ever decoded in memory.
 */
export async function importPhotos(
  context: PhotoImportContext,
  images: PickedImage[],
  onImported: (photo: PhotoFile) => void,
): Promise<{ failureCount: number }> {
  let failureCount = 0;
  for (const image of images) {
    const [outcome] = await Promise.allSettled([importPhoto(context, image)]);
    if (outcome.status === 'fulfilled') onImported(outcome.value);
    else failureCount += 1;
  }
  return { failureCount };
}

async function importPhoto(
  { files, encodeJpeg, computeSha256, createId, getNow }: PhotoImportContext,
  image: PickedImage,
): Promise<PhotoFile> {
  const cachedUris = [image.uri];
  try {
    const { uri, width, height } = await encodeJpeg(image.uri);
    cachedUris.push(uri);
    const bytes = await files.readCachedCopy(uri);
    const id = createId();
    const fileName = `${id}.jpg`;
    await files.photos.writeBytes(fileName, bytes);

    const exifTime = parseExifTime(image.exifDateTime);
    const takenAt = (exifTime ? new Date(exifTime) : getNow()).toISOString();
    return { id, fileName, width, height, takenAt, sha256: await computeSha256(bytes) };
  } finally {
    await Promise.allSettled(cachedUris.map((uri) => files.deleteCachedCopy(uri)));
  }
}
