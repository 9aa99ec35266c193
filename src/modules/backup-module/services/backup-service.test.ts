import {
  BACKED_UP_DIARY,
  createArchive,
  readDiary,
  restoreArchive,
} from '@test/support/backup-fixtures';
import { createTestDevice } from '@test/support/test-device';
import JSZip from 'jszip';

import { readSettings } from '@/database/settings-repository';
import { deletePlace } from '@/modules/place-module/services/place-service';
import { InsufficientSpaceError } from '@/utils/free-space';

import { createTask, TaskCancelledError } from '../utils/task';
import { writeBackupFile } from './backup-service';

async function readEntryJson(name) {
  const zip = await JSZip.loadAsync(await createArchive());
  return JSON.parse(await zip.file(name).async('string'));
}

test('the archive holds the photos, data.json and manifest.json with valid CRCs', async () => {
  const zip = await JSZip.loadAsync(await createArchive(), { checkCRC32: true });

  expect(Object.keys(zip.files)).toEqual([
    'photos/photo-1.jpg',
    'photos/photo-2.jpg',
    'photos/photo-3.jpg',
    'photos/photo-4.jpg',
    'data.json',
    'manifest.json',
  ]);
});

test('the manifest has the format, version, date and counts', async () => {
  expect(await readEntryJson('manifest.json')).toEqual({
    format: 'diary-backup',
    schemaVersion: 1,
    createdAt: expect.stringMatching(/^2027-01-10T12:00:00\.\d{3}Z$/),
    counts: { places: 2, visits: 3, items: 2, photos: 4 },
  });
});

test('data.json holds every table and the settings, and no derived column', async () => {
  expect(await readEntryJson('data.json')).toEqual({
    ...BACKED_UP_DIARY,
    settings: {
      defaultCurrency: 'GBP',
      defaultTipPercent: 12.5,
      appearance: 'system',
      lastBackupAt: null,
      schemaVersion: 1,
    },
  });
});

test('the file is named for the local date and time', async () => {
  const backup = await writeBackupFile(await createTestDevice(), createTask());

  expect(backup.fileName).toBe('Dishmark-backup-2027-01-10-150000.zip');
});

test('writing the file does not yet count as a backup', async () => {
  const device = await createTestDevice(BACKED_UP_DIARY);

  await writeBackupFile(device, createTask());

  expect((await readSettings(device.database)).lastBackupAt).toBeNull();
});

test('a backup with a missing photo file restores without that photo', async () => {
  const source = await createTestDevice(BACKED_UP_DIARY);
  source.photoFiles.delete('photo-2.jpg');
  const target = await createTestDevice();

  await restoreArchive(target, await createArchive(source));

  expect((await readDiary(target)).photos.map(({ id }) => id)).toEqual([
    'photo-1',
    'photo-3',
    'photo-4',
  ]);
});

test('a photo file that no longer matches its digest does not make the backup unrestorable', async () => {
  const source = await createTestDevice(BACKED_UP_DIARY);
  await source.files.photos.writeBytes('photo-1.jpg', new TextEncoder().encode('changed'));
  const target = await createTestDevice();

  await restoreArchive(target, await createArchive(source));

  expect((await readDiary(target)).photos[0].content).toBe('changed');
});

test('a place deleted during the backup stays in it, without the photos that were not yet read', async () => {
  const source = await createTestDevice(BACKED_UP_DIARY);
  const { readBytes } = source.files.photos;
  source.files.photos.readBytes = async (fileName) => {
    if (fileName === 'photo-2.jpg') await deletePlace(source, 'place-1');
    return readBytes(fileName);
  };
  const target = await createTestDevice();

  await restoreArchive(target, await createArchive(source));

  expect(await readDiary(target)).toMatchObject({
    ...BACKED_UP_DIARY,
    photos: [{ id: 'photo-1' }, { id: 'photo-4' }],
  });
});

test('a photo file that exists and cannot be read fails the backup', async () => {
  const device = await createTestDevice(BACKED_UP_DIARY);
  device.files.photos.readBytes = () => Promise.reject(new Error('I/O error'));

  await expect(writeBackupFile(device, createTask())).rejects.toThrow('I/O error');
});

test('a cancelled backup leaves no file', async () => {
  const device = await createTestDevice(BACKED_UP_DIARY);
  const controller = new AbortController();
  const task = createTask(controller.signal, ({ stage }) => {
    if (stage === 'addingPhotos') controller.abort();
  });

  await expect(writeBackupFile(device, task)).rejects.toThrow(TaskCancelledError);

  expect(device.temporaryFiles.size).toBe(0);
});

test('a backup that cannot fit is refused', async () => {
  const device = await createTestDevice(BACKED_UP_DIARY);
  device.files.readFreeSpace.mockResolvedValue(1000);

  await expect(writeBackupFile(device, createTask())).rejects.toThrow(InsufficientSpaceError);
});
