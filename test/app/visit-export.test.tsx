import { buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const FILE_NAME = 'dishmark-visits-2027-01-10.csv';
const RECORDS = { places: [buildPlace({ name: 'Phở Sông' })], visits: [buildVisit()] };

async function exportVisits() {
  await pressTab('Settings');
  await pressButton('Export visits');
}

test('hands a CSV file to the share sheet', async () => {
  const device = await renderApp(RECORDS);
  await exportVisits();
  expect(device.sharing.shareFile).toHaveBeenCalledWith({
    uri: `file:///temporary/${FILE_NAME}`,
    fileName: FILE_NAME,
    mimeType: 'text/csv',
  });
});

test('writes the file in UTF-8', async () => {
  const device = await renderApp(RECORDS);
  await exportVisits();
  const bytes = await device.files.temporary.readBytes(FILE_NAME);
  expect(new TextDecoder().decode(bytes)).toContain('2026-06-01,18:30,Phở Sông');
});

test('says so when there is no visit to export', async () => {
  await renderApp();
  await exportVisits();
  expect(screen.getByText('No visits to export yet. Add a visit first.')).toBeOnTheScreen();
});

test('reports a failed export', async () => {
  const device = await renderApp(RECORDS);
  device.sharing.shareFile.mockRejectedValue(new Error('No share sheet'));
  await exportVisits();
  expect(screen.getByText(/Couldn't export your visits/)).toBeOnTheScreen();
});
