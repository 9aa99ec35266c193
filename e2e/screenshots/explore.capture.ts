import { enterText, getText, pressButton, pressTab } from '../support/preview';
import { defineScenario, scrollDown } from './scenario';

const LONDON = { diary: 'demo', location: 'london' };

/** Declares a scenario that opens Explore, waits for `text` and captures `explore-<name>`. */
function defineState(name: string, parameters: Record<string, string>, text: string | RegExp) {
  defineScenario(`explore ${name}`, parameters, async (page, capture) => {
    await pressTab(page, 'Explore');
    await getText(page, text).waitFor();
    await capture(`explore-${name}`);
  });
}

defineScenario('explore results', { diary: 'demo' }, async (page, capture) => {
  await pressTab(page, 'Explore');
  await capture('explore-explanation');
  await pressButton(page, 'Use my location');
  await capture('explore-results');
  await pressButton(page, 'Marker: Little Napoli');
  await capture('explore-marker-selected');
  await pressButton(page, 'Hide map');
  await scrollDown(page, 400);
  await capture('explore-map-hidden');
  await pressButton(page, 'Show map');
  await pressButton(page, 'Pizza');
  await pressButton(page, 'Save as idea: Forno Vecchio');
  await capture('explore-duplicate');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Search a postcode or town');
  await capture('explore-town-sheet');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await pressButton(page, 'Any cuisine');
  await capture('explore-offline');
});

defineScenario('explore denied', { diary: 'demo', location: 'denied' }, async (page, capture) => {
  await pressTab(page, 'Explore');
  await capture('explore-denied');
  await page.context().setOffline(true);
  await capture('explore-offline-denied');
  await page.context().setOffline(false);
  await enterText(page, 'Postcode or town', 'ZZ9 9ZZ');
  await pressButton(page, 'Search');
  await capture('explore-unknown-postcode');
  await enterText(page, 'Postcode or town', 'm11ae');
  await pressButton(page, 'Search');
  await capture('explore-postcode-results');
});

defineScenario('explore timeout', { location: 'timeout' }, async (page, capture) => {
  await pressTab(page, 'Explore');
  await capture('explore-locating');
  await getText(page, "Couldn't find where you are").waitFor();
  await capture('explore-location-timeout');
});

defineScenario('explore slow', { location: 'london', search: 'slow' }, async (page, capture) => {
  await pressTab(page, 'Explore');
  await capture('explore-loading');
  await getText(page, "Couldn't load nearby places").waitFor();
  await capture('explore-no-answer');
});

defineState('blocked', { location: 'blocked' }, 'Open settings');
defineState('services-off', { location: 'off' }, 'Location is turned off');
defineState('failed', { ...LONDON, search: 'failing' }, "Couldn't load nearby places");
defineState('empty', { location: 'london', search: 'empty' }, 'Nothing within 1 km');
defineState('only-saved', { ...LONDON, search: 'empty' }, 'Nothing new within 1 km');
defineState('long-names', { ...LONDON, diary: 'extreme' }, /^Near you/);
defineState('release', { ...LONDON, search: 'none' }, /^Near you/);
defineState('release-no-map', { ...LONDON, search: 'none', map: 'none' }, /^Near you/);
defineState('release-empty', { location: 'london', search: 'none', map: 'none' }, /^None of/);
defineState(
  'release-denied',
  { location: 'blocked', search: 'none', map: 'none' },
  'Open settings',
);
