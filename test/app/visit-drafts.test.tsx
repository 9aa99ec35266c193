import { buildPlace } from '@dev/diaries/record-builders';
import {
  addLibraryPhotos,
  openNewVisit,
  saveAndReadRecords,
  startItem,
} from '@test/support/diary-steps';
import { createDeferred } from '@test/support/explore';
import { enterText, pressButton, renderApp, restartApp } from '@test/support/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';

const REMINDER = 'Unfinished visit at Harbour Noodle Bar';

async function startVisit() {
  const device = await renderApp({ places: [buildPlace()] });
  await openNewVisit();
  return device;
}

const readDrafts = (device) => device.database.query('SELECT content FROM drafts');

const waitPastAutosave = () => act(() => new Promise((resolve) => setTimeout(resolve, 600)));

test('typing is stored as a draft without leaving the editor', async () => {
  const device = await startVisit();

  await enterText('Notes', 'Window table');

  await waitFor(async () =>
    expect(await readDrafts(device)).toEqual([
      { content: expect.stringContaining('Window table') },
    ]),
  );
});

test('a draft survives a restart, with its open item and its photo', async () => {
  const device = await startVisit();
  await enterText('Bill', '40');
  await startItem('Soup');
  await addLibraryPhotos(device, [null]);

  await restartApp(device);
  await pressButton('Continue');
  const { visits, items, photos } = await saveAndReadRecords(device);

  expect([visits, items]).toMatchObject([[{ billMinor: 4000 }], [{ name: 'Soup' }]]);
  expect([...device.photoFiles.keys()]).toEqual([photos[0].fileName]);
});

test('a photo taken while Android destroyed the activity joins the draft', async () => {
  const device = await startVisit();
  device.photoPicker.takePhoto.mockReturnValue(new Promise(() => undefined));
  await pressButton('Add photo');
  await pressButton('Take a photo');
  device.photoPicker.takePendingImages.mockResolvedValueOnce([
    { uri: device.addCachedCopy('camera'), exifDateTime: null },
  ]);

  await restartApp(device);
  await pressButton('Continue');

  expect((await saveAndReadRecords(device)).photos).toHaveLength(1);
});

test('Save removes the draft, and no late autosave recreates it', async () => {
  const device = await startVisit();
  await enterText('Notes', 'Window table');
  await waitPastAutosave();
  await enterText('Bill', '40');

  await pressButton('Save visit');
  await waitPastAutosave();

  expect(await readDrafts(device)).toEqual([]);
});

test('Discard in the editor removes the draft and its photos', async () => {
  const device = await startVisit();
  await addLibraryPhotos(device, [null]);

  await pressButton('Close');
  await pressButton('Discard');

  expect([await readDrafts(device), device.photoFiles.size]).toEqual([[], 0]);
});

test('Discard on the reminder removes the draft and its photos', async () => {
  const device = await startVisit();
  await addLibraryPhotos(device, [null]);
  await restartApp(device);

  await pressButton('Discard');
  await pressButton('Discard');

  expect(screen.queryByText(REMINDER)).toBeNull();
  expect(device.photoFiles.size).toBe(0);
});

test('"Finish later" keeps the draft for the next Add visit', async () => {
  await startVisit();
  await enterText('Bill', '40');

  await pressButton('Close');
  await pressButton('Finish later');
  await pressButton('Add visit');

  expect(await screen.findByLabelText('Bill')).toHaveDisplayValue('40');
});

test('an untouched editor closes without a question or a draft', async () => {
  const device = await startVisit();
  await addLibraryPhotos(device, []);

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Add visit' })).toBeOnTheScreen();
  expect(await readDrafts(device)).toEqual([]);
});

test('a failed save keeps the form and its draft', async () => {
  const device = await startVisit();
  await enterText('Bill', '40');
  await waitPastAutosave();
  jest.spyOn(device.connection, 'run').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Save visit');

  expect(screen.getByLabelText('Bill')).toHaveDisplayValue('40');
  expect(await readDrafts(device)).toHaveLength(1);
});

test('"Finish later" keeps a photo that is still being imported', async () => {
  const device = await startVisit();
  const encoding = createDeferred();
  device.encodeJpeg.mockReturnValueOnce(encoding.promise);
  await addLibraryPhotos(device, [null]);
  await pressButton('Close');
  await pressButton('Finish later');

  encoding.resolve({ uri: device.addCachedCopy('JPEG'), width: 4, height: 3 });
  await pressButton('Add visit');

  expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
});

test('Discard closes the editor even if a picker never returns', async () => {
  const device = await startVisit();
  device.photoPicker.takePhoto.mockReturnValue(new Promise(() => undefined));
  await pressButton('Add photo');
  await pressButton('Take a photo');

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Add visit' })).toBeOnTheScreen();
});
