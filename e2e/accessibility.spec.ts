import { expect, test, type Page } from '@playwright/test';

import { openPreview, pressButton, pressTab } from './support/preview';

const MIN_TOUCH_SIZE = 44;

const SCREENS: Record<string, (page: Page) => Promise<unknown>> = {
  Places: async () => undefined,
  Journal: (page) => pressTab(page, 'Journal'),
  Insights: (page) => pressTab(page, 'Journal').then(() => pressTab(page, 'Insights')),
  Explore: (page) => pressTab(page, 'Explore'),
  Settings: (page) => pressTab(page, 'Settings'),
  Import: (page) => pressTab(page, 'Settings').then(() => pressButton(page, 'Import places')),
  'Place Editor': (page) => pressButton(page, 'Add place'),
  'Place Detail': (page) => pressButton(page, /^Harbour Noodle Bar/),
  async 'Visit Editor'(page) {
    await pressButton(page, /^Harbour Noodle Bar/);
    await pressButton(page, 'Same as last time');
    await pressButton(page, 'Add dish or drink');
  },
};

/** Returns the start of the markup of each visible control that lacks a role, a label or its size. */
function findDefectiveControls(page: Page) {
  return page.evaluate(
    (minSize) =>
      [...document.querySelectorAll('button, input, textarea, [tabindex="0"]')]
        .filter((control) => control.checkVisibility())
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect();
          const hasRole = control.matches('button, input, textarea, [role]');
          return !hasRole || !control.ariaLabel || Math.round(Math.min(width, height)) < minSize;
        })
        .map((control) => control.outerHTML.slice(0, 120)),
    MIN_TOUCH_SIZE,
  );
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(`every control of ${name} has a role, a label and a 44 pt target`, async ({ page }) => {
    await openPreview(page, { diary: 'demo', location: 'london' });

    await openScreen(page);
    await page.waitForTimeout(1000);

    expect(await findDefectiveControls(page)).toEqual([]);
  });
}
