import { test, type Page } from '@playwright/test';

import { enterText, getButton, openPreview, pressButton, pressTab } from './support/preview';

const RUN_COUNT = 5;
const SEEDING_TIMEOUT_MS = 900_000;
const PLACE_ROW = '[role="button"][aria-label*="Visited, "]';
const SEARCH_LABEL = 'Search places, dishes and notes';

/** Returns the time in the page from the last input event of `action` until `selector` matches. */
async function timeAction(page: Page, action: () => Promise<void>, selector: string) {
  await page.waitForTimeout(300);
  await page.evaluate((selector) => {
    let startTime = 0;
    for (const type of ['click', 'input'])
      addEventListener(type, () => (startTime = performance.now()), true);
    globalThis.elapsedMs = new Promise((resolve) => {
      const checkFrame = () =>
        startTime && document.querySelector(selector)
          ? resolve(performance.now() - startTime)
          : requestAnimationFrame(checkFrame);
      checkFrame();
    });
  }, selector);
  await action();
  return page.evaluate(() => globalThis.elapsedMs);
}

async function timeStartUp(page: Page) {
  await page.reload({ waitUntil: 'commit' });
  const elapsedMs = await page.waitForFunction((selector) => {
    const bundle = performance
      .getEntriesByType('resource')
      .find(({ name }) => name.includes('.bundle'));
    return document.querySelector(selector) && performance.now() - bundle.responseEnd;
  }, PLACE_ROW);
  return elapsedMs.jsonValue();
}

async function timeScreens(page: Page) {
  const times = { 'start-up': await timeStartUp(page) };
  times['search'] = await timeAction(
    page,
    () => enterText(page, SEARCH_LABEL, 'ramen'),
    '[aria-label*="Dish: "]',
  );
  times['open a place'] = await timeAction(
    page,
    () => page.locator(PLACE_ROW).first().click(),
    '[aria-label*="latest rating"]',
  );
  times['open the editor'] = await timeAction(
    page,
    () => pressButton(page, 'Add visit'),
    '[aria-label="Save visit"]',
  );
  times['type a bill'] = await timeAction(
    page,
    () => enterText(page, 'Bill', '40'),
    'input[value="40"]',
  );
  times['save a visit'] = await timeAction(
    page,
    () => pressButton(page, 'Save visit'),
    '[aria-label^="Today, "]',
  );
  await pressButton(page, 'Back');
  await getButton(page, 'Add place').waitFor();
  times['open Journal'] = await timeAction(
    page,
    () => pressTab(page, 'Journal'),
    '[role="button"][aria-label*="day "]:not([aria-label*="Visited, "])',
  );
  times['open Insights'] = await timeAction(
    page,
    () => pressTab(page, 'Insights'),
    '[aria-label^="Visits: "]',
  );
  return times;
}

for (const diary of ['demo', 'heavy', 'heavy-x10']) {
  test(`prints the median screen times in ms on the ${diary} diary`, async ({ page }) => {
    test.setTimeout(SEEDING_TIMEOUT_MS);
    await openPreview(page, { diary }, SEEDING_TIMEOUT_MS);

    const runs = [];
    for (let run = 0; run < RUN_COUNT; run++) runs.push(await timeScreens(page));

    const medians = Object.keys(runs[0]).map((name) => {
      const times = runs
        .map((run) => Math.round(run[name]))
        .sort((first, second) => first - second);
      return [name, times[Math.floor(RUN_COUNT / 2)]];
    });
    console.table({ [diary]: Object.fromEntries(medians) });
  });
}
