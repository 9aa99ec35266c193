import { buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { readAllRecords } from '@test/support/record-reader';
import { enterText, pressButton, pressTab, renderApp } from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const SEARCH_LABEL = 'Search or name a place';

const DIARY = {
  places: [
    buildPlace({ id: 'song', name: 'Phở Sông' }),
    buildPlace({ id: 'express', name: 'Phở Sông Express' }),
    buildPlace({ id: 'idea', name: 'Almendra', status: 'idea' }),
  ],
  visits: [
    buildVisit({ id: 'older', placeId: 'song', visitedAt: '2026-03-01T12:00:00.000Z' }),
    buildVisit({ id: 'newer', placeId: 'express', visitedAt: '2026-09-01T12:00:00.000Z' }),
  ],
};

async function openLogVisit(records = DIARY) {
  const device = await renderApp(records);
  await pressTab('Journal');
  await pressButton('Log a visit');
  return device;
}

function getPlaceLabels() {
  return screen
    .getAllByRole('button', { name: /^(Phở|Almendra)/ })
    .map((button) => button.props.accessibilityLabel);
}

test('lists the most recently visited place first and ideas last', async () => {
  await openLogVisit();

  expect(getPlaceLabels()).toEqual([
    'Phở Sông Express · 1 Sep 2026',
    'Phở Sông · 1 Mar 2026',
    'Almendra',
  ]);
});

test('search matches every word without its accents', async () => {
  await openLogVisit();

  await enterText(SEARCH_LABEL, 'exp pho');

  expect(getPlaceLabels()).toEqual(['Phở Sông Express · 1 Sep 2026']);
});

test('a stored name cannot be added again', async () => {
  await openLogVisit();

  await enterText(SEARCH_LABEL, ' PHO  song ');

  expect(screen.queryByRole('button', { name: 'Add as a new place' })).toBeNull();
});

test('a name of 121 characters is refused with the limit', async () => {
  await openLogVisit();

  await enterText(SEARCH_LABEL, 'a'.repeat(121));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 120 characters or fewer.');
  expect(screen.getByRole('button', { name: 'Add as a new place' })).toBeDisabled();
});

test('a double tap adds one place', async () => {
  const device = await openLogVisit({});
  await enterText(SEARCH_LABEL, 'Kaze');

  fireEvent.press(screen.getByRole('button', { name: 'Add as a new place' }));
  await pressButton('Add as a new place');

  expect((await readAllRecords(device.database)).places).toMatchObject([{ name: 'Kaze' }]);
});
