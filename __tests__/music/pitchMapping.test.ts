import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import {
  getGain,
  getOutputMidi,
  getPositionAlongString,
  getRawMidi,
} from '../../src/music/pitchMapping';

test.each([
  [48, 2, 0, 48],
  [48, 2, 0.5, 60],
  [48, 2, 1, 72],
  [36, 1, 0.25, 39],
  [72, 3, 1, 108],
])(
  'from MIDI %d over %d octaves, position %d is MIDI %d',
  (lowestMidi, rangeOctaves, along, expectedMidi) => {
    expect(
      getRawMidi(along, { ...DEFAULT_SETTINGS, lowestMidi, rangeOctaves }),
    ).toBe(expectedMidi);
  },
);

test('getPositionAlongString inverts getRawMidi', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1, noNaN: true }), along => {
      const midi = getRawMidi(along, DEFAULT_SETTINGS);
      expect(getPositionAlongString(midi, DEFAULT_SETTINGS)).toBeCloseTo(
        along,
        9,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [false, 60.4],
  [true, 60],
])(
  'with snapEnabled %s, raw MIDI 60.4 sounds as %d',
  (snapEnabled, expectedMidi) => {
    expect(getOutputMidi(60.4, { ...DEFAULT_SETTINGS, snapEnabled })).toBe(
      expectedMidi,
    );
  },
);

test.each([
  [0, 0.4],
  [0.5, 0.7],
  [1, 1],
])('cross-axis position %d gives gain %d', (across, expectedGain) => {
  expect(getGain(across)).toBeCloseTo(expectedGain, 9);
});
