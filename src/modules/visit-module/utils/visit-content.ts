import type { z } from 'zod';

import type { itemFieldsSchema, PhotoFile, visitFieldsSchema } from '@/types/records';

/** The visit that an editor or a draft is for. A new visit has no `visitId`. */
export interface VisitTarget {
  placeId: string;
  visitId?: string;
}

export interface ItemContent extends z.output<typeof itemFieldsSchema> {
  photo: PhotoFile | null;
}

/** Everything that a diner enters for one visit. */
export interface VisitContent extends z.output<typeof visitFieldsSchema> {
  photos: PhotoFile[];
  items: ItemContent[];
}

/** Returns the files of the visit's own photos, then those of its items. */
export function listPhotoFileNames({
  photos,
  items,
}: {
  photos: PhotoFile[];
  items: { photo: PhotoFile | null }[];
}): string[] {
  return [...photos, ...items.flatMap((item) => item.photo ?? [])].map((photo) => photo.fileName);
}
