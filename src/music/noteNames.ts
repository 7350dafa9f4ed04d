import { getPitchClass, SEMITONES_PER_OCTAVE, snapToScale } from './scales';

const PITCH_CLASS_NAMES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');

export function getPitchClassName(midi: number): string {
  'worklet';
  return PITCH_CLASS_NAMES[getPitchClass(midi)];
}

export function getOctave(midi: number): number {
  'worklet';
  return Math.floor(midi / SEMITONES_PER_OCTAVE) - 1;
}

export function isSharp(midi: number): boolean {
  return getPitchClassName(midi).endsWith('♯');
}

/** Formats an integer MIDI note: 60 is "C4". */
export function formatNoteName(midi: number): string {
  'worklet';
  return `${getPitchClassName(midi)}${getOctave(midi)}`;
}

export function findNearestNote(midi: number): { note: number; cents: number } {
  'worklet';
  const note = snapToScale(midi, 'chromatic', 0);
  return { note, cents: Math.round((midi - note) * 100) };
}

/** Formats a fractional MIDI note: 68.88 is "A4 −12¢". */
export function formatPitch(midi: number): string {
  'worklet';
  const { note, cents } = findNearestNote(midi);
  const sign = cents < 0 ? '−' : '+';
  return `${formatNoteName(note)} ${sign}${Math.abs(cents)}¢`;
}
