// A contour divides a loop into equal columns of time. Each slot is a string
// with one character per column: a space for silence, or the pitch level from
// "(" (lowest) to "Z" (highest), preceded by "!" where a note starts. The size
// is bounded whatever the event count, and JSON escapes none of the characters.

import { SLOTS } from '../constants/limits';
import type { Recording } from '../types/loop.type';
import type { PitchContour } from '../types/loopSummary.type';

const COLUMN_COUNT = 40;
const SILENCE = ' ';
const NOTE_START = '!';
const LOWEST_LEVEL_CODE = '('.charCodeAt(0);
const LEVEL_RANGE = 'Z'.charCodeAt(0) - LOWEST_LEVEL_CODE;

/** Keeps the tremor of a held note from filling the height. */
const MIN_SPAN_SEMITONES = 7;

interface PitchSample {
  midi: number;
  isNoteStart: boolean;
}

/** `x` runs from the loop's start to its end, `y` from low to high; both 0 to 1. */
export interface ContourPoint {
  x: number;
  y: number;
}

/** Per slot and column: the last note that starts in it, or the held pitch. */
function samplePitches({
  events,
  lengthMs,
}: Recording): (PitchSample | null)[][] {
  const samplesBySlot = SLOTS.map((): (PitchSample | null)[] => []);
  const heldMidiBySlot = SLOTS.map((): number | null => null);
  for (const { tMs, slot, type, midi } of events) {
    const samples = samplesBySlot[slot];
    const heldMidi = heldMidiBySlot[slot];
    const column = Math.floor((tMs / lengthMs) * COLUMN_COUNT);
    while (samples.length <= column && samples.length < COLUMN_COUNT) {
      samples.push(
        heldMidi === null ? null : { midi: heldMidi, isNoteStart: false },
      );
    }
    if (type === 'on') {
      samples[samples.length - 1] = { midi, isNoteStart: true };
    }
    heldMidiBySlot[slot] = type === 'off' ? null : midi;
  }
  return samplesBySlot;
}

export function createPitchContour(recording: Recording): PitchContour {
  const samplesBySlot = samplePitches(recording);
  const pitches = samplesBySlot.flat().flatMap(sample => sample?.midi ?? []);
  const lowestMidi = Math.min(...pitches);
  const highestMidi = Math.max(...pitches);
  const span = Math.max(highestMidi - lowestMidi, MIN_SPAN_SEMITONES);
  const bottomMidi = (lowestMidi + highestMidi - span) / 2;

  function encodeSample(sample: PitchSample | null): string {
    if (sample === null) {
      return SILENCE;
    }
    const level = Math.round(((sample.midi - bottomMidi) / span) * LEVEL_RANGE);
    const character = String.fromCharCode(LOWEST_LEVEL_CODE + level);
    return sample.isNoteStart ? NOTE_START + character : character;
  }

  return samplesBySlot.map(samples => samples.map(encodeSample).join(''));
}

/** Decodes one slot of a contour into one polyline per note. */
export function decodeContourNotes(slotContour: string): ContourPoint[][] {
  const notes: ContourPoint[][] = [];
  let column = 0;
  for (const character of slotContour) {
    if (character === NOTE_START) {
      notes.push([]);
      continue;
    }
    if (character !== SILENCE) {
      notes.at(-1)?.push({
        x: column / (COLUMN_COUNT - 1),
        y: (character.charCodeAt(0) - LOWEST_LEVEL_CODE) / LEVEL_RANGE,
      });
    }
    column += 1;
  }
  return notes;
}
