import { createOriginStore } from './origin-store';

const POSITION = { lat: 51.508, lng: -0.1281 };
const TOWN = { lat: 55.95, lng: -3.19, label: 'Edinburgh' };

function createFixture() {
  const location = {
    hasServicesEnabled: async () => true,
    readPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    readPosition: jest.fn(async () => POSITION),
  };
  const geocode = jest.fn(async () => TOWN);
  const { getState } = createOriginStore(location, () => new Date());
  const searchTown = (text = 'Edinburgh') => getState().searchTown({ geocode }, text);
  return { readPosition: location.readPosition, geocode, getState, searchTown };
}

function resolveLater(value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), 5000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [119_999, 1],
  [120_000, 2],
])('a refresh %i ms after a fix makes %i fixes in total', async (delayMs, fixCount) => {
  const { readPosition, getState } = createFixture();
  await getState().refreshPosition();
  jest.advanceTimersByTime(delayMs);

  await getState().refreshPosition();

  expect(readPosition).toHaveBeenCalledTimes(fixCount);
});

test('overlapping refreshes take one fix', async () => {
  const { readPosition, getState } = createFixture();

  await Promise.all([getState().refreshPosition(), getState().refreshPosition()]);

  expect(readPosition).toHaveBeenCalledTimes(1);
});

test('a refresh keeps a chosen town', async () => {
  const { getState, searchTown } = createFixture();
  await searchTown();

  await getState().refreshPosition();

  expect(getState().origin).toEqual(TOWN);
});

test('a failed fix drops the earlier one', async () => {
  const { readPosition, getState } = createFixture();
  await getState().locateDevice();
  readPosition.mockRejectedValue(new Error('No fix'));

  await getState().locateDevice();

  expect(getState().origin).toBeNull();
});

test('a failed fix keeps a chosen town', async () => {
  const { readPosition, getState, searchTown } = createFixture();
  await searchTown();
  readPosition.mockRejectedValue(new Error('No fix'));

  await getState().locateDevice();

  expect(getState().origin).toEqual(TOWN);
});

test('a late fix does not replace a town chosen since', async () => {
  const { readPosition, getState, searchTown } = createFixture();
  readPosition.mockReturnValue(resolveLater(POSITION));
  void getState().locateDevice();
  await searchTown();

  await jest.runAllTimersAsync();

  expect(getState().origin).toEqual(TOWN);
});

test('a late town does not replace a fix taken since', async () => {
  const { geocode, getState, searchTown } = createFixture();
  geocode.mockReturnValue(resolveLater(TOWN));
  void searchTown();
  await getState().locateDevice();

  await jest.runAllTimersAsync();

  expect(getState().origin).toEqual({ ...POSITION, label: null });
});

test('blank text is not sent', async () => {
  const { geocode, searchTown } = createFixture();

  expect(await searchTown('  ')).toBe('blank');
  expect(geocode).not.toHaveBeenCalled();
});

test('a town with invalid coordinates is a failure', async () => {
  const { geocode, searchTown } = createFixture();
  geocode.mockResolvedValue({ ...TOWN, lat: 91 });

  expect(await searchTown()).toBe('failed');
});

test('a geocoder that never answers is a failure', async () => {
  const { geocode, searchTown } = createFixture();
  geocode.mockReturnValue(new Promise(() => undefined));
  const search = searchTown();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await search).toBe('failed');
});
