import { buildItem, buildPhoto, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { createTestDevice } from '@test/support/test-device';

import { shareYearReport } from './year-report-service';

/** Returns a device with one visit of `dishCount` five-star dishes, each with a photo. */
function createDevice({ dishCount = 1, text = 'Kaze' } = {}) {
  const items = Array.from({ length: dishCount }, (_, index) =>
    buildItem({ id: `item-${index}`, name: `${text} ${index}`, rating: 5 }),
  );
  return createTestDevice({
    places: [buildPlace({ name: text, cuisine: text })],
    visits: [buildVisit({ ratingFood: 5, billMinor: 4000, tipMinor: 550, notes: 'Private note' })],
    items,
    photos: items.map(({ id }) => buildPhoto({ id, ownerType: 'item', ownerId: id })),
  });
}

async function printHtml(device) {
  await shareYearReport(device, 2026);
  return device.printToPdf.mock.calls[0][0];
}

test('shares the PDF under the name of its year', async () => {
  const device = await createDevice();

  await shareYearReport(device, 2026);

  expect(device.sharing.shareFile).toHaveBeenCalledWith({
    uri: 'file:///temporary/Dishmark-2026.pdf',
    fileName: 'Dishmark-2026.pdf',
    mimeType: 'application/pdf',
  });
});

test("deletes the printer's copy", async () => {
  const device = await createDevice();

  await shareYearReport(device, 2026);

  expect(device.cachedCopies.size).toBe(0);
});

test("deletes the printer's copy when sharing fails", async () => {
  const device = await createDevice();
  device.sharing.shareFile.mockRejectedValue(new Error('No share sheet'));

  await expect(shareYearReport(device, 2026)).rejects.toThrow('No share sheet');

  expect(device.cachedCopies.size).toBe(0);
});

test('shows the exact total of each currency', async () => {
  expect(await printHtml(await createDevice())).toContain('<b>£45.50</b>');
});

test('place, cuisine and dish names stay text', async () => {
  const html = await printHtml(await createDevice({ text: '<script>"Joe & Co"' }));

  expect(html).toContain('&#60;script&#62;&#34;Joe &#38; Co&#34;');
  expect(html).not.toContain('<script');
});

test('leaves out notes', async () => {
  expect(await printHtml(await createDevice())).not.toContain('Private note');
});

test('the only resource is the inlined photo', async () => {
  const html = await printHtml(await createDevice());

  // The test device stores a photo's file name, "item-0.jpg", as its content.
  expect(html.match(/(src|href)="[^"]*"|url\(|@import/g)).toEqual([
    'src="data:image/jpeg;base64,aXRlbS0wLmpwZw=="',
  ]);
});

test('inlines six of twenty photos', async () => {
  const html = await printHtml(await createDevice({ dishCount: 20 }));

  expect(html.match(/<img/g)).toHaveLength(6);
});

test('a dish whose photo file is missing prints without it', async () => {
  const device = await createDevice();
  device.photoFiles.clear();

  const html = await printHtml(device);

  expect(html).toContain('Kaze 0');
  expect(html).not.toContain('<img');
});
