import { createArchive, createDeviceWithDraft } from '@test/support/backup-fixtures';
import { collectFaultOutcomes, FAULT_KINDS } from '@test/support/fault-injection';

import { readSettings, writeSettings } from '@/database/settings-repository';

import { eraseAllData } from './erase-service';

test('no table but settings keeps a row', async () => {
  const device = await createDeviceWithDraft();
  const { database } = device;

  await eraseAllData(device, 'GBP');

  const nonEmptyTables = [];
  for (const { name } of await database.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    if ((await database.query(`SELECT 1 FROM ${name}`)).length > 0) nonEmptyTables.push(name);
  }
  expect(nonEmptyTables).toEqual(['settings']);
});

test('no photo, draft photo, temporary backup or cached copy is left', async () => {
  const device = await createDeviceWithDraft();
  await createArchive(device);
  device.addCachedCopy('picked photo');

  await eraseAllData(device, 'GBP');

  expect([...device.photoFiles, ...device.temporaryFiles, ...device.cachedCopies]).toEqual([]);
});

test('the settings return to those of a new installation', async () => {
  const device = await createDeviceWithDraft();
  await writeSettings(device.database, {
    defaultTipPercent: 20,
    appearance: 'dark',
    lastBackupAt: '2027-01-01T00:00:00.000Z',
  });

  await eraseAllData(device, 'EUR');

  expect(await readSettings(device.database)).toEqual({
    defaultCurrency: 'EUR',
    defaultTipPercent: 12.5,
    appearance: 'system',
    lastBackupAt: null,
  });
});

test('the database keeps no free page of deleted content', async () => {
  const device = await createDeviceWithDraft();
  await device.database.run('UPDATE places SET notes = ?', ['private '.repeat(10_000)]);

  await eraseAllData(device, 'GBP');

  expect(await device.database.query('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
});

test.each(FAULT_KINDS)('a %s leaves the diary wholly old or wholly deleted', async (kind) => {
  const outcomes = await collectFaultOutcomes(kind, createDeviceWithDraft, (context) =>
    eraseAllData(context, 'GBP'),
  );

  expect(new Set(outcomes)).toEqual(new Set(['old', 'new']));
});
