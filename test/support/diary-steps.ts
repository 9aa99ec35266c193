import { readAllRecords } from '@test/support/record-reader';

import { enterText, pressButton, pressTab } from './render-app';
import type { TestDevice } from './test-device';

/** Steps from the Places tab, for a diary that has the default place of `buildPlace`. */
export function openPlace(): Promise<void> {
  return pressButton(/^Harbour Noodle Bar/);
}

export async function openNewVisit(): Promise<void> {
  await openPlace();
  await pressButton('Add visit');
}

/** `day` is the start of the visit's row, by default the date of `buildVisit`. */
export async function openVisit(day = '1 Jun 2026'): Promise<void> {
  await openPlace();
  await pressTab('Visits');
  await pressButton(new RegExp(`^${day}`));
}

/** Leaves the new item open in the Visit Editor. */
export async function startItem(name: string): Promise<void> {
  await pressButton('Add dish or drink');
  await enterText('Dish or drink', name);
}

/** Answers the library picker with one image per EXIF date. */
export async function addLibraryPhotos(
  device: TestDevice,
  exifDateTimes: (string | null)[],
  buttonName = 'Add photo',
): Promise<void> {
  const images = exifDateTimes.map((exifDateTime) => ({
    uri: device.addCachedCopy('HEIC'),
    exifDateTime,
  }));
  device.photoPicker.pickFromLibrary.mockResolvedValueOnce(images);
  await pressButton(buttonName);
  await pressButton('Choose from library');
}

/** Presses Save visit and returns all the records. */
export async function saveAndReadRecords(device: TestDevice) {
  await pressButton('Save visit');
  return readAllRecords(device.database);
}
