import type { Page } from '@playwright/test';

const FIRST_BUNDLE_TIMEOUT_MS = 150_000;

/** Opens the preview with the URL `parameters` of dev/README.md and waits for the first screen. */
export async function openPreview(
  page: Page,
  parameters: Record<string, string> = {},
  timeout = FIRST_BUNDLE_TIMEOUT_MS,
) {
  await page.goto(`/?${new URLSearchParams(parameters)}`, { timeout });
  await page.getByRole('heading').first().waitFor({ timeout });
}

/** Screens below the top of the stack stay in the document, so only visible elements match. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Waits for any dialog that the press closes: in a browser it holds the focus while it fades. */
export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
  await page.evaluate(() => {
    const animations = document.getAnimations();
    const finiteAnimations = animations.filter(({ effect }) => effect.getTiming().iterations === 1);
    return Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
}

export function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function enterText(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

/** Presses the button that opens a picker and answers the picker with `files`. */
export async function chooseFiles(page: Page, buttonName: string | RegExp, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooserPromise).setFiles(files);
}
