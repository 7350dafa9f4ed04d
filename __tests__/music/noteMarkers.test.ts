import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import {
  getNoteMarkers,
  hasReachedMarker,
  selectLabeledMarkers,
} from '../../src/music/noteMarkers';

const ONE_OCTAVE = { ...DEFAULT_SETTINGS, rangeOctaves: 1 };
const A_MINOR_PENTATONIC = {
  ...ONE_OCTAVE,
  snapEnabled: true,
  snapScale: 'minorPent',
  snapRoot: 9,
};

test('without Snap, naturals are lines, sharps are ticks and C is the root', () => {
  const kinds = getNoteMarkers({
    ...A_MINOR_PENTATONIC,
    snapEnabled: false,
  }).map(({ kind }) => kind);
  expect(kinds.join(' ')).toBe(
    'root tick line tick line line tick line tick line tick line root',
  );
});

test('with a pentatonic Snap, the markers are the notes of the scale', () => {
  expect(
    getNoteMarkers(A_MINOR_PENTATONIC).map(
      ({ midi, kind }) => `${midi} ${kind}`,
    ),
  ).toEqual(['48 line', '50 line', '52 line', '55 line', '57 root', '60 line']);
});

test('a label that would overlap a root or a lower label is dropped', () => {
  const labeledNotes = selectLabeledMarkers(ONE_OCTAVE, 1.5 / 12).map(
    ({ midi }) => midi,
  );
  expect(labeledNotes.sort()).toEqual([48, 50, 52, 55, 57, 60]);
});

test.each([
  ['crossing upward', 59.9, 60.1, true],
  ['crossing downward', 60.1, 59.9, true],
  ['arriving on it', 59.9, 60, true],
  ['landing on it', undefined, 60, true],
  ['landing beside it', undefined, 60.1, false],
  ['staying on it', 60, 60, false],
  ['leaving it', 60, 60.1, false],
  ['moving between two', 60.1, 60.9, false],
])(
  'hasReachedMarker for %s (%s to %d) is %s',
  (_, previousMidi, midi, isExpected) => {
    expect(hasReachedMarker(previousMidi, midi, DEFAULT_SETTINGS)).toBe(
      isExpected,
    );
  },
);
