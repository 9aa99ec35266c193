import { buildPlace } from '@dev/diaries/record-builders';
import { countPlaces, HARBOUR_FIELDS, listRowNames, openExplore } from '@test/support/explore';
import { enterText, pressButton, pressTab } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

test('acceptance 6: offline, Explore says so and a visit still saves', async () => {
  const { database } = await openExplore({ places: [buildPlace()], isOnline: false });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await pressTab('Places');
  await pressButton(/^Harbour Noodle Bar/);
  await pressButton('Add visit');
  await pressButton('Save visit');

  expect(await database.query('SELECT placeId FROM visits')).toEqual([{ placeId: 'place-1' }]);
});

test('acceptance 7: with location denied, a postcode lists results', async () => {
  await openExplore({ location: 'denied' });

  await enterText('Postcode or town', 'WC2N 5DU');
  await pressButton('Search');

  expect(listRowNames()).toContain('Harbour Noodle Bar');
});

test('acceptance 8: saving a stored result opens its place and adds none', async () => {
  const device = await openExplore({ places: [buildPlace(HARBOUR_FIELDS)] });

  await pressButton('Save as idea: Harbour Noodle Bar');

  expect(screen.getByRole('heading', { name: 'Harbour Noodle Bar' })).toBeOnTheScreen();
  expect(await countPlaces(device)).toBe(1);
});
