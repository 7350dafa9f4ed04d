import fc from 'fast-check';
import {
  layOutReadouts,
  READOUT_HEIGHT,
  READOUT_WIDTH,
} from '../../src/utils/readoutLayout';

const PORTRAIT = { width: 366, height: 570, isVertical: true };

test('a readout floats 68 dp above its finger', () => {
  expect(layOutReadouts([{ x: 180, y: 300 }], PORTRAIT)).toEqual([
    { x: 180, y: 232 },
  ]);
});

test('near the top edge, a readout moves beside its finger', () => {
  const [center] = layOutReadouts([{ x: 180, y: 24 }], PORTRAIT);
  expect(center).toEqual({ x: 259, y: 20 });
});

describe.each([
  { width: 296, height: 350, isVertical: true },
  { width: 544, height: 190, isVertical: false },
])('in the smallest panel, $width × $height', layout => {
  const fingersArbitrary = fc.array(
    fc.record({ x: fc.nat(layout.width), y: fc.nat(layout.height) }),
    { minLength: 4, maxLength: 4 },
  );

  function checkReadouts(isValid) {
    fc.assert(
      fc.property(fingersArbitrary, fingers =>
        layOutReadouts(fingers, layout).every(isValid),
      ),
      { seed: 1, numRuns: 3000 },
    );
  }

  test('readouts stay inside the panel', () => {
    checkReadouts(
      ({ x, y }) =>
        Math.min(x, layout.width - x) >= READOUT_WIDTH / 2 &&
        Math.min(y, layout.height - y) >= READOUT_HEIGHT / 2,
    );
  });

  test('no readout covers another', () => {
    checkReadouts(({ x, y }, index, readouts) =>
      readouts
        .slice(0, index)
        .every(
          other =>
            Math.abs(other.x - x) >= READOUT_WIDTH ||
            Math.abs(other.y - y) >= READOUT_HEIGHT,
        ),
    );
  });
});
