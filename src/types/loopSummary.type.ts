import type { Loop } from './loop.type';

/** One string per slot, in the encoding of `music/pitchContour`. */
export type PitchContour = string[];

/** What the list shows of a saved loop. Its events stay in storage. */
export interface LoopSummary extends Omit<Loop, 'events'> {
  contour: PitchContour;
}
