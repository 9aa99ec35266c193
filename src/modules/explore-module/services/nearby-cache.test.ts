import { roundSearchArea } from '../utils/search-area';
import { createCacheKey, createNearbyCache } from './nearby-cache';

const QUERY = { center: { lat: 51.508, lng: -0.128 }, radiusM: 1000, cuisine: null };

function buildReply(name) {
  return [{ externalId: name, name, category: 'Pizza', lat: 51.5, lng: -0.12 }];
}

function createFixture() {
  const cache = createNearbyCache(() => new Date());
  const nearby = jest.fn(async () => buildReply('Default'));
  return {
    nearby,
    loadResults: (query = QUERY) => cache.getState().loadResults({ nearby }, query),
    getEntry: (query = QUERY) => cache.getState().entries[createCacheKey(query)],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [599_999, 1],
  [600_000, 2],
])('a query repeated after %i ms makes %i requests in total', async (delayMs, requestCount) => {
  const { nearby, loadResults } = createFixture();
  await loadResults();
  jest.advanceTimersByTime(delayMs);

  await loadResults();

  expect(nearby).toHaveBeenCalledTimes(requestCount);
});

test('positions that round to the same coordinate share results', async () => {
  const { nearby, loadResults } = createFixture();

  for (const lat of [51.5078, 51.5083]) {
    await loadResults({
      ...roundSearchArea({ center: { lat, lng: 0 }, radiusM: 500 }),
      cuisine: null,
    });
  }

  expect(nearby).toHaveBeenCalledTimes(1);
});

test.each([{ radiusM: 500 }, { cuisine: 'Pizza' }, { center: { lat: 51.509, lng: -0.128 } }])(
  'a change of %j makes a new request',
  async (change) => {
    const { nearby, loadResults } = createFixture();
    await loadResults();

    await loadResults({ ...QUERY, ...change });

    expect(nearby).toHaveBeenCalledTimes(2);
  },
);

test('an expired entry is dropped from memory', async () => {
  const { loadResults, getEntry } = createFixture();
  await loadResults();
  jest.advanceTimersByTime(600_000);

  await loadResults({ ...QUERY, radiusM: 500 });

  expect(getEntry()).toBeUndefined();
});

test('a failure is not cached', async () => {
  const { nearby, loadResults, getEntry } = createFixture();
  nearby.mockRejectedValueOnce(new Error('HTTP 500'));
  await loadResults();

  await loadResults();

  expect(getEntry().status).toBe('loaded');
});

test('a provider that never answers fails after 10 s', async () => {
  const { nearby, loadResults, getEntry } = createFixture();
  nearby.mockReturnValue(new Promise(() => undefined));
  void loadResults();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getEntry().status).toBe('failed');
});

test('a late reply does not replace a newer one', async () => {
  const { nearby, loadResults, getEntry } = createFixture();
  nearby.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(() => resolve(buildReply('Late')), 5000)),
  );
  void loadResults();
  await loadResults();

  await jest.advanceTimersByTimeAsync(5000);

  expect(getEntry().results[0].name).toBe('Default');
});
