import {
  BACKED_UP_DIARY,
  createArchive,
  OTHER_DIARY,
  readDiary,
} from '@test/support/backup-fixtures';
import { chooseBackupFile, deleteAllData, shareBackup } from '@test/support/backup-flows';
import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

test('acceptance 10: a backup restores 2 places, 3 visits and 4 photos after Delete all data', async () => {
  const device = await renderApp(BACKED_UP_DIARY);
  const originalDiary = await readDiary(device);
  await pressTab('Settings');
  const archive = await shareBackup(device);
  await deleteAllData();
  expect(await readDiary(device)).toEqual({ places: [], visits: [], items: [], photos: [] });

  await chooseBackupFile(device, archive);
  await pressButton('Replace diary');

  expect(await screen.findByText('2 places · 3 visits')).toBeOnTheScreen();
  expect(screen.getByText('4 photos')).toBeOnTheScreen();
  expect(await readDiary(device)).toEqual(originalDiary);
});

test('acceptance 11: a truncated backup shows an error and leaves the diary unchanged', async () => {
  const archive = await createArchive();
  const device = await renderApp(OTHER_DIARY);
  const originalDiary = await readDiary(device);
  await pressTab('Settings');

  await chooseBackupFile(device, archive.slice(0, archive.length / 2));

  expect(await screen.findByText(/^This file is incomplete/)).toBeOnTheScreen();
  expect(await readDiary(device)).toEqual(originalDiary);
});
