import type { VoiceId, VoiceMessage } from './voice.type';

export interface LoopEvent extends VoiceMessage {
  /** Integer milliseconds from the loop start, at most `lengthMs`. */
  tMs: number;
}

/** What the engine needs to play a loop. `events` is sorted by `tMs`. */
export interface Recording {
  lengthMs: number;
  voiceId: VoiceId;
  events: LoopEvent[];
}

/** A saved recording. The dates are ISO 8601 strings. */
export interface Loop extends Recording {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

export type LoopSpeed = 1 | 2;

export type LooperStatus = 'empty' | 'recording' | 'playing' | 'paused';
