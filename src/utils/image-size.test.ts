import * as fc from 'fast-check';

import { calculateResize } from './image-size';

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
  [2049, 2049, { width: 2048 }],
  [2048, 1536, null],
  [640, 480, null],
])('calculateResize(%i, %i) is %j', (width, height, expected) => {
  expect(calculateResize(width, height)).toEqual(expected);
});

test('the long edge becomes 2048 px, or stays as it is if it is shorter', () => {
  const edges = fc.integer({ min: 1, max: 6000 });
  fc.assert(
    fc.property(edges, edges, (width, height) => {
      const resize = calculateResize(width, height) ?? { width };
      const scale = 'width' in resize ? resize.width / width : resize.height / height;
      const longEdge = Math.max(width, height);
      expect(longEdge * scale).toBeCloseTo(Math.min(longEdge, 2048));
    }),
    { seed: 1, numRuns: 500 },
  );
});
