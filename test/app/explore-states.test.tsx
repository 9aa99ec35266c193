import { buildPlace } from '@dev/diaries/record-builders';
import {
  createDeferred,
  HARBOUR_FIELDS,
  listRowNames,
  openExplore,
  renderAppWithExplore,
} from '@test/support/explore';
import { flushUpdates, pressButton, pressTab } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const places = [buildPlace(HARBOUR_FIELDS)];

describe('the search', () => {
  test('shows progress while it loads', async () => {
    const { placeSearch } = await renderAppWithExplore();
    const reply = createDeferred();
    placeSearch.nearby.mockReturnValue(reply.promise);

    await pressTab('Explore');

    expect(screen.getByText('Looking for places nearby…')).toBeOnTheScreen();
    reply.resolve([]);
    await flushUpdates();
  });

  test('offers the next radius when nothing is in range', async () => {
    await openExplore({ search: 'empty' });

    await pressButton('Widen to 2 km');

    expect(screen.getByText('Nothing within 2 km')).toBeOnTheScreen();
  });

  test('says so when only saved places are in range', async () => {
    await openExplore({ places, search: 'empty' });

    expect(screen.getByText('Nothing new within 1 km')).toBeOnTheScreen();
  });

  test('keeps the saved places listed when it fails', async () => {
    await openExplore({ places, search: 'failing' });

    expect(screen.getByText("Couldn't load nearby places")).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['Harbour Noodle Bar']);
  });

  test('runs again on Retry', async () => {
    const { modes } = await openExplore({ search: 'failing' });
    modes.search = 'normal';

    await pressButton('Retry');

    expect(listRowNames()).toContain('Crumb & Co');
  });
});

describe('offline', () => {
  test('search is disabled', async () => {
    const { placeSearch } = await openExplore({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Search a postcode or town' })).toBeDisabled();
    expect(placeSearch.nearby).not.toHaveBeenCalled();
  });

  test('the postcode box is disabled', async () => {
    await openExplore({ isOnline: false, location: 'denied' });

    expect(screen.getByLabelText('Postcode or town')).toBeDisabled();
  });

  test.each(['london', 'denied'])(
    'saved places are on the map with location %s',
    async (location) => {
      await openExplore({ places, location, isOnline: false });

      expect(screen.getByLabelText('Saved marker: Harbour Noodle Bar')).toBeOnTheScreen();
    },
  );

  test('reconnecting loads the results', async () => {
    const { setOnline } = await openExplore({ isOnline: false });

    await setOnline(true);

    expect(screen.queryByText("You're offline")).toBeNull();
    expect(listRowNames()).toContain('Crumb & Co');
  });
});

describe('privacy', () => {
  test('start-up neither searches nor asks for location', async () => {
    const { placeSearch, location } = await renderAppWithExplore();

    expect(placeSearch.nearby).not.toHaveBeenCalled();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('the provider receives a rounded position, a radius and the cuisine', async () => {
    const { placeSearch } = await openExplore({ places });

    await pressButton('Pizza');

    expect(placeSearch.nearby.mock.calls).toEqual([
      [51.508, -0.128, 1080, undefined],
      [51.508, -0.128, 1080, 'Pizza'],
    ]);
  });

  test('reconnecting on another tab sends nothing', async () => {
    const { placeSearch, setOnline } = await openExplore({ isOnline: false });
    await pressTab('Settings');

    await setOnline(true);

    expect(placeSearch.nearby).not.toHaveBeenCalled();
  });

  test("reconnecting without a position does not send a saved place's coordinates", async () => {
    const { placeSearch, setOnline } = await openExplore({
      places,
      location: 'denied',
      isOnline: false,
    });

    await setOnline(true);

    expect(placeSearch.nearby).not.toHaveBeenCalled();
  });

  test('the map is unmounted on another tab', async () => {
    await openExplore();

    await pressTab('Settings');

    expect(screen.queryByLabelText('Map', { includeHiddenElements: true })).toBeNull();
  });
});

describe('without a provider and a map', () => {
  const overrides = { placeSearch: null, MapView: null };

  test("only the diner's places are listed", async () => {
    await openExplore({ places, overrides });

    expect(listRowNames()).toEqual(['Harbour Noodle Bar']);
  });

  test('an empty range says so', async () => {
    await openExplore({ overrides });

    expect(screen.getByText('None of your places within 1 km')).toBeOnTheScreen();
  });

  test('a button hands "restaurants" to the maps app', async () => {
    const { links } = await openExplore({ overrides });

    await pressButton('Find restaurants in Maps');

    expect(links.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?q=restaurants',
        android: 'geo:0,0?q=restaurants',
      }),
    );
  });

  test('a denial shows no postcode box', async () => {
    await openExplore({ location: 'denied', overrides });

    expect(screen.getByText("Location isn't allowed")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Postcode or town')).toBeNull();
  });

  test('a denial measures from the latest saved place', async () => {
    await openExplore({ places, location: 'denied', overrides });

    expect(screen.getByText('Near Harbour Noodle Bar · 1 place')).toBeOnTheScreen();
  });
});
