import type { Tuning } from '../types/settings.type';
import { isSharp } from './noteNames';
import { getHighestMidi, getPositionAlongString } from './pitchMapping';
import { getActiveScale, getPitchClass, isInScale } from './scales';

export interface NoteMarker {
  midi: number;
  /** `root` is C, or the root of a pentatonic scale. A `tick` has no label. */
  kind: 'root' | 'line' | 'tick';
}

function getMarkerKind(midi: number, tuning: Tuning): NoteMarker['kind'] {
  const isChromatic = getActiveScale(tuning) === 'chromatic';
  if (getPitchClass(midi) === (isChromatic ? 0 : tuning.snapRoot)) {
    return 'root';
  }
  return isChromatic && isSharp(midi) ? 'tick' : 'line';
}

/** Returns the markers from low to high. */
export function getNoteMarkers(tuning: Tuning): NoteMarker[] {
  const markers: NoteMarker[] = [];
  for (let midi = tuning.lowestMidi; midi <= getHighestMidi(tuning); midi++) {
    if (isInScale(midi, getActiveScale(tuning), tuning.snapRoot)) {
      markers.push({ midi, kind: getMarkerKind(midi, tuning) });
    }
  }
  return markers;
}

/**
 * Returns the markers whose labels are at least `minSpacing` apart, as a
 * fraction of the string's length. Roots have priority.
 */
export function selectLabeledMarkers(
  tuning: Tuning,
  minSpacing: number,
): NoteMarker[] {
  const markers = getNoteMarkers(tuning);
  const labeledMarkers = markers.filter(({ kind }) => kind === 'root');
  for (const marker of markers.filter(({ kind }) => kind === 'line')) {
    const along = getPositionAlongString(marker.midi, tuning);
    const hasSpace = labeledMarkers.every(
      ({ midi }) =>
        Math.abs(getPositionAlongString(midi, tuning) - along) >= minSpacing,
    );
    if (hasSpace) {
      labeledMarkers.push(marker);
    }
  }
  return labeledMarkers;
}

/** `previousMidi` is undefined for a finger that has just landed. */
export function hasReachedMarker(
  previousMidi: number | undefined,
  midi: number,
  tuning: Tuning,
): boolean {
  const lowestNote = Math.ceil(Math.min(previousMidi ?? midi, midi));
  const highestNote = Math.floor(Math.max(previousMidi ?? midi, midi));
  for (let note = lowestNote; note <= highestNote; note++) {
    const isMarker = isInScale(note, getActiveScale(tuning), tuning.snapRoot);
    if (isMarker && note !== previousMidi) {
      return true;
    }
  }
  return false;
}
