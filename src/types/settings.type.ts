import type { LoopSpeed } from './loop.type';
import type { VoiceId } from './voice.type';

export const SCALE_IDS = ['chromatic', 'majorPent', 'minorPent'] as const;

export type ScaleId = (typeof SCALE_IDS)[number];

/** The settings that map a position on the string to a pitch. */
export interface Tuning {
  rangeOctaves: number;
  lowestMidi: number;
  snapEnabled: boolean;
  snapScale: ScaleId;
  /** Pitch class from 0 (C) to 11 (B). */
  snapRoot: number;
}

export interface Settings extends Tuning {
  voiceId: VoiceId;
  vibratoDepthCents: number;
  vibratoRateHz: number;
  loopVolume: number;
  hapticsEnabled: boolean;
  loopSpeed: LoopSpeed;
}
