import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { openPreview, pressButton, pressTab } from './support/preview';

const A4_MARGIN = `${32 / 72}in`;

/** Shares last year's report of the demo diary, and returns the HTML that the preview downloads. */
async function downloadReportHtml(page: Page) {
  await openPreview(page, { diary: 'demo' });
  await pressTab(page, 'Journal');
  await pressTab(page, 'Insights');
  await pressButton(page, /^Year, /);
  await pressButton(page, String(new Date().getFullYear() - 1));
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');
  return readFile(await (await downloadPromise).path(), 'utf8');
}

test('the year report decodes its photos without a request', async ({ page, context }) => {
  const html = await downloadReportHtml(page);
  const reportPage = await context.newPage();
  const requestedUrls = [];
  reportPage.on('request', (request) => requestedUrls.push(request.url()));

  await reportPage.setContent(html);

  await expect(reportPage.locator('img').first()).toHaveJSProperty('naturalWidth', 1200);
  expect(requestedUrls).toEqual([]);
});

test('the year report prints on two A4 pages', async ({ page, context }, testInfo) => {
  const reportPage = await context.newPage();
  await reportPage.setContent(await downloadReportHtml(page));

  const pdf = await reportPage.pdf({
    path: testInfo.outputPath('year-report.pdf'),
    format: 'A4',
    margin: { top: A4_MARGIN, right: A4_MARGIN, bottom: A4_MARGIN, left: A4_MARGIN },
  });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});
