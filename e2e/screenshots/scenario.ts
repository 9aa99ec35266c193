import { expect, test, type Page } from '@playwright/test';

import { openPreview } from '../support/preview';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  light: { ...LARGE_PHONE, colorScheme: 'light', parameters: {} },
  dark: { ...LARGE_PHONE, colorScheme: 'dark', parameters: {} },
  narrow: { ...SMALL_PHONE, colorScheme: 'light', parameters: {} },
  'large-text': { ...LARGE_PHONE, colorScheme: 'light', parameters: { fontScale: '2' } },
} as const;

const HIDE_RELOAD_INDICATOR = '.__expo_fast_refresh { display: none !important }';
const ANIMATION_DURATION_MS = 500;

type Capture = (name: string) => Promise<void>;

/**
 * Declares one test per variant, tagged `@<variant>`. Each opens the preview with `parameters` and
 * runs `steps`, where `capture(name)` writes screenshots/<variant>/<name>.png.
 */
export function defineScenario(
  title: string,
  parameters: Record<string, string>,
  steps: (page: Page, capture: Capture) => Promise<void>,
) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test.describe(variantName, { tag: `@${variantName}` }, () => {
      test.use({
        viewport: variant.viewport,
        colorScheme: variant.colorScheme,
        deviceScaleFactor: 2,
      });

      test(title, async ({ page }) => {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.message));
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
        await openPreview(page, { ...parameters, ...variant.parameters });

        await steps(page, async (name) => {
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          if (!name.includes('loading'))
            await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
          await page.screenshot({
            path: `screenshots/${variantName}/${name}.png`,
            style: HIDE_RELOAD_INDICATOR,
          });
        });

        expect(errors).toEqual([]);
      });
    });
  }
}

/** Scrolls whatever is under the centre of the screen. */
export async function scrollDown(page: Page, distance = 10_000) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.65);
  await page.mouse.wheel(0, distance);
}
