import { buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const DIARY = {
  places: [buildPlace()],
  visits: [
    buildVisit({ id: 'a', visitedAt: '2026-02-01T12:00:00.000Z', billMinor: 4000, tipMinor: 500 }),
    buildVisit({ id: 'b', visitedAt: '2026-05-01T12:00:00.000Z', billMinor: 1000, tipMinor: 100 }),
    buildVisit({
      id: 'c',
      visitedAt: '2026-05-09T12:00:00.000Z',
      billMinor: 2400,
      currency: 'EUR',
    }),
    buildVisit({ id: 'd', visitedAt: '2024-08-01T12:00:00.000Z' }),
  ],
};

async function openInsights() {
  const device = await renderApp(DIARY);
  await pressTab('Journal');
  await pressTab('Insights');
  return device;
}

test.each(['Visits: 3', 'New places: 0', 'Spent in GBP: £56', 'Average tip: 11.3%'])(
  'the latest year opens with the figure "%s"',
  async (label) => {
    await openInsights();

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

test('the chart describes its values to a screen reader', async () => {
  await openInsights();

  expect(
    await screen.findByLabelText('Spending by month: February £45.00; May £11.00'),
  ).toBeOnTheScreen();
});

test('the chart switches to another currency', async () => {
  await openInsights();

  await pressButton('Chart shows GBP');
  await pressButton('Spent in EUR');

  expect(await screen.findByLabelText('Spending by month: May €24.00')).toBeOnTheScreen();
});

test('the chart switches to the visits of all currencies', async () => {
  await openInsights();

  await pressButton('Chart shows GBP');
  await pressButton('Visits');

  expect(
    await screen.findByLabelText('Visits by month: February 1 visit; May 2 visits'),
  ).toBeOnTheScreen();
});

test('the chart can be shown as a list', async () => {
  await openInsights();

  await pressButton('Show as a list');

  expect(screen.getByText('£11.00')).toBeOnTheScreen();
});

test('another year, which has no bill, charts its visits', async () => {
  await openInsights();

  await pressButton('Year, 2026');
  await pressButton('2024');

  expect(await screen.findByLabelText('Visits by month: August 1 visit')).toBeOnTheScreen();
});

test('Share PDF shares the year on screen', async () => {
  const device = await openInsights();

  await pressButton('Share PDF');

  expect(device.sharing.shareFile.mock.calls).toMatchObject([[{ fileName: 'Dishmark-2026.pdf' }]]);
});

test('a PDF that fails to print shows an error', async () => {
  const device = await openInsights();
  device.printToPdf.mockRejectedValue(new Error('Disk full'));

  await pressButton('Share PDF');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't make the PDF/);
});
