import type { TFunction } from 'i18next';
import { getOctave, getPitchClassName, isSharp } from '../music/noteNames';

/** Spells a note for a screen reader: 61 is "C sharp 4". */
export function formatSpokenNote(t: TFunction, midi: number): string {
  return t(isSharp(midi) ? 'spokenSharpNote' : 'spokenNaturalNote', {
    letter: getPitchClassName(midi)[0],
    octave: getOctave(midi),
  });
}
