import type { DiaryRecords, Photo } from '@/types/records';

import { buildPhoto } from './record-builders';

export const PICTURE_NAMES = [
  'burrata',
  'curry',
  'dumplings',
  'flat-white',
  'lemon-tart',
  'pad-thai',
  'pizza',
  'ramen',
  'sushi',
] as const;

export type PictureName = (typeof PICTURE_NAMES)[number];

export interface SampleDiary extends DiaryRecords {
  /** The illustration to write to each photo's file, by photo id. Other photos get no file. */
  pictures: Map<string, PictureName>;
}

export function createEmptySample(): SampleDiary {
  return { places: [], visits: [], items: [], photos: [], pictures: new Map() };
}

export function addPicture(diary: SampleDiary, picture: PictureName, fields: Partial<Photo>): void {
  const photo = buildPhoto({ id: `photo-${diary.photos.length}`, ...fields });
  diary.photos.push(photo);
  diary.pictures.set(photo.id, picture);
}
