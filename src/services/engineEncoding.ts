// Conversions between the app's types and the numbers that the C++ engine uses.

import type { LoopEvent } from '../types/loop.type';
import {
  MESSAGE_TYPES,
  VOICE_IDS,
  type MessageType,
  type VoiceId,
} from '../types/voice.type';
import type { LoopPlaybackState } from './AudioEngine';

export function encodeVoiceId(voiceId: VoiceId): number {
  return VOICE_IDS.indexOf(voiceId);
}

export function encodeMessageType(type: MessageType): number {
  'worklet';
  return MESSAGE_TYPES.indexOf(type);
}

/** Returns five numbers per event: tMs, slot, type, midi, gain. */
export function encodeLoopEvents(events: LoopEvent[]): number[] {
  const values: number[] = [];
  for (const { tMs, slot, type, midi, gain } of events) {
    values.push(tMs, slot, encodeMessageType(type), midi, gain);
  }
  return values;
}

/** `values` is positionMs, speed, then one pitch per slot (negative: silent). */
export function decodeLoopPlaybackState(values: number[]): LoopPlaybackState {
  'worklet';
  return {
    positionMs: values[0],
    speed: values[1] === 2 ? 2 : 1,
    midiBySlot: values.slice(2).map(midi => (midi < 0 ? null : midi)),
  };
}
