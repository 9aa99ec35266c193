import { requestPosition } from './position-request';

const POSITION = { lat: 51.508, lng: -0.1281 };

function createLocation(overrides = {}) {
  return {
    hasServicesEnabled: async () => true,
    requestPermission: async () => 'granted',
    readPosition: async () => POSITION,
    ...overrides,
  };
}

function resolveAfter(delayMs, value) {
  return () => new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

async function requestWithFakeTimers(overrides) {
  const request = requestPosition(createLocation(overrides));
  await jest.runAllTimersAsync();
  return request;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('accepts a fix just before the 10 s timeout', async () => {
  expect(await requestWithFakeTimers({ readPosition: resolveAfter(9999, POSITION) })).toEqual({
    status: 'located',
    position: POSITION,
  });
});

test('ignores a fix after the 10 s timeout', async () => {
  expect(await requestWithFakeTimers({ readPosition: resolveAfter(10_001, POSITION) })).toEqual({
    status: 'timeout',
  });
});

test('does not count the permission prompt towards the timeout', async () => {
  const result = await requestWithFakeTimers({
    requestPermission: resolveAfter(60_000, 'granted'),
  });

  expect(result.status).toBe('located');
});

test.each([
  ['denied', 'denied'],
  ['undetermined', 'denied'],
  ['blocked', 'blocked'],
])('reports permission %s as %s', async (permission, status) => {
  expect(await requestWithFakeTimers({ requestPermission: async () => permission })).toEqual({
    status,
  });
});

test('reports services that are off', async () => {
  expect(await requestWithFakeTimers({ hasServicesEnabled: async () => false })).toEqual({
    status: 'servicesOff',
  });
});
