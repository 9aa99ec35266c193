import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { calculateResize } from '@/utils/image-size';

export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

const JPEG_QUALITY = 0.8;

/** Writes an upright JPEG to the cache. It always re-encodes: a source can be HEIC or hold GPS data. */
export async function encodeJpeg(sourceUri: string): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The picker's size ignores the EXIF orientation, so the size is read from a rendered image.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const resize = calculateResize(image.width, image.height);
    if (resize) {
      image = await context.resize(resize).renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
