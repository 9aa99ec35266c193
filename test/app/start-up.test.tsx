import { buildPhoto, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { openNewVisit } from '@test/support/diary-steps';
import { launchApp, pressButton, renderApp, restartApp } from '@test/support/render-app';
import { openMemoryConnection } from '@test/support/sql-js-connection';
import { createTestDevice } from '@test/support/test-device';
import { screen } from '@testing-library/react-native';

test('opens on the Places tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Places' })).toBeSelected();
});

test('a file that is not a database gets an error screen', async () => {
  await renderApp({}, { openConnection: () => openMemoryConnection(new Uint8Array(4096).fill(7)) });

  expect(await screen.findByText("Couldn't open your diary")).toBeOnTheScreen();
});

test('Retry opens a database that failed to open once', async () => {
  const device = await createTestDevice();
  await launchApp({
    ...device,
    openConnection: jest
      .fn(device.openConnection)
      .mockRejectedValueOnce(new Error('Disk I/O error')),
  });

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Places' })).toBeOnTheScreen();
});

test('a newer database is refused with both versions named', async () => {
  const device = await createTestDevice();
  await device.database.executeScript('PRAGMA user_version = 99');

  await launchApp(device);

  expect(await screen.findByText(/format 99; this one reads up to 1/)).toBeOnTheScreen();
});

test('a launch deletes the photo files that no row refers to', async () => {
  const device = await renderApp({
    places: [buildPlace()],
    visits: [buildVisit()],
    photos: [buildPhoto()],
  });
  await device.files.photos.writeBytes('orphan.jpg', new Uint8Array(1));

  await restartApp(device);

  expect([...device.photoFiles.keys()]).toEqual(['photo-1.jpg']);
});

test('a launch keeps a file that was written after it began', async () => {
  const device = await createTestDevice();
  device.photoFiles.set('new.jpg', {
    bytes: new Uint8Array(1),
    modifiedAtMs: device.clock.nowMs + 500,
  });

  await launchApp(device);

  expect([...device.photoFiles.keys()]).toEqual(['new.jpg']);
});

test('a launch that creates the database deletes no file', async () => {
  const device = await createTestDevice({}, { openConnection: () => openMemoryConnection() });
  device.photoFiles.set('old.jpg', { bytes: new Uint8Array(1), modifiedAtMs: 0 });

  await launchApp(device);

  expect([...device.photoFiles.keys()]).toEqual(['old.jpg']);
});

test('a launch does not wait for the file clean-up', async () => {
  const device = await createTestDevice();
  device.files.photos.listFileNames = () => new Promise(() => undefined);

  await launchApp(device);

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

test('a rendering error gets a recovery screen that leads back to the diary', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function DateTimePicker() {
    throw new Error('Injected rendering error');
  }
  await renderApp({ places: [buildPlace()] }, { DateTimePicker });
  await openNewVisit();

  await pressButton(/^Date, /);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressButton('Retry');

  expect(await screen.findByText('Harbour Noodle Bar')).toBeOnTheScreen();
  errorLog.mockRestore();
});
