import { buildPlace } from '@dev/diaries/record-builders';
import { readAllRecords } from '@test/support/record-reader';
import { openPlace } from '@test/support/diary-steps';
import { enterText, flushUpdates, pressButton, renderApp } from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

async function startPlace(fields, records = {}) {
  const device = await renderApp(records);
  await pressButton('Add place');
  for (const [label, text] of Object.entries(fields)) await enterText(label, text);
  return device;
}

async function saveAndReadPlaces(device) {
  await pressButton('Save place');
  return (await readAllRecords(device.database)).places;
}

test.each([
  [{ Name: '  ' }, 'Enter a name.'],
  [{ Name: 'x'.repeat(121) }, 'Use 120 characters or fewer.'],
  [{ Name: 'Kaze', Website: 'javascript:alert(1)' }, /^Enter a web address/],
  [{ Name: 'Kaze', Latitude: '51.5' }, 'Enter both latitude and longitude, or neither.'],
  [{ Name: 'Kaze', Latitude: '91', Longitude: '0' }, 'Enter a latitude from -90 to 90.'],
  [{ Name: 'Kaze', Latitude: '0', Longitude: 'east' }, 'Enter a longitude from -180 to 180.'],
])('%j is refused with a message', async (fields, message) => {
  const device = await startPlace(fields);

  expect(await saveAndReadPlaces(device)).toEqual([]);
  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
});

test('a website without a scheme is saved with https', async () => {
  const device = await startPlace({ Name: 'Kaze', Website: 'harbournoodle.co.uk' });

  expect(await saveAndReadPlaces(device)).toMatchObject([
    { website: 'https://harbournoodle.co.uk' },
  ]);
});

test('coordinates can have decimal commas', async () => {
  const device = await startPlace({ Name: 'Kaze', Latitude: '51,5', Longitude: '-0,12' });

  expect(await saveAndReadPlaces(device)).toMatchObject([{ lat: 51.5, lng: -0.12 }]);
});

test('a pasted map link fills the name and position, and is kept', async () => {
  const link = 'https://maps.apple.com/?ll=51.5055,-0.091&q=Bar+Almendra';
  const device = await startPlace({ 'Map link': `Look at this ${link}` });

  expect(await saveAndReadPlaces(device)).toMatchObject([
    { name: 'Bar Almendra', lat: 51.5055, lng: -0.091, mapUrl: link },
  ]);
});

test('a pasted map link keeps the typed name', async () => {
  const device = await startPlace({ Name: 'Kaze', 'Map link': 'geo:0,0?q=51.5,-0.1(Other)' });

  expect(await saveAndReadPlaces(device)).toMatchObject([
    { name: 'Kaze', lat: 51.5, mapUrl: null },
  ]);
});

test('"Use my current location" fills the coordinates', async () => {
  const device = await startPlace({ Name: 'Kaze' });

  await pressButton('Use my current location');

  expect(await saveAndReadPlaces(device)).toMatchObject([{ lat: 51.508, lng: -0.1281 }]);
});

test('a denied location links to the system settings', async () => {
  const device = await startPlace({});
  device.location.requestPermission.mockResolvedValue('blocked');

  await pressButton('Use my current location');
  await pressButton('Open settings');

  expect(device.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the duplicate warning can open the existing place', async () => {
  const device = await startPlace({ Name: 'harbour noodle bar' }, { places: [buildPlace()] });

  await pressButton('Save place');
  await pressButton('Open existing place');

  expect(await screen.findByRole('heading', { name: 'Harbour Noodle Bar' })).toBeOnTheScreen();
  expect((await readAllRecords(device.database)).places).toHaveLength(1);
});

test('the duplicate warning can save anyway', async () => {
  const device = await startPlace({ Name: 'Harbour Noodle Bar' }, { places: [buildPlace()] });

  await pressButton('Save place');
  await pressButton('Save anyway');

  expect((await readAllRecords(device.database)).places).toHaveLength(2);
});

test('a double tap on Save saves once', async () => {
  const device = await startPlace({ Name: 'Kaze' });
  const saveButton = screen.getByRole('button', { name: 'Save place' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect((await readAllRecords(device.database)).places).toHaveLength(1);
});

test('a failed save is reported and keeps the form', async () => {
  const device = await startPlace({ Name: 'Kaze' });
  jest.spyOn(device.connection, 'run').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Save place');

  expect(screen.getByRole('alert', { name: /^Couldn't save that/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kaze');
});

test('"Keep editing" keeps unsaved changes', async () => {
  await startPlace({ Name: 'Kaze' });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kaze');
});

test('Discard leaves the editor without saving', async () => {
  await startPlace({ Name: 'Kaze' });

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

test('an edit changes only the edited field', async () => {
  const place = buildPlace({
    lat: 51.123456789012,
    lng: 1e-8,
    externalId: 'fake:42',
    notes: 'Counter seats',
  });
  const device = await renderApp({ places: [place] });
  await openPlace();
  await pressButton('Edit place');

  await enterText('Area', 'Soho');

  expect(await saveAndReadPlaces(device)).toEqual([
    { ...place, area: 'Soho', updatedAt: expect.stringMatching(/^2027-01-10/) },
  ]);
});

test("a second map link replaces the first one's name and position", async () => {
  const device = await startPlace({ 'Map link': 'https://maps.apple.com/?ll=51.5,-0.1&q=Wrong' });

  await enterText('Map link', 'https://maps.apple.com/?q=Right');

  expect(await saveAndReadPlaces(device)).toMatchObject([{ name: 'Right', lat: null, lng: null }]);
});

test("another saved place's map link gets the duplicate warning", async () => {
  await startPlace(
    { Name: 'Kaze', 'Map link': 'https://maps.google.com/?cid=7' },
    { places: [buildPlace({ externalId: 'google:7' })] },
  );

  await pressButton('Save place');

  expect(screen.getByText('Harbour Noodle Bar is in your diary.')).toBeOnTheScreen();
});

test("changing a stored place's map link changes its id", async () => {
  const device = await renderApp({
    places: [buildPlace({ externalId: 'google:7', mapUrl: 'https://maps.google.com/?cid=7' })],
  });
  await openPlace();
  await pressButton('Edit place');

  await enterText('Map link', 'https://maps.google.com/?cid=8');

  expect(await saveAndReadPlaces(device)).toMatchObject([{ externalId: 'google:8' }]);
});
