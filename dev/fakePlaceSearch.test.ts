import { createFakePlaceSearch } from './fakePlaceSearch';

test.each([
  ['wc2n5du', 'WC2N 5DU'],
  [' Wc2N  5dU ', 'WC2N 5DU'],
  ['COVENTGARDEN', 'Covent Garden'],
])('geocodes %j as %s', async (text, label) => {
  expect(await createFakePlaceSearch().geocode(text)).toMatchObject({ label });
});

test('the slow mode has not answered after 10 s', async () => {
  jest.useFakeTimers();
  const onReply = jest.fn();
  void createFakePlaceSearch(() => 'slow')
    .nearby(51.508, -0.128, 500)
    .then(onReply);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onReply).not.toHaveBeenCalled();
  jest.useRealTimers();
});
