import { buildItem, buildPhoto, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { readAllRecords } from '@test/support/record-reader';
import { openPlace, openVisit } from '@test/support/diary-steps';
import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const records = {
  places: [
    buildPlace({
      website: 'https://harbour.example',
      phone: '020 7946 0123',
      lat: 51.5,
      lng: -0.1,
      notes: 'No bookings',
    }),
  ],
  visits: [
    buildVisit({ notes: 'Window table' }),
    buildVisit({ id: 'visit-2', visitedAt: '2026-07-01T12:00:00.000Z' }),
  ],
  items: [buildItem()],
  photos: [
    buildPhoto(),
    buildPhoto({ id: 'photo-2', sortIndex: 1 }),
    buildPhoto({ id: 'photo-3', ownerType: 'item', ownerId: 'item-1' }),
  ],
};

test.each([
  ['Website', 'https://harbour.example'],
  ['Call', 'tel:02079460123'],
  [
    'Directions',
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.5%2C-0.1',
      android: 'geo:0,0?q=51.5%2C-0.1',
    }),
  ],
])('%s opens %s', async (buttonName, url) => {
  const device = await renderApp(records);
  await openPlace();

  await pressButton(buttonName);

  expect(device.links.openUrl).toHaveBeenCalledWith(url);
});

test('a link that no app handles is reported', async () => {
  const device = await renderApp(records);
  device.links.openUrl.mockRejectedValue(new Error('No activity found'));
  await openPlace();

  await pressButton('Call');

  expect(screen.getByRole('alert', { name: /^Couldn't open that/ })).toBeOnTheScreen();
});

test("the Notes tab has the place's notes and each visit's notes with its date", async () => {
  await renderApp(records);
  await openPlace();

  await pressTab('Notes');

  expect(screen.getByRole('button', { name: 'About this place, No bookings' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Monday 1 June 2026, Window table' }),
  ).toBeOnTheScreen();
});

test('the delete confirmation states the visit and photo counts', async () => {
  await renderApp(records);
  await openPlace();

  await pressButton('Delete place');

  expect(screen.getByText(/This also deletes 2 visits and 3 photos/)).toBeOnTheScreen();
});

test('deleting a place removes its visits, items, photos and files', async () => {
  const device = await renderApp(records);
  await openPlace();

  await pressButton('Delete place');
  await pressButton('Delete');

  expect(await readAllRecords(device.database)).toEqual({
    places: [],
    visits: [],
    items: [],
    photos: [],
  });
  expect(device.photoFiles.size).toBe(0);
  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
  const device = await renderApp(records);
  await openPlace();

  await pressButton('Delete place');
  await pressButton('Cancel');

  expect(await readAllRecords(device.database)).toEqual(records);
});

test('the viewer opens on the tapped photo and moves to its neighbour', async () => {
  await renderApp(records);
  await openVisit();
  await pressButton('Photo 2 of 2');

  await pressButton('Previous photo');

  expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();
});

test('a visit that was opened from the Journal leads to its place', async () => {
  await renderApp(records);
  await pressTab('Journal');
  await pressButton(/Window table/);

  await pressButton('View place');

  expect(await screen.findByRole('button', { name: 'Add visit' })).toBeOnTheScreen();
});
