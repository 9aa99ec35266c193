import { buildVisit } from '@dev/diaries/record-builders';
import { createMemoryReader } from '@dev/memory-directory';
import {
  BACKED_UP_DIARY,
  createArchive,
  createDeviceWithDraft,
  createDocument,
  createEditedArchive,
  OTHER_DIARY,
  readDiary,
  restoreArchive,
} from '@test/support/backup-fixtures';
import { collectFaultOutcomes, FAULT_KINDS } from '@test/support/fault-injection';
import { createTestDevice } from '@test/support/test-device';

import { readSettings, writeSettings } from '@/database/settings-repository';

import { createTask, TaskCancelledError } from '../utils/task';
import { applyRestore, planRestore } from './restore-service';

test('restore replaces the settings and takes the date of the backup as that of the last one', async () => {
  const archive = await createEditedArchive(({ manifest, data }) => {
    manifest.createdAt = '2026-12-12T09:00:00.000Z';
    Object.assign(data.settings, {
      defaultCurrency: 'EUR',
      defaultTipPercent: 5,
      appearance: 'dark',
    });
  });
  const device = await createTestDevice();
  await writeSettings(device.database, { lastBackupAt: '2027-01-01T00:00:00.000Z' });

  await restoreArchive(device, archive);

  expect(await readSettings(device.database)).toEqual({
    defaultCurrency: 'EUR',
    defaultTipPercent: 5,
    appearance: 'dark',
    lastBackupAt: '2026-12-12T09:00:00.000Z',
  });
});

test('restore rebuilds Menu Memory', async () => {
  const device = await createTestDevice(OTHER_DIARY);

  await restoreArchive(device, await createArchive());

  expect(await device.database.query('SELECT name, flag FROM dishes ORDER BY name')).toEqual([
    { name: 'Pad Thai', flag: 'orderAgain' },
    { name: 'Tea', flag: 'none' },
  ]);
});

test('restore deletes the old photo files, including those of drafts', async () => {
  const device = await createDeviceWithDraft();

  await restoreArchive(device, await createArchive(await createTestDevice()));

  expect([...device.photoFiles.keys()]).toEqual([]);
});

test('a file name in the backup is never used as a path', async () => {
  const archive = await createEditedArchive(({ zip, manifest, data }) => {
    data.photos = [{ ...data.photos[3], fileName: '../../diary.db' }];
    manifest.counts.photos = 1;
    zip.file('photos/../../diary.db', 'content', { createFolders: false });
  });
  const device = await createTestDevice();

  await restoreArchive(device, archive);

  expect([...device.photoFiles.keys()]).toEqual(['00000000-0000-4000-8000-000000000001.jpg']);
});

test('the plan counts visits that the backup lacks or holds in an older version', async () => {
  const [editedVisit, unchangedVisit] = BACKED_UP_DIARY.visits;
  const device = await createTestDevice({
    places: BACKED_UP_DIARY.places,
    visits: [
      { ...editedVisit, updatedAt: '2027-01-05T00:00:00.000Z' },
      unchangedVisit,
      buildVisit({ id: 'added-visit' }),
    ],
  });

  const plan = await planRestore(device, createDocument(await createArchive()), createTask());

  expect(plan.newerVisitCount).toBe(2);
});

test('a cancelled restore leaves only the old photo files', async () => {
  const device = await createTestDevice(OTHER_DIARY);
  const controller = new AbortController();
  const task = createTask(controller.signal, ({ stage }) => {
    if (stage === 'restoringPhotos') controller.abort();
  });

  await expect(restoreArchive(device, await createArchive(), task)).rejects.toThrow(
    TaskCancelledError,
  );

  expect([...device.photoFiles.keys()]).toEqual(['other-photo.jpg']);
});

test.each([
  ['a restored', (archive) => archive],
  ['a refused', (archive) => archive.slice(0, 100)],
])('%s file is closed, which deletes its cached copy', async (_description, transform) => {
  const device = await createTestDevice();
  const reader = { ...createMemoryReader(transform(await createArchive())), close: jest.fn() };
  const task = createTask();

  await Promise.allSettled([
    planRestore(device, { openReader: async () => reader }, task).then((plan) =>
      applyRestore(device, plan, task),
    ),
  ]);

  expect(reader.close).toHaveBeenCalledTimes(1);
});

test('a backup restores over the diary that it was made from', async () => {
  const device = await createTestDevice(BACKED_UP_DIARY);
  const expectedDiary = await readDiary(device);

  await restoreArchive(device, await createArchive(device));

  expect(await readDiary(device)).toEqual(expectedDiary);
});

test.each(FAULT_KINDS)(
  'a %s during restore leaves the diary wholly old or wholly new',
  async (kind) => {
    const archive = await createArchive();

    const outcomes = await collectFaultOutcomes(kind, createDeviceWithDraft, async (context) => {
      const document = context.injectFaults({
        openReader: async () => context.injectFaults(createMemoryReader(archive)),
      });
      const task = createTask();
      await applyRestore(context, await planRestore(context, document, task), task);
    });

    expect(new Set(outcomes)).toEqual(new Set(['old', 'new']));
  },
);
