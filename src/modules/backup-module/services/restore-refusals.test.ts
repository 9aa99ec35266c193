import {
  createArchive,
  createEditedArchive,
  OTHER_DIARY,
  readDiary,
  restoreArchive,
} from '@test/support/backup-fixtures';
import { createTestDevice } from '@test/support/test-device';
import JSZip from 'jszip';

import { describeBackupError } from '../utils/error-message';

/** Restores over `OTHER_DIARY`, asserts that it is unchanged, and returns the message shown. */
async function readRefusal(archive, prepareDevice?) {
  const device = await createTestDevice(OTHER_DIARY);
  const expectedDiary = await readDiary(device);
  prepareDevice?.(device);

  const [{ reason }] = await Promise.allSettled([restoreArchive(device, await archive)]);

  expect(await readDiary(device)).toEqual(expectedDiary);
  expect([...device.photoFiles.keys()]).toEqual(['other-photo.jpg']);
  return describeBackupError(reason);
}

async function flipBitAt(text) {
  const archive = Buffer.from(await createArchive());
  archive[archive.indexOf(text) + text.length - 1] ^= 1;
  return new Uint8Array(archive);
}

/** Writes a 16- or 32-bit field of the directory record of data.json. */
async function patchDataRecord(fieldOffset, byteCount, value) {
  const archive = Buffer.from(
    await createEditedArchive(() => undefined, { compression: 'DEFLATE' }),
  );
  archive.writeUIntLE(value, archive.lastIndexOf('data.json') - 46 + fieldOffset, byteCount);
  return new Uint8Array(archive);
}

function zipFile(name, content) {
  return new JSZip().file(name, content).generateAsync({ type: 'uint8array' });
}

test.each([
  ['an empty file', () => new Uint8Array(), "This isn't a zip file"],
  [
    'a text file',
    () => new TextEncoder().encode('name,cuisine\nForno Vecchio,Pizza'),
    "This isn't a zip file",
  ],
  [
    'a truncated file',
    async () => (await createArchive()).slice(0, -30),
    'This file is incomplete',
  ],
  [
    'a file without its start',
    async () => (await createArchive()).slice(100),
    'This zip file is damaged',
  ],
  ['a zip without a manifest', () => zipFile('notes.txt', 'text'), "isn't a Dishmark backup"],
  [
    "another app's manifest",
    () => zipFile('manifest.json', '{"name":"extension"}'),
    "isn't a Dishmark backup",
  ],
  ['a flipped bit in data.json', () => flipBitAt('"billMinor":4'), 'is damaged (data.json)'],
  ['a flipped bit in the manifest', () => flipBitAt('"visits": 3'), 'is damaged (manifest.json)'],
  [
    'a flipped bit in a photo with a digest',
    () => flipBitAt('photo-2.jpgphoto'),
    'is damaged (photos/photo-2.jpg)',
  ],
  [
    'a flipped bit in a photo without a digest',
    () => flipBitAt('photo-4.jpgphoto'),
    'is damaged (photos/photo-4.jpg)',
  ],
  ['an encrypted entry', () => patchDataRecord(8, 2, 1), 'has a password'],
  ['a bzip2 entry', () => patchDataRecord(10, 2, 12), 'is compressed in a way'],
  [
    'a data.json above the limit',
    () => patchDataRecord(24, 4, 200_000_001),
    'larger than a backup allows (data.json)',
  ],
  [
    'an entry that inflates beyond its declared size',
    () => patchDataRecord(24, 4, 100),
    'is damaged (data.json)',
  ],
])('%s is refused', async (_description, createFile, expectedText) => {
  expect(await readRefusal(createFile())).toContain(expectedText);
});

test.each([
  [
    'a newer version',
    ({ manifest }) => Object.assign(manifest, { schemaVersion: 2, counts: null }),
    'Update the app',
  ],
  ['no date', ({ manifest }) => delete manifest.createdAt, '(manifest.createdAt)'],
  ['a second manifest', ({ zip }) => zip.file('copy/manifest.json', '{}'), 'more than one backup'],
  ['a wrong count', ({ manifest }) => (manifest.counts.visits = 4), 'the number of visits'],
  [
    'a missing photo',
    ({ zip }) => zip.remove('photos/photo-3.jpg'),
    'missing from this backup (photos/photo-3.jpg)',
  ],
  [
    'a replaced photo',
    ({ zip }) => zip.file('photos/photo-1.jpg', 'other'),
    'is damaged (photos/photo-1.jpg)',
  ],
  [
    'malformed JSON',
    ({ zip }) => zip.file('data.json', '{"places":['),
    'valid JSON in UTF-8 (data.json)',
  ],
  [
    'text in Latin-1',
    ({ zip }) => zip.file('data.json', new Uint8Array([34, 0xe9, 34])),
    'valid JSON in UTF-8 (data.json)',
  ],
  ['a missing table', ({ data }) => delete data.items, '(data.items)'],
  ['a null record', ({ data }) => (data.places[0] = null), '(places[0].name)'],
  ['a rating of 6', ({ data }) => (data.visits[1].ratingFood = 6), '(visits[1].ratingFood)'],
  [
    'a javascript: website',
    ({ data }) => (data.places[0].website = 'javascript:void(0)'),
    '(places[0].website)',
  ],
  [
    'an unknown default currency',
    ({ data }) => (data.settings.defaultCurrency = 'ZZZ'),
    '(settings.defaultCurrency)',
  ],
  ['a duplicate id', ({ data }) => (data.visits[1].id = 'visit-1'), 'the same ID (visits[1].id)'],
  [
    'a duplicate externalId',
    ({ data }) => data.places.forEach((place) => (place.externalId = 'fake:1')),
    'the same ID (places[1].externalId)',
  ],
  [
    'a visit without its place',
    ({ data }) => (data.visits[2].placeId = 'absent'),
    "isn't in this backup (visits[2].placeId)",
  ],
  [
    'an item without its visit',
    ({ data }) => (data.items[0].visitId = 'absent'),
    "isn't in this backup (items[0].visitId)",
  ],
  [
    'an item at another place than its visit',
    ({ data }) => (data.items[0].placeId = 'place-2'),
    '(items[0].placeId)',
  ],
  [
    'a photo without its owner',
    ({ data }) => (data.photos[0].ownerType = 'item'),
    "isn't in this backup (photos[0].ownerId)",
  ],
  [
    'two photos of one item',
    ({ data }) => Object.assign(data.photos[3], { ownerType: 'item', ownerId: 'item-1' }),
    'more than one (photos[3])',
  ],
])('a backup with %s is refused', async (_description, edit, expectedText) => {
  expect(await readRefusal(createEditedArchive(edit))).toContain(expectedText);
});

test('too little free space is refused with the amount to free', async () => {
  const message = await readRefusal(createArchive(), (device) =>
    device.files.readFreeSpace.mockResolvedValue(20_000_000),
  );

  expect(message).toBe("This phone's storage is too full. Free up 30\u00a0MB, then try again.");
});

test('a disk that fills during extraction is named as the cause', async () => {
  const message = await readRefusal(createArchive(), ({ files }) => {
    files.photos.writeBytes = jest
      .fn()
      .mockImplementationOnce(files.photos.writeBytes)
      .mockRejectedValue(new Error('ENOSPC'));
  });

  expect(message).toContain("This phone's storage may be full");
});
