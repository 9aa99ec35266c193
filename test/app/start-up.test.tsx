import { launchApp, pressButton, renderApp } from '@test/support/render-app';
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
