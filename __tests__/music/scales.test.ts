import fc from 'fast-check';
import { snapToScale } from '../../src/music/scales';

test.each([
  ['chromatic', 0, 60.5, 60],
  ['majorPent', 0, 61, 60],
  ['majorPent', 0, 65.5, 64],
  ['minorPent', 9, 58.5, 57],
])(
  'in %s on root %d, the tie at %d goes down to %d',
  (scale, root, midi, expectedNote) => {
    expect(snapToScale(midi, scale, root)).toBe(expectedNote);
  },
);

test('the nearest note can lie below the range', () => {
  expect(snapToScale(48, 'majorPent', 2)).toBe(47);
});

test.each([
  ['chromatic', [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]],
  ['majorPent', [0, 2, 4, 7, 9]],
  ['minorPent', [0, 3, 5, 7, 10]],
])('%s snaps to its nearest note on every root', (scale, intervals) => {
  fc.assert(
    fc.property(
      fc.integer({ min: 3600, max: 10_800 }),
      fc.integer({ min: 0, max: 11 }),
      (cents, root) => {
        const midi = cents / 100;
        const notes = Array.from({ length: 11 }, (_, octave) =>
          intervals.map(interval => 12 * octave + root + interval),
        ).flat();
        const [nearestNote] = notes.sort(
          (first, second) => Math.abs(first - midi) - Math.abs(second - midi),
        );
        expect(snapToScale(midi, scale, root)).toBe(nearestNote);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
