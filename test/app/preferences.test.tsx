import { buildPlace } from '@dev/diaries/record-builders';
import { openNewVisit } from '@test/support/diary-steps';
import { enterText, pressButton, pressTab, renderApp, restartApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

async function openSettings(overrides = {}) {
  const device = await renderApp({ places: [buildPlace()] }, overrides);
  await pressTab('Settings');
  return device;
}

test("the first default currency is that of the phone's region", async () => {
  await openSettings({
    locale: { languageTag: 'ja-JP', regionCurrency: 'JPY', uses24HourClock: true },
  });

  expect(screen.getByRole('button', { name: 'Currency, JPY' })).toBeOnTheScreen();
});

test('a new visit starts with the default currency', async () => {
  await openSettings();
  await pressButton('Currency, GBP');
  await pressButton('Euro, EUR');

  await pressTab('Places');
  await openNewVisit();

  expect(screen.getByRole('button', { name: 'Currency, EUR' })).toBeOnTheScreen();
});

test('a new visit offers the default tip', async () => {
  await openSettings();
  await pressButton('Tip, 12.5%');
  await enterText('Tip percentage', '18');
  await pressButton('Save');

  await pressTab('Places');
  await openNewVisit();

  expect(screen.getByRole('button', { name: 'Tip 18%' })).not.toBeSelected();
});

test('a default tip over 100 is refused', async () => {
  await openSettings();
  await pressButton('Tip, 12.5%');

  await enterText('Tip percentage', '101');
  await pressButton('Save');

  expect(screen.getByText('Enter a percentage from 0 to 100.')).toBeOnTheScreen();
});

test('the dark appearance survives a restart', async () => {
  const device = await openSettings();
  await pressButton('Appearance, System');
  await pressButton('Dark');

  await restartApp(device);

  expect(await screen.findByText('Harbour Noodle Bar')).toHaveStyle({ color: '#f1f5f9' });
});

test("the system's keyboard and pickers follow the chosen appearance", async () => {
  const device = await openSettings();

  await pressButton('Appearance, System');
  await pressButton('Dark');

  expect(device.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});
