import { expect, test } from '@playwright/test';

import { getButton, openPreview, pressTab } from './support/preview';

test('scrolling the Timeline loads older pages', async ({ page }) => {
  await openPreview(page, { diary: 'demo' });
  await pressTab(page, 'Journal');
  await page.mouse.move(195, 500);

  // The one visit paid in US dollars is 610 days old, beyond the first page.
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, /US\$/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
