import { buildPlace } from '@dev/diaries/record-builders';
import { readAllRecords } from '@test/support/record-reader';
import { createPickedFile, readImportFixture } from '@test/support/import-files';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

async function openImport(records) {
  const device = await renderApp(records);
  await pressTab('Settings');
  await pressButton('Import places');
  return device;
}

async function chooseFixture(device, fileName) {
  device.pickDocument.mockResolvedValue(createPickedFile(readImportFixture(fileName), fileName));
  await pressButton(/^Choose (a|another) file$/);
}

async function openFixture(fileName, records) {
  const device = await openImport(records);
  await chooseFixture(device, fileName);
  return device;
}

async function nameUnnamedPlace(name) {
  await pressTab('To name 1');
  await pressButton('Add a name for 38.7101, -9.1402');
  await enterText('Name', name);
  await pressButton('Done');
}

async function readPlaceNames(device) {
  return (await readAllRecords(device.database)).places.map((place) => place.name);
}

test('explains how to get a file from the chosen source', async () => {
  await openImport();
  await pressTab('Spreadsheet');
  expect(screen.getByText(/under a column headed Name/)).toBeOnTheScreen();
});

test('stays on the guide when the picker is cancelled', async () => {
  await openImport();
  await pressButton('Choose a file');
  expect(screen.getByRole('heading', { name: 'Bring your saved places' })).toBeOnTheScreen();
});

test('names the cause when a file is refused', async () => {
  const device = await openImport();
  device.pickDocument.mockResolvedValue(createPickedFile('Address\nWeg 4'));
  await pressButton('Choose a file');
  expect(screen.getByRole('heading', { name: 'That file has no name column' })).toBeOnTheScreen();
});

test('reports a file that cannot be opened', async () => {
  const device = await openImport();
  device.pickDocument.mockRejectedValue(new Error('Provider is offline'));
  await pressButton('Choose a file');
  expect(screen.getByRole('heading', { name: "Couldn't open that file" })).toBeOnTheScreen();
});

test('adds only the preselected places by default', async () => {
  const device = await openFixture('mapstr.geojson');
  await pressButton('Add 1 place');
  expect(await readPlaceNames(device)).toEqual(['Le Petit Bouchon']);
});

test('leaves out a place that is unticked', async () => {
  const device = await openFixture('spreadsheet.csv');
  await pressControl('checkbox', /^Café Linde/);
  await pressButton('Add 1 place');
  expect(await readPlaceNames(device)).toEqual(['Bar Almendra']);
});

test('Select all ticks every place', async () => {
  await openFixture('mapstr.geojson');
  await pressButton('Select all');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('cannot add after Select none', async () => {
  await openFixture('spreadsheet.csv');
  await pressButton('Select none');
  expect(screen.getByRole('button', { name: 'Select places to add' })).toBeDisabled();
});

test('adds a place under the name that was typed for it', async () => {
  const device = await openFixture('saved-places.json');
  await nameUnnamedPlace(' Tasca do Largo ');
  await pressButton('Add 3 places');
  expect(await readPlaceNames(device)).toContain('Tasca do Largo');
});

test('leaves out a place whose typed name is blank', async () => {
  await openFixture('saved-places.json');
  await nameUnnamedPlace('  ');
  expect(screen.getByRole('button', { name: 'Add 2 places' })).toBeOnTheScreen();
});

test('asks before going back discards a typed name', async () => {
  await openFixture('saved-places.json');
  await nameUnnamedPlace('Tasca do Largo');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows which places are already saved', async () => {
  await openFixture('spreadsheet.csv', { places: [buildPlace({ name: 'bar almendra' })] });
  await pressTab('Saved 1');
  expect(screen.getByText('Saved as bar almendra')).toBeOnTheScreen();
});

test('shows why a row was skipped', async () => {
  await openFixture('saved-list.csv');
  await pressTab('Skipped 1');
  expect(screen.getByText('Same place as row 6, which gets its notes.')).toBeOnTheScreen();
});

test('finds nothing new in a file that was just imported', async () => {
  const device = await openFixture('spreadsheet.csv');
  await pressButton('Add 2 places');
  await pressButton('Import another file');
  await chooseFixture(device, 'spreadsheet.csv');
  expect(screen.getByRole('heading', { name: 'Nothing new in this file' })).toBeOnTheScreen();
});

test('keeps the selection when the import fails', async () => {
  const device = await openFixture('spreadsheet.csv');
  await device.database.executeScript('PRAGMA query_only = ON');
  await pressButton('Add 2 places');
  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 2 places' })).toBeEnabled();
});

test('leads to the Ideas tab after an import of ideas', async () => {
  await openFixture('spreadsheet.csv');
  await pressButton('Add 2 places');
  await pressButton('See your ideas');
  expect(screen.getByRole('tab', { name: 'Ideas', selected: true })).toBeOnTheScreen();
});
