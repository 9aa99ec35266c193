import { buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { shareBackup } from '@test/support/backup-flows';
import { pressButton, pressTab, renderApp, restartApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { writeRecords } from '@/database/record-repository';

function buildVisits(count, createdAt = '2026-06-01T18:30:00.000Z') {
  return Array.from({ length: count }, (_value, index) =>
    buildVisit({ id: `${createdAt}-${index}`, createdAt }),
  );
}

function renderWithVisits(count) {
  return renderApp({ places: [buildPlace()], visits: buildVisits(count) });
}

test('nine visits in no backup show no reminder', async () => {
  await renderWithVisits(9);
  await screen.findByRole('button', { name: /^Harbour Noodle Bar/ });

  expect(screen.queryByText(/not backed up/)).not.toBeOnTheScreen();
});

test('ten visits in no backup show a reminder', async () => {
  await renderWithVisits(10);

  expect(await screen.findByText('10 visits not backed up')).toBeOnTheScreen();
});

test('following the reminder and making a backup removes it', async () => {
  const device = await renderWithVisits(10);
  await pressButton('Back up');
  await shareBackup(device);

  await pressTab('Places');

  expect(screen.queryByText(/not backed up/)).not.toBeOnTheScreen();
});

test('a dismissal persists across a restart', async () => {
  const device = await renderWithVisits(10);
  await pressButton('Not now');

  await restartApp(device);
  await screen.findByRole('button', { name: /^Harbour Noodle Bar/ });

  expect(screen.queryByText(/not backed up/)).not.toBeOnTheScreen();
});

test('a dismissed reminder returns after ten more visits', async () => {
  const device = await renderWithVisits(10);
  await pressButton('Not now');
  await writeRecords(device.database, { visits: buildVisits(10, '2027-01-10T12:00:30.000Z') });

  await restartApp(device);

  expect(await screen.findByText('20 visits not backed up')).toBeOnTheScreen();
});
