import { buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { countPlaces, HARBOUR_FIELDS, listRowNames, openExplore } from '@test/support/explore';
import { pressButton, pressControl } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const UNLINKED_HARBOUR = buildPlace({ ...HARBOUR_FIELDS, externalId: null });

describe('the list', () => {
  test('is ordered by distance', async () => {
    await openExplore();

    expect(listRowNames().slice(0, 3)).toEqual([
      'Harbour Noodle Bar',
      'Crumb & Co',
      'Little Napoli',
    ]);
  });

  test('shows the category and distance of a result', async () => {
    await openExplore();

    expect(screen.getByRole('button', { name: 'Crumb & Co, Bakery · 340 m' })).toBeOnTheScreen();
  });

  test("shows the Saved badge and the diner's rating on a stored result", async () => {
    await openExplore({
      places: [buildPlace(HARBOUR_FIELDS)],
      visits: [buildVisit({ ratingFood: 4 })],
    });

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(screen.getByText('Noodles · 100 m · You rated it 4.0')).toBeOnTheScreen();
  });

  test('includes a saved place that the provider does not know', async () => {
    await openExplore({ places: [buildPlace({ name: 'Supper Club', lat: 51.51, lng: -0.1281 })] });

    expect(listRowNames()).toContain('Supper Club');
  });

  test('shrinks with the radius', async () => {
    await openExplore();

    await pressControl('radio', '500 m');

    expect(screen.getByText('Near you · 4 places')).toBeOnTheScreen();
  });

  test('holds only the chosen cuisine', async () => {
    await openExplore({ places: [buildPlace(HARBOUR_FIELDS)] });

    await pressButton('Pizza');

    expect(listRowNames().sort()).toEqual(['Forno Vecchio', 'Little Napoli']);
  });

  test("does not show another filter's results when the search for a cuisine fails", async () => {
    const { placeSearch } = await openExplore();
    placeSearch.nearby.mockRejectedValueOnce(new Error('HTTP 500'));

    await pressButton('Pizza');

    expect(listRowNames()).toEqual([]);
  });
});

describe('the map', () => {
  test('tells saved places from results', async () => {
    await openExplore({ places: [buildPlace(HARBOUR_FIELDS)] });

    expect(screen.getByLabelText('Saved marker: Harbour Noodle Bar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Marker: Crumb & Co')).toBeOnTheScreen();
  });

  test('selects the row of a pressed marker', async () => {
    await openExplore();

    await pressButton('Marker: Crumb & Co');

    expect(screen.getByRole('button', { name: /^Crumb & Co,/ })).toBeSelected();
  });

  test('can be hidden', async () => {
    await openExplore();

    await pressButton('Hide map');

    expect(screen.queryByLabelText('Map')).toBeNull();
  });
});

describe('the actions of a result', () => {
  test('Save as idea stores its fields', async () => {
    const { database } = await openExplore();

    await pressButton('Save as idea: Harbour Noodle Bar');

    expect(
      await database.query(
        'SELECT name, status, externalId, cuisine, lat, lng, address, website FROM places',
      ),
    ).toEqual([
      {
        ...HARBOUR_FIELDS,
        name: 'Harbour Noodle Bar',
        status: 'idea',
        address: '1 Example Quay, London',
        website: 'https://harbournoodle.example',
      },
    ]);
  });

  test('Save as idea adds the Saved badge', async () => {
    await openExplore();

    await pressButton('Save as idea: Crumb & Co');

    expect(screen.getByLabelText('Crumb & Co, Bakery · 340 m · Idea, Saved')).toBeOnTheScreen();
  });

  test('Save as idea asks first when a place of that name is within 100 m', async () => {
    const device = await openExplore({ places: [UNLINKED_HARBOUR] });

    await pressButton('Save as idea: Harbour Noodle Bar');

    expect(screen.getByText('You may have this place already')).toBeOnTheScreen();
    expect(await countPlaces(device)).toBe(1);
  });

  test('Save anyway stores a second place', async () => {
    const device = await openExplore({ places: [UNLINKED_HARBOUR] });
    await pressButton('Save as idea: Harbour Noodle Bar');

    await pressButton('Save anyway');

    expect(await countPlaces(device)).toBe(2);
  });

  test('Open existing place opens the likely duplicate', async () => {
    await openExplore({ places: [UNLINKED_HARBOUR] });
    await pressButton('Save as idea: Harbour Noodle Bar');

    await pressButton('Open existing place');

    expect(screen.getByRole('heading', { name: 'Harbour Noodle Bar' })).toBeOnTheScreen();
  });

  test('pressing it prefills Place Editor, which stores its external id', async () => {
    const { database } = await openExplore();
    await pressButton(/^Crumb & Co,/);

    await pressButton('Save place');

    expect(await database.query('SELECT name, cuisine, externalId FROM places')).toEqual([
      { name: 'Crumb & Co', cuisine: 'Bakery', externalId: 'fake:1' },
    ]);
  });

  test('Directions opens the maps app at its coordinates', async () => {
    const { links } = await openExplore();

    await pressButton('Directions: Harbour Noodle Bar');

    expect(links.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=51.5072%2C-0.1276',
        android: 'geo:0,0?q=51.5072%2C-0.1276',
      }),
    );
  });

  test('Website opens its website', async () => {
    const { links } = await openExplore();

    await pressButton('Website: Harbour Noodle Bar');

    expect(links.openUrl).toHaveBeenCalledWith('https://harbournoodle.example');
  });

  test('Website is absent when it has none', async () => {
    await openExplore();

    expect(screen.getByLabelText('Directions: Paper Lantern')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Website: Paper Lantern')).toBeNull();
  });
});
