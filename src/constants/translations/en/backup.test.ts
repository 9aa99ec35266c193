import { backup } from './backup';

test.each([
  [0, '1 KB'],
  [999_400, '999 KB'],
  [999_600, '1 MB'],
  [96_400_000, '96 MB'],
  [1_240_000_000, '1.2 GB'],
])('%d bytes are shown as %s', (byteCount, expectedText) => {
  expect(backup.formatSize(byteCount)).toBe(expectedText.replace(' ', '\u00a0'));
});
