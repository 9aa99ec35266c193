import { BACKED_UP_DIARY } from '@test/support/backup-fixtures';
import { deleteAllData } from '@test/support/backup-flows';
import { enterText, pressButton, pressTab, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

let device;

beforeEach(async () => {
  device = await renderApp(BACKED_UP_DIARY);
  await pressTab('Settings');
});

test.each(['', 'DELET', 'delete'])('"%s" does not enable the deletion', async (typedText) => {
  await pressButton('Delete all data');

  await enterText('Type DELETE to confirm', typedText);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('DELETE must be typed again after cancelling', async () => {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Cancel');

  await pressButton('Delete all data');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('Settings shows an empty diary afterwards', async () => {
  await deleteAllData();

  expect(await screen.findByText(/^0 photos/)).toBeOnTheScreen();
});

test('a file that could not be deleted is reported', async () => {
  device.files.photos.deleteFile = () => Promise.reject(new Error('I/O error'));

  await deleteAllData();

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't delete everything. Try again.");
});
