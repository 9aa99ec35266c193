import {
  createDeferred,
  listRowNames,
  openExplore,
  renderAppWithExplore,
} from '@test/support/explore';
import { enterText, flushUpdates, pressButton, pressTab } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

async function changeAppState(appState: string) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await flushUpdates();
}

async function searchTown(text: string) {
  await enterText('Postcode or town', text);
  await pressButton('Search');
}

beforeEach(() => AppState.addEventListener.mockClear());

test('explains the need for location before any system prompt', async () => {
  const { location } = await openExplore({ location: 'prompt' });

  expect(screen.getByText("See what's near you")).toBeOnTheScreen();
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('lists results once permission is granted', async () => {
  await openExplore({ location: 'prompt' });

  await pressButton('Use my location');

  expect(listRowNames()).toContain('Harbour Noodle Bar');
});

test('shows progress while it waits for a fix', async () => {
  const { location } = await renderAppWithExplore();
  const fix = createDeferred();
  jest.spyOn(location, 'readPosition').mockReturnValue(fix.promise);

  await pressTab('Explore');

  expect(screen.getByText('Finding where you are…')).toBeOnTheScreen();
  fix.resolve({ lat: 0, lng: 0 });
  await flushUpdates();
});

test('Retry takes a fix after one has failed', async () => {
  const { location } = await renderAppWithExplore();
  jest.spyOn(location, 'readPosition').mockRejectedValueOnce(new Error('Timed out'));
  await pressTab('Explore');
  expect(screen.getByText("Couldn't find where you are")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(listRowNames()).toContain('Harbour Noodle Bar');
});

test('services that are off are not reported as a denial', async () => {
  await openExplore({ location: 'off' });

  expect(screen.getByText('Location is turned off')).toBeOnTheScreen();
});

test('a blocked permission links to the system settings', async () => {
  const { links } = await openExplore({ location: 'blocked' });

  await pressButton('Open settings');

  expect(links.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('returning from the system settings with permission lists results', async () => {
  const { modes } = await openExplore({ location: 'blocked' });
  await changeAppState('background');
  modes.location = 'london';

  await changeAppState('active');

  expect(listRowNames()).toContain('Harbour Noodle Bar');
});

test('an unknown postcode gets an error and stays in the box', async () => {
  await openExplore({ location: 'denied' });

  await searchTown('ZZ9 9ZZ');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't find that postcode or town/);
  expect(screen.getByLabelText('Postcode or town')).toHaveDisplayValue('ZZ9 9ZZ');
});

test('a failed postcode search is not reported as an unknown postcode', async () => {
  await openExplore({ location: 'denied', search: 'failing' });

  await searchTown('WC2N 5DU');

  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't look that up just now. Try again.");
});

test('a town can be searched while the position is known', async () => {
  await openExplore();
  await pressButton('Search a postcode or town');

  await searchTown('edinburgh');

  expect(screen.getByText('Near Edinburgh · 2 places')).toBeOnTheScreen();
});

test('"Look near me" returns from a town to the position', async () => {
  await openExplore({ location: 'prompt' });
  await searchTown('edinburgh');

  await pressButton('Look near me');

  expect(screen.getByText('Near you · 12 places')).toBeOnTheScreen();
});
