import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

const TONES = ['link', 'idea', 'positive', 'negative', 'neutral'];
const SURFACES = ['background', 'card'];
const HEADER_STOPS = ['headerStart', 'headerEnd'];

/** Each pair is a foreground, then its background layers from the top down. */
const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) =>
    ['text', 'mutedText', ...TONES].map((color) => [color, surface]),
  ),
  ...TONES.flatMap((tone) => [tone, 'text', 'mutedText'].map((color) => [color, `${tone}Tint`])),
  ...HEADER_STOPS.flatMap((stop) =>
    ['gold', 'onHeader', 'onHeaderMuted'].flatMap((color) => [
      [color, stop],
      [color, 'headerControl', stop],
    ]),
  ),
  ['onPrimary', 'primary'],
  ['navy', 'gold'],
  ['text', 'selectedSegment'],
  ['card', 'text'],
  ['onHeaderMuted', 'viewerBackground'],
  // A white photo is the worst case under the scrim.
  ['onHeader', 'photoScrim', 'onHeader'],
];

const GRAPHIC_PAIRS = [
  ['star', 'card'],
  ['inactiveIcon', 'card'],
];

function parseColor(hex) {
  const [red, green, blue, alpha = 1] = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

function calculateLuminance(layers) {
  const channels = layers
    .map(parseColor)
    .reduceRight(
      (below, { channels, alpha }) =>
        channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    );
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the pairs whose WCAG contrast ratio is below `minRatio`. */
function findLowContrastPairs(palette, pairs, minRatio) {
  return pairs.filter((names) => {
    const layers = names.map((name) => palette[name]);
    const luminances = [calculateLuminance(layers), calculateLuminance(layers.slice(1))];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < minRatio;
  });
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test('gives all text a contrast of 4.5', () => {
    expect(findLowContrastPairs(palette, TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives stars and inactive icons a contrast of 3', () => {
    expect(findLowContrastPairs(palette, GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});
