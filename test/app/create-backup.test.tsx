import { BACKED_UP_DIARY } from '@test/support/backup-fixtures';
import { shareBackup } from '@test/support/backup-flows';
import { flushUpdates, launchApp, pressButton, pressTab } from '@test/support/render-app';
import { createTestDevice } from '@test/support/test-device';
import { screen } from '@testing-library/react-native';

import { writeSettings } from '@/database/settings-repository';

async function openSettings(prepareDevice?) {
  const device = await createTestDevice(BACKED_UP_DIARY);
  await prepareDevice?.(device);
  await launchApp(device);
  await pressTab('Settings');
  return device;
}

async function saveBackupToDirectory(saveToDirectory) {
  const device = await openSettings(({ sharing }) => Object.assign(sharing, { saveToDirectory }));
  await pressButton('Create backup');
  await pressButton('Save to a folder');
  return device;
}

test('the card shows the date of the last backup, the newer visits and the storage in use', async () => {
  await openSettings(async ({ database, files }) => {
    await writeSettings(database, { lastBackupAt: '2026-06-15T12:00:00.000Z' });
    files.photos.readTotalSize = async () => 96_000_000;
  });

  expect(await screen.findByText('1 visit since your last backup')).toBeOnTheScreen();
  expect(await screen.findByText('Last made 15 Jun 2026 · 4 photos · 96 MB')).toBeOnTheScreen();
});

test('the share sheet receives a dated zip file', async () => {
  const device = await openSettings();

  await shareBackup(device);

  expect(device.sharing.shareFile.mock.calls).toMatchObject([
    [{ fileName: 'Dishmark-backup-2027-01-10-150000.zip', mimeType: 'application/zip' }],
  ]);
});

test('a shared backup counts as the last backup', async () => {
  await shareBackup(await openSettings());

  expect(await screen.findByText('No visits since your last backup')).toBeOnTheScreen();
});

test('a discarded backup is deleted and does not count', async () => {
  const device = await openSettings();
  await pressButton('Create backup');

  await pressButton('Discard');

  expect(screen.getByText('3 visits, no backup yet')).toBeOnTheScreen();
  expect(device.temporaryFiles.size).toBe(0);
});

test('a share sheet that fails to open is reported and does not count', async () => {
  await openSettings(({ sharing }) =>
    sharing.shareFile.mockRejectedValue(new Error('No activity')),
  );
  await pressButton('Create backup');

  await pressButton('Save or share');

  expect(screen.getByText(/^Couldn't open the share sheet/)).toBeOnTheScreen();
  expect(screen.getByText('3 visits, no backup yet')).toBeOnTheScreen();
});

test('a missing photo file is reported', async () => {
  await openSettings(({ photoFiles }) => photoFiles.delete('photo-2.jpg'));

  await pressButton('Create backup');

  expect(await screen.findByText('1 photo left out')).toBeOnTheScreen();
});

test('Cancel stops a backup in progress', async () => {
  let finishRead;
  const device = await openSettings(({ files }) => {
    files.photos.readBytes = () => new Promise((resolve) => (finishRead = resolve));
  });
  await pressButton('Create backup');
  await screen.findByRole('progressbar', { name: 'Adding photos' });

  await pressButton('Cancel');
  finishRead(new Uint8Array(1));
  await flushUpdates();

  expect(screen.queryByRole('heading', { name: 'Creating backup' })).not.toBeOnTheScreen();
  expect(device.temporaryFiles.size).toBe(0);
});

test('Retry makes the backup once there is free space', async () => {
  await openSettings(({ files }) => files.readFreeSpace.mockResolvedValueOnce(0));
  await pressButton('Create backup');
  await screen.findByText(/storage is too full/);

  await pressButton('Retry');

  expect(await screen.findByText('Your backup is ready')).toBeOnTheScreen();
});

test('a backup saved to a directory counts as the last backup', async () => {
  await saveBackupToDirectory(async () => true);

  expect(await screen.findByText('No visits since your last backup')).toBeOnTheScreen();
});

test('cancelling the directory picker returns to the ready backup', async () => {
  await saveBackupToDirectory(async () => false);

  expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
});

test('a failed save to a directory is reported, and the backup can still be shared', async () => {
  await saveBackupToDirectory(() => Promise.reject(new Error('ENOSPC')));

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save to that folder/);
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('a shared backup that was not saved does not count, and is offered again', async () => {
  const device = await openSettings();
  await pressButton('Create backup');
  await pressButton('Save or share');

  await pressButton('Not yet');

  expect(screen.getByRole('button', { name: 'Save or share' })).toBeOnTheScreen();
  expect(await device.database.query('SELECT lastBackupAt FROM settings')).toEqual([
    { lastBackupAt: null },
  ]);
});
