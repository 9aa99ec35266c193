import {
  createArchive,
  createDocument,
  OTHER_DIARY,
  readDiary,
} from '@test/support/backup-fixtures';
import { chooseBackupFile } from '@test/support/backup-flows';
import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

async function openSettings() {
  const device = await renderApp(OTHER_DIARY);
  await pressTab('Settings');
  return device;
}

test("the confirmation shows the backup's date and its counts beside this phone's", async () => {
  await chooseBackupFile(await openSettings(), await createArchive());

  expect(await screen.findByText(/made on 10 Jan at 15:00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Visits: 1 on this phone, 3 in the backup')).toBeOnTheScreen();
});

test('the confirmation says how many newer visits would be lost', async () => {
  await chooseBackupFile(await openSettings(), await createArchive());

  expect(await screen.findByText('1 newer visit will be lost')).toBeOnTheScreen();
});

test('declining leaves the diary unchanged', async () => {
  const device = await openSettings();
  await chooseBackupFile(device, await createArchive());
  await screen.findByText('Replace your diary?');

  await pressButton('Cancel');

  expect((await readDiary(device)).places).toEqual(OTHER_DIARY.places);
});

test('the card reflects the restored diary', async () => {
  await chooseBackupFile(await openSettings(), await createArchive());
  await pressButton('Replace diary');

  await pressButton('Done');

  expect(screen.getByText(/^Last made 10 Jan · 4 photos/)).toBeOnTheScreen();
});

test('cancelling the picker shows no dialog', async () => {
  await openSettings();

  await pressButton('Restore backup');

  expect(screen.queryByRole('button', { name: /Cancel|Close/ })).not.toBeOnTheScreen();
});

test('a picker failure is reported', async () => {
  const device = await openSettings();
  device.pickDocument.mockRejectedValueOnce(new Error('Failed to read document details'));

  await pressButton('Restore backup');

  expect(screen.getByText(/^Couldn't open that file/)).toBeOnTheScreen();
});

test('another file can be chosen after a refusal', async () => {
  const device = await openSettings();
  await chooseBackupFile(device, new Uint8Array(100));
  device.pickDocument.mockResolvedValueOnce(createDocument(await createArchive()));

  await pressButton('Choose another file');

  expect(await screen.findByText('Replace your diary?')).toBeOnTheScreen();
});
