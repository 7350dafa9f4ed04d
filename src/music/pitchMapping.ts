import type { Tuning } from '../types/settings.type';
import { SEMITONES_PER_OCTAVE, snapToScale } from './scales';

const MIN_GAIN = 0.4;

export function getHighestMidi(tuning: Tuning): number {
  'worklet';
  return tuning.lowestMidi + SEMITONES_PER_OCTAVE * tuning.rangeOctaves;
}

/** `along` is the position on the string, from 0 (low end) to 1 (high end). */
export function getRawMidi(along: number, tuning: Tuning): number {
  'worklet';
  return tuning.lowestMidi + along * SEMITONES_PER_OCTAVE * tuning.rangeOctaves;
}

/** The inverse of `getRawMidi`. Outside the range, the result is outside 0 to 1. */
export function getPositionAlongString(midi: number, tuning: Tuning): number {
  'worklet';
  return (
    (midi - tuning.lowestMidi) / (SEMITONES_PER_OCTAVE * tuning.rangeOctaves)
  );
}

export function getOutputMidi(rawMidi: number, tuning: Tuning): number {
  'worklet';
  return tuning.snapEnabled
    ? snapToScale(rawMidi, tuning.snapScale, tuning.snapRoot)
    : rawMidi;
}

/** `across` is the position on the cross axis, from 0 (soft) to 1 (loud). */
export function getGain(across: number): number {
  'worklet';
  return MIN_GAIN + (1 - MIN_GAIN) * across;
}
