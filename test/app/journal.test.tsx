import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { flushUpdates, pressButton, pressTab, renderApp } from '@test/support/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const SINGLE_VISIT = { places: [buildPlace()], visits: [buildVisit()], items: [buildItem()] };

const DIARY = {
  places: [buildPlace(), buildPlace({ id: 'place-2', name: 'Forno Vecchio' })],
  visits: [
    buildVisit({ visitedAt: '2027-01-09T19:30:00.000Z', billMinor: 4000, tipMinor: 500 }),
    buildVisit({ id: 'visit-2', visitedAt: '2027-01-02T12:00:00.000Z' }),
    buildVisit({ id: 'visit-3', placeId: 'place-2', visitedAt: '2025-01-11T12:00:00.000Z' }),
  ],
  items: [
    buildItem({ id: 'item-1', name: 'Soup' }),
    buildItem({ id: 'item-2', name: 'Pad Thai', rating: 4, flag: 'orderAgain', sortIndex: 1 }),
    buildItem({ id: 'item-3', name: 'Sake', kind: 'drink', rating: 2, visitId: 'visit-2' }),
    buildItem({
      id: 'item-4',
      name: 'Negroni',
      kind: 'drink',
      rating: 5,
      flag: 'orderAgain',
      visitId: 'visit-3',
      placeId: 'place-2',
    }),
  ],
};

async function openJournal(view: string, records = {}, overrides = {}) {
  const device = await renderApp(records, overrides);
  await pressTab('Journal');
  await pressTab(view);
  return device;
}

function getDishNames() {
  return screen.getAllByText(/^(Soup|Pad Thai|Sake|Negroni)$/).map((text) => text.props.children);
}

test.each([
  ['Timeline', 'No visits yet'],
  ['Dishes', 'No dishes yet'],
  ['Insights', 'Your year starts here'],
])('%s of an empty diary says "%s"', async (view, title) => {
  await openJournal(view);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each([
  ['Timeline', 'Your journal has begun'],
  ['Dishes', 'The start of your ranking'],
  ['Insights', 'One visit in 2026'],
])('%s of a single visit says "%s"', async (view, title) => {
  await openJournal(view, SINGLE_VISIT);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

describe('Timeline', () => {
  test('has one heading for each month', async () => {
    await openJournal('Timeline', DIARY);

    const headings = await screen.findAllByRole('heading', { name: /^January/ });

    expect(headings.map((heading) => heading.props.children)).toEqual([
      'January 2027',
      'January 2025',
    ]);
  });

  test('a visit shows its day, place, time, total and dishes', async () => {
    await openJournal('Timeline', DIARY);

    const name =
      'Saturday 9 January · Harbour Noodle Bar · 19:30 · £45.00 · Not rated · Soup, Pad Thai';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('"On this day" is absent without an anniversary', async () => {
    await openJournal('Timeline', DIARY);
    await screen.findByText('January 2027');

    expect(screen.queryByText('On this day')).toBeNull();
  });

  test('"On this day" follows the date when the app returns to the foreground', async () => {
    const device = await openJournal('Timeline', DIARY);

    device.clock.nowMs = Date.parse('2027-01-10T21:30:00Z');
    const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
    act(() => listeners.forEach(([, listener]) => listener('active')));
    await flushUpdates();

    expect(await screen.findByText('2 years ago · Negroni')).toBeOnTheScreen();
  });
});

describe('Dishes', () => {
  test('ranks the dishes of all places, unrated last', async () => {
    await openJournal('Dishes', DIARY);

    expect(getDishNames()).toEqual(['Negroni', 'Pad Thai', 'Sake', 'Soup']);
  });

  test('a flag and a kind combine', async () => {
    await openJournal('Dishes', DIARY);

    fireEvent.press(screen.getByLabelText('Order again'));
    await pressButton('Food');

    expect(getDishNames()).toEqual(['Pad Thai']);
  });

  test('"Show everything" clears filters that match nothing', async () => {
    await openJournal('Dishes', DIARY);
    await pressButton('Avoid');

    await pressButton('Show everything');

    expect(getDishNames()).toHaveLength(4);
  });
});
