/** The order matches `VoiceId` in the C++ engine, which receives the index. */
export const VOICE_IDS = [
  'buzzy',
  'theremin',
  'hollow',
  'bass',
  'lead',
  'glass',
] as const;

export type VoiceId = (typeof VOICE_IDS)[number];

/** The order matches `MessageType` in the C++ engine and the stored format. */
export const MESSAGE_TYPES = ['on', 'move', 'off'] as const;

export type MessageType = (typeof MESSAGE_TYPES)[number];

export interface VoiceMessage {
  /** Integer from 0 to 3. */
  slot: number;
  type: MessageType;
  /** Fractional MIDI note number, after snap. */
  midi: number;
  /** From 0 to 1. */
  gain: number;
}

/** A finger that is sounding. */
export interface ActiveVoice {
  pointerId: number;
  slot: number;
  rawMidi: number;
  outputMidi: number;
  gain: number;
  /** Monotonic time of the touch down, in milliseconds. */
  startedAt: number;
}
