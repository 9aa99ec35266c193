import { buildItem, buildPhoto, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { readAllRecords } from '@test/support/record-reader';
import { createMemoryReader } from '@dev/memory-directory';
import JSZip from 'jszip';
import { createHash } from 'node:crypto';

import { writeBackupFile } from '@/modules/backup-module/services/backup-service';
import { applyRestore, planRestore } from '@/modules/backup-module/services/restore-service';
import { createTask } from '@/modules/backup-module/utils/task';

import { createTestDevice } from './test-device';

/** The test device writes each photo's file name as its content. */
function buildPhotoWithDigest(fields) {
  const sha256 = createHash('sha256').update(`${fields.id}.jpg`).digest('hex');
  return buildPhoto({ ...fields, sha256 });
}

/** 2 places, 3 visits, 2 items and 4 photos, of which photo-4 has no digest. */
export const BACKED_UP_DIARY = {
  places: [
    buildPlace({ cuisine: 'Noodles', notes: 'Ask for the "window" table' }),
    buildPlace({ id: 'place-2', name: '麺屋 Phở 🍜', lat: 35.68, lng: 139.76 }),
  ],
  visits: [
    buildVisit({ ratingFood: 4, billMinor: 4000, tipMinor: 500 }),
    buildVisit({ id: 'visit-2', visitedAt: '2026-07-01T12:00:00.000Z' }),
    buildVisit({ id: 'visit-3', placeId: 'place-2', currency: 'JPY', utcOffsetMinutes: 540 }),
  ],
  items: [
    buildItem({ flag: 'orderAgain' }),
    buildItem({ id: 'item-2', name: 'Tea', kind: 'drink', sortIndex: 1 }),
  ],
  photos: [
    buildPhotoWithDigest({ id: 'photo-1' }),
    buildPhotoWithDigest({ id: 'photo-2', sortIndex: 1 }),
    buildPhotoWithDigest({ id: 'photo-3', ownerType: 'item', ownerId: 'item-1' }),
    buildPhoto({ id: 'photo-4', ownerId: 'visit-3' }),
  ],
};

/** A diary that shares no record with `BACKED_UP_DIARY`. */
export const OTHER_DIARY = {
  places: [buildPlace({ id: 'other-place', name: 'Forno Vecchio' })],
  visits: [buildVisit({ id: 'other-visit', placeId: 'other-place' })],
  photos: [buildPhoto({ id: 'other-photo', ownerId: 'other-visit' })],
};

/** Returns a device with `OTHER_DIARY` and a draft that has one photo file. */
export async function createDeviceWithDraft() {
  const device = await createTestDevice(OTHER_DIARY);
  await device.files.photos.writeBytes('draft.jpg', new Uint8Array([1, 2, 3]));
  await device.database.run(
    `INSERT INTO drafts (id, placeId, content, photoFileNames, updatedAt)
     VALUES ('other-place', 'other-place', '{}', '["draft.jpg"]', '2027-01-01T00:00:00.000Z')`,
  );
  return device;
}

export async function createArchive(device?): Promise<Uint8Array> {
  const source = device ?? (await createTestDevice(BACKED_UP_DIARY));
  const { fileName } = await writeBackupFile(source, createTask());
  return source.files.temporary.readBytes(fileName);
}

/** Unzips a backup of `BACKED_UP_DIARY`, calls `edit({ zip, manifest, data })` and zips it again. */
export async function createEditedArchive(edit, options = {}): Promise<Uint8Array> {
  const zip = await JSZip.loadAsync(await createArchive());
  const documents = {};
  for (const name of ['manifest', 'data']) {
    documents[name] = JSON.parse(await zip.file(`${name}.json`).async('string'));
    zip.remove(`${name}.json`);
  }
  await edit({ zip, ...documents });
  for (const [name, json] of Object.entries(documents)) {
    if (!zip.file(`${name}.json`)) zip.file(`${name}.json`, JSON.stringify(json));
  }
  return zip.generateAsync({ type: 'uint8array', ...options });
}

export function createDocument(bytes: Uint8Array) {
  return {
    name: 'backup.zip',
    size: bytes.length,
    openReader: async () => createMemoryReader(bytes),
  };
}

export async function restoreArchive(device, bytes: Uint8Array, task = createTask()) {
  await applyRestore(device, await planRestore(device, createDocument(bytes), task), task);
}

/** Returns every record, with the content of each photo in place of its file name. */
export async function readDiary(device) {
  const records = await readAllRecords(device.database);
  const photos = records.photos.map(({ fileName, ...photo }) => ({
    ...photo,
    content: Buffer.from(device.photoFiles.get(fileName).bytes).toString('latin1'),
  }));
  return { ...records, photos };
}
