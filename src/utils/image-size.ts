import { MAX_PHOTO_EDGE_PX } from '@/constants/limits';

/**
 * Returns the one edge to resize to, or null if the image is small enough.
 * The manipulator distorts an image when it is given both edges, and it also upscales.
 */
export function calculateResize(
  width: number,
  height: number,
): { width: number } | { height: number } | null {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE_PX) return null;
  return width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
}
