import { buildItem, buildPhoto, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { readAllRecords } from '@test/support/record-reader';
import { openNewVisit, openPlace, openVisit, startItem } from '@test/support/diary-steps';
import { enterText, pressButton, pressTab, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const buildPhotos = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildPhoto({ id: `photo-${index}`, sortIndex: index }),
  );

test('acceptance 1: a fresh install shows "No places yet" and makes no request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const placeSearch = { nearby: jest.fn(), geocode: jest.fn() };

  await renderApp({}, { placeSearch });

  expect(await screen.findByRole('heading', { name: 'No places yet' })).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(placeSearch.nearby).not.toHaveBeenCalled();
  expect(placeSearch.geocode).not.toHaveBeenCalled();
});

test('acceptance 2: a new place without a website opens as an Idea with no Website button', async () => {
  await renderApp();

  await pressButton('Add place');
  await enterText('Name', 'Harbour Noodle Bar');
  await pressButton('Save place');

  expect(await screen.findByRole('heading', { name: 'Harbour Noodle Bar' })).toBeOnTheScreen();
  expect(screen.getByText('Idea')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Website' })).toBeNull();
});

test('acceptance 3: a £40.00 bill with a 12.5% tip totals £45.00, and the place becomes Visited', async () => {
  await renderApp({ places: [buildPlace({ status: 'idea' })] });

  await openNewVisit();
  await enterText('Bill', '40.00');
  await pressButton('Tip 12.5%');
  await pressButton('Food: 4 stars');
  await pressButton('Save visit');
  expect(await screen.findByText('Visited')).toBeOnTheScreen();
  await pressButton(/^Today/);

  expect(await screen.findByText('Tip · 12.5%')).toBeOnTheScreen();
  expect(screen.getByText('£5.00')).toBeOnTheScreen();
  expect(screen.getByText('£45.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Food, Rated 4 out of 5')).toBeOnTheScreen();
});

test('acceptance 4: food rated 4 and 5 averages 4.5, and blank service shows a dash', async () => {
  await renderApp({
    places: [buildPlace()],
    visits: [buildVisit({ ratingFood: 4 }), buildVisit({ id: 'visit-2', ratingFood: 5 })],
  });

  await openPlace();

  expect(await screen.findByLabelText('Food, 4.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Service, —')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overall, 4.5')).toBeOnTheScreen();
});

test('acceptance 5: "Pad Thai " and a later "pad thai" flagged Avoid are one group in Avoid', async () => {
  await renderApp({ places: [buildPlace()] });
  await openPlace();
  for (const [name, flag] of [
    ['Pad Thai ', 'Order again'],
    ['pad thai', 'Avoid'],
  ]) {
    await pressButton('Add visit');
    await startItem(name);
    await pressButton(flag);
    await pressButton('Save visit');
  }

  await pressTab('Menu Memory');

  expect(await screen.findAllByRole('button', { name: /^pad thai/i })).toHaveLength(1);
  expect(screen.getByRole('button', { name: /^pad thai, Avoid, 2 times/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Avoid' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Order again' })).toBeNull();
});

test('acceptance 9: deleting a visit with 3 photos removes their rows and files', async () => {
  const device = await renderApp({
    places: [buildPlace()],
    visits: [buildVisit()],
    items: [buildItem()],
    photos: buildPhotos(3),
  });
  expect(await device.files.photos.readTotalSize()).toBe(33);

  await openVisit();
  await pressButton('Delete visit');
  await pressButton('Delete');

  expect((await readAllRecords(device.database)).photos).toEqual([]);
  expect(await device.files.photos.listFileNames()).toEqual([]);
  expect(await device.files.photos.readTotalSize()).toBe(0);
});

test('acceptance 12: an eleventh photo is blocked with "10 photos maximum"', async () => {
  await renderApp({ places: [buildPlace()], visits: [buildVisit()], photos: buildPhotos(10) });

  await openVisit();
  await pressButton('Edit visit');
  await pressButton('Add photo');

  expect(await screen.findByText('10 photos maximum')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose from library' })).toBeNull();
});
