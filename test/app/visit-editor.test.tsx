import { buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { openNewVisit, openVisit, saveAndReadRecords } from '@test/support/diary-steps';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

async function startVisit(visits = []) {
  const device = await renderApp({ places: [buildPlace()], visits });
  await openNewVisit();
  return device;
}

async function saveAndReadVisit(device) {
  return (await saveAndReadRecords(device)).visits.at(-1);
}

async function chooseDate(date) {
  await pressButton(/^Date, /);
  await enterText('Choose date', date);
  if (Platform.OS === 'ios') await pressButton('Done');
}

test('an untouched visit is saved at the current time with everything else blank', async () => {
  const device = await startVisit();

  expect(await saveAndReadVisit(device)).toMatchObject({
    visitedAt: expect.stringMatching(/^2027-01-10T12:00/),
    utcOffsetMinutes: 180,
    ratingFood: null,
    billMinor: null,
    tipMinor: null,
    currency: 'GBP',
  });
});

test("a new visit starts with the currency of the place's last visit", async () => {
  await startVisit([buildVisit({ currency: 'JPY' })]);

  expect(screen.getByRole('button', { name: 'Currency, JPY' })).toBeOnTheScreen();
});

test('a second tap on the selected star clears the rating', async () => {
  const device = await startVisit();

  await pressButton('Food: 4 stars');
  await pressButton('Food: 4 stars');

  expect(await saveAndReadVisit(device)).toMatchObject({ ratingFood: null });
});

test('a screen reader can adjust a rating', async () => {
  const device = await startVisit();
  await pressButton('Value: 2 stars');

  fireEvent(screen.getByRole('adjustable', { name: 'Value' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await saveAndReadVisit(device)).toMatchObject({ ratingValue: 3 });
});

test('the default tip is not applied unasked', async () => {
  const device = await startVisit();

  await enterText('Bill', '40');

  expect(await saveAndReadVisit(device)).toMatchObject({ billMinor: 4000, tipMinor: null });
});

test('"No tip" saves a tip of zero', async () => {
  const device = await startVisit();

  await pressButton('No tip');

  expect(await saveAndReadVisit(device)).toMatchObject({ tipMinor: 0 });
});

test.each([
  ['Amount', 'Tip amount', '2,50', 250],
  ['Percentage', 'Tip percentage', '10.7', 161],
])('a tip can be typed as %s', async (mode, label, text, tipMinor) => {
  const device = await startVisit();
  await enterText('Bill', '15');
  await pressButton('Other tip');
  await pressControl('radio', mode);

  await enterText(label, text);

  expect(await saveAndReadVisit(device)).toMatchObject({ tipMinor });
});

test("the total and each person's share follow the bill", async () => {
  await startVisit();
  await pressButton(/^Party size/);
  await pressButton('2 people');
  await pressButton('Tip 12.5%');

  await enterText('Bill', '40');

  expect(screen.getByText('Tip £5.00 · £22.50 each')).toBeOnTheScreen();
  expect(screen.getByText('Total £45.00')).toBeOnTheScreen();
});

test('a percentage tip without a bill is refused', async () => {
  const device = await startVisit();

  await pressButton('Tip 10%');

  expect(await saveAndReadVisit(device)).toBeUndefined();
  expect(screen.getByText('Enter the bill to work out this tip.')).toBeOnTheScreen();
});

test('a bill that is no amount gets a message and keeps its text', async () => {
  const device = await startVisit();

  await enterText('Bill', '12.3.4');

  expect(await saveAndReadVisit(device)).toBeUndefined();
  expect(screen.getByText('Enter an amount, such as 12.50.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bill')).toHaveDisplayValue('12.3.4');
});

test('changing the currency keeps the typed amount', async () => {
  const device = await startVisit();
  await enterText('Bill', '1500');

  await pressButton('Currency, GBP');
  await enterText('Search currencies', 'yen');
  await pressButton('Japanese Yen, JPY');

  expect(await saveAndReadVisit(device)).toMatchObject({ billMinor: 1500, currency: 'JPY' });
});

test('a chosen date keeps the time of day', async () => {
  const device = await startVisit();

  await chooseDate('2026-12-24');

  expect(await saveAndReadVisit(device)).toMatchObject({ visitedAt: '2026-12-24T12:00:00.000Z' });
});

test('a date more than one day ahead is refused', async () => {
  const device = await startVisit();

  await chooseDate('2027-01-12');

  expect(await saveAndReadVisit(device)).toBeUndefined();
  expect(screen.getByText('A visit can be at most one day ahead.')).toBeOnTheScreen();
});

test('notes over 5000 characters are refused', async () => {
  const device = await startVisit();

  await enterText('Notes', 'x'.repeat(5001));

  expect(await saveAndReadVisit(device)).toBeUndefined();
  expect(screen.getByText('Use 5000 characters or fewer.')).toBeOnTheScreen();
});

test('a double tap on Save saves once', async () => {
  const device = await startVisit();
  const saveButton = screen.getByRole('button', { name: 'Save visit' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await device.database.query('SELECT id FROM visits')).toHaveLength(1);
});

test('a Tokyo visit at New Year is unchanged after two saves in Kuwait', async () => {
  const visit = buildVisit({
    visitedAt: '2026-12-31T15:30:00.000Z',
    utcOffsetMinutes: 540,
    currency: 'KWD',
    billMinor: 3750,
    tipMinor: 333,
  });
  const device = await renderApp({ places: [buildPlace()], visits: [visit] });

  await openVisit('1 Jan, 00:30');
  await pressButton('Edit visit');
  await pressButton('Save visit');
  await pressButton(/^1 Jan, 00:30/);
  await pressButton('Edit visit');

  expect(await saveAndReadVisit(device)).toEqual({
    ...visit,
    updatedAt: expect.stringMatching(/^2027-01-10/),
  });
});

test('correcting a saved bill keeps the tip that was paid', async () => {
  const device = await renderApp({
    places: [buildPlace()],
    visits: [buildVisit({ billMinor: 4000, tipMinor: 400 })],
  });
  await openVisit();
  await pressButton('Edit visit');

  await enterText('Bill', '44');

  expect(await saveAndReadVisit(device)).toMatchObject({ billMinor: 4400, tipMinor: 400 });
});
