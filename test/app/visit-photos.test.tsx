import { buildPhoto, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import {
  addLibraryPhotos,
  openNewVisit,
  openVisit,
  saveAndReadRecords,
  startItem,
} from '@test/support/diary-steps';
import { pressButton, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

async function startVisit() {
  const device = await renderApp({ places: [buildPlace()] });
  await openNewVisit();
  return device;
}

async function editVisitWithPhoto() {
  const device = await renderApp({
    places: [buildPlace()],
    visits: [buildVisit()],
    photos: [buildPhoto()],
  });
  await openVisit();
  await pressButton('Edit visit');
  return device;
}

test('a photo is stored re-encoded, with its size and digest', async () => {
  const device = await startVisit();

  await addLibraryPhotos(device, [null]);
  const [photo] = (await saveAndReadRecords(device)).photos;

  const bytes = await device.files.photos.readBytes(photo.fileName);
  expect(new TextDecoder().decode(bytes)).toMatch(/^JPEG of /);
  expect(photo).toMatchObject({
    ownerType: 'visit',
    width: 2048,
    height: 1536,
    sha256: await device.computeSha256(bytes),
  });
});

test('adding a photo leaves no copy in the cache', async () => {
  const device = await startVisit();

  await addLibraryPhotos(device, [null, null]);

  expect([device.photoFiles.size, device.cachedCopies.size]).toEqual([2, 0]);
});

test('the picker is limited to the remaining photos', async () => {
  const device = await editVisitWithPhoto();

  await addLibraryPhotos(device, []);

  expect(device.photoPicker.pickFromLibrary).toHaveBeenCalledWith(9);
});

test("an item's photo does not count toward the visit's ten", async () => {
  const device = await startVisit();
  await addLibraryPhotos(device, Array(10).fill(null));
  await startItem('Soup');

  await addLibraryPhotos(device, [null], 'Add dish photo');

  expect((await saveAndReadRecords(device)).photos).toHaveLength(11);
});

test('an unreadable image is reported and the others are kept', async () => {
  const device = await startVisit();
  device.encodeJpeg.mockRejectedValueOnce(new Error('Cannot decode'));

  await addLibraryPhotos(device, [null, null]);

  expect(screen.getByText(/^Couldn't add 1 photo/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('a denied camera is explained, with a link to the system settings', async () => {
  const device = await startVisit();
  device.photoPicker.takePhoto.mockResolvedValue('denied');

  await pressButton('Add photo');
  await pressButton('Take a photo');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(device.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a photo from another day offers its date for the visit', async () => {
  const device = await startVisit();

  await addLibraryPhotos(device, ['2027:01:02 19:45:10']);
  await pressButton('Use that date');

  expect((await saveAndReadRecords(device)).visits).toMatchObject([
    { visitedAt: '2027-01-02T16:45:00.000Z' },
  ]);
});

test.each(['2027:01:10 09:00:00', '0000:00:00 00:00:00', null])(
  'a photo dated %s offers no date',
  async (exifDateTime) => {
    const device = await startVisit();

    await addLibraryPhotos(device, [exifDateTime]);

    expect(screen.queryByRole('button', { name: 'Use that date' })).toBeNull();
  },
);

test("a removed photo's file is deleted on Save", async () => {
  const device = await editVisitWithPhoto();

  await pressButton('Remove photo 1');
  await pressButton('Save visit');

  expect(device.photoFiles.size).toBe(0);
});

test('Discard keeps the stored photos and deletes the added ones', async () => {
  const device = await editVisitWithPhoto();
  await addLibraryPhotos(device, [null]);
  await pressButton('Remove photo 1');

  await pressButton('Close');
  await pressButton('Discard');

  expect([...device.photoFiles.keys()]).toEqual(['photo-1.jpg']);
});

test('Save is disabled until the picker has delivered its images', async () => {
  const device = await startVisit();
  device.photoPicker.pickFromLibrary.mockReturnValue(new Promise(() => undefined));

  await pressButton('Add photo');
  await pressButton('Choose from library');

  expect(screen.getByRole('button', { name: 'Save visit' })).toBeDisabled();
});
