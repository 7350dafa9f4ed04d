import type { ScaleId, Tuning } from '../types/settings.type';

export const SEMITONES_PER_OCTAVE = 12;

/** Semitones above the root. */
const SCALE_INTERVALS: Record<ScaleId, number[]> = {
  chromatic: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
  majorPent: [0, 2, 4, 7, 9],
  minorPent: [0, 3, 5, 7, 10],
};

export function getPitchClass(midi: number): number {
  'worklet';
  return (
    ((midi % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) %
    SEMITONES_PER_OCTAVE
  );
}

export function isInScale(midi: number, scale: ScaleId, root: number): boolean {
  'worklet';
  return SCALE_INTERVALS[scale].includes(getPitchClass(midi - root));
}

/** Returns the nearest note of the scale. A tie goes to the lower note. */
export function snapToScale(
  midi: number,
  scale: ScaleId,
  root: number,
): number {
  'worklet';
  let lowerNote = Math.floor(midi);
  while (!isInScale(lowerNote, scale, root)) {
    lowerNote -= 1;
  }
  let upperNote = Math.ceil(midi);
  while (!isInScale(upperNote, scale, root)) {
    upperNote += 1;
  }
  return midi - lowerNote <= upperNote - midi ? lowerNote : upperNote;
}

/** The scale whose notes are marked on the string. */
export function getActiveScale(tuning: Tuning): ScaleId {
  return tuning.snapEnabled ? tuning.snapScale : 'chromatic';
}
