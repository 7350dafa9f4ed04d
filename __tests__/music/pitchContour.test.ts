import { recordPhrase } from '../../dev/samples/sampleRecordings';
import {
  createPitchContour,
  decodeContourNotes,
} from '../../src/music/pitchContour';

/** Returns the polylines of each slot, for lines in the notation of `Phrase`. */
function traceLines(lines: string[], stepMs = 500) {
  const recording = recordPhrase({ name: '', voiceId: 'buzzy', stepMs, lines });
  return createPitchContour(recording).map(decodeContourNotes);
}

test('a held note is a level line at half height', () => {
  const [[note]] = traceLines(['60 - .']);
  expect(new Set(note.map(({ y }) => y))).toEqual(new Set([0.5]));
});

test('a note spans its share of the loop', () => {
  const [[note]] = traceLines(['60 . . .']);
  expect(note[0].x).toBe(0);
  expect(note.at(-1)?.x).toBeCloseTo(0.25, 1);
});

test('a slide is one line that rises from the bottom to the top', () => {
  const [notes] = traceLines(['48 ~72 - .']);
  const heights = notes[0].map(({ y }) => y);
  expect(notes).toHaveLength(1);
  expect(heights).toEqual([...heights].sort());
  expect([heights[0], heights.at(-1)]).toEqual([0, 1]);
});

test('notes without a rest between them are separate lines', () => {
  const [notes] = traceLines(['60 64 67 .']);
  expect(notes).toHaveLength(3);
});

test('all slots share one pitch scale', () => {
  const notesBySlot = traceLines(['48 .', '60 .', '72 .']);
  expect(notesBySlot.map(notes => notes[0]?.[0].y)).toEqual([
    0,
    0.5,
    1,
    undefined,
  ]);
});

test('a tap shorter than a column is one point', () => {
  const [notes] = traceLines([`60${' .'.repeat(199)}`], 50);
  expect(notes).toEqual([[{ x: 0, y: 0.5 }]]);
});

test('a small pitch change does not fill the height', () => {
  const [[note]] = traceLines(['60 ~60.3 - .']);
  expect(note[note.length - 1].y - note[0].y).toBeLessThan(0.1);
});
