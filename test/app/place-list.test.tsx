import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { deleteAllData } from '@test/support/backup-flows';
import { enterText, pressButton, pressTab, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const SEARCH_LABEL = 'Search places, dishes and notes';

const records = {
  places: [
    buildPlace({ cuisine: 'Noodles', area: 'Soho' }),
    buildPlace({ id: 'place-2', name: 'Forno Vecchio', cuisine: 'Pizza', address: '8 Sample Row' }),
    buildPlace({ id: 'place-3', name: 'Bar Almendra', status: 'idea' }),
  ],
  visits: [
    buildVisit({ ratingFood: 3, visitedAt: '2027-01-09T16:30:00.000Z' }),
    buildVisit({ id: 'visit-2', placeId: 'place-2', ratingFood: 5 }),
  ],
  items: [buildItem({ name: 'Miso ramen' })],
};

function getRowNames() {
  return screen
    .queryAllByText(/^(Harbour Noodle Bar|Forno Vecchio|Bar Almendra)$/)
    .map((row) => row.props.children);
}

test('a row shows the name, area, rating, status and last visit', async () => {
  await renderApp(records);

  expect(
    await screen.findByRole('button', {
      name: 'Harbour Noodle Bar, Noodles · Soho, Rated 3.0 out of 5, Visited, Yesterday',
    }),
  ).toBeOnTheScreen();
});

test('a row without an area shows the address', async () => {
  await renderApp(records);

  expect(await screen.findByText('Pizza · 8 Sample Row')).toBeOnTheScreen();
});

test('the status filter leaves only its places', async () => {
  await renderApp(records);

  await pressButton('Ideas');

  expect(getRowNames()).toEqual(['Bar Almendra']);
});

test('the cuisine filter leaves only its places', async () => {
  await renderApp(records);

  await pressButton('Cuisine, Any cuisine');
  await pressButton('Pizza');

  expect(getRowNames()).toEqual(['Forno Vecchio']);
});

test('the sort chip names the chosen order', async () => {
  await renderApp(records);

  await pressButton('Sort by, Last visit');
  await pressButton('Rating');

  expect(await screen.findByRole('button', { name: 'Sort by, Rating' })).toBeOnTheScreen();
});

test('a search for a dish shows where it was eaten, and why the row matched', async () => {
  await renderApp(records);

  await enterText(SEARCH_LABEL, 'ramen');

  expect(getRowNames()).toEqual(['Harbour Noodle Bar']);
  expect(screen.getByText('Dish: Miso ramen')).toBeOnTheScreen();
});

test('a search without a match can be cleared', async () => {
  await renderApp(records);
  await enterText(SEARCH_LABEL, 'haggis');

  await pressButton('Clear search and filters');

  expect(getRowNames()).toHaveLength(3);
});

test('the Ideas tab lists only ideas', async () => {
  await renderApp(records);

  await pressTab('Ideas');

  expect(getRowNames()).toEqual(['Bar Almendra']);
});

test('the empty Ideas tab offers an import', async () => {
  await renderApp();
  await pressTab('Ideas');

  await pressButton('Import saved places');

  expect(await screen.findByRole('heading', { name: 'Import places' })).toBeOnTheScreen();
});

test('the empty Places tab leads to Explore', async () => {
  await renderApp();

  await pressButton('Explore nearby');

  expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
});

test('"Yesterday" becomes a date when the app returns a day later', async () => {
  const device = await renderApp(records);

  device.clock.nowMs += 24 * 60 * 60 * 1000;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('9 Jan')).toBeOnTheScreen();
});

test('Delete all data also clears the search', async () => {
  await renderApp(records);
  await enterText(SEARCH_LABEL, 'haggis');
  await pressTab('Settings');
  await deleteAllData();

  await pressTab('Places');
  await pressButton('Add place');
  await enterText('Name', 'Bar Almendra');
  await pressButton('Save place');
  await pressButton('Back');

  expect(getRowNames()).toEqual(['Bar Almendra']);
});

test('a search without a match can become the name of a new place', async () => {
  await renderApp(records);
  await enterText(SEARCH_LABEL, 'The Copper Kettle');

  await pressButton('Add place');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('The Copper Kettle');
});
