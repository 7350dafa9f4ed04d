import type { ActiveVoice, VoiceMessage } from './voice.type';

/** Coordinates in dp from the top left corner of the string panel. */
export interface Point {
  x: number;
  y: number;
}

/** A position that does not depend on the orientation. Both run from 0 to 1. */
export interface StringPosition {
  /** From the low end of the string to the high end. */
  along: number;
  /** From the soft edge of the panel to the loud edge. */
  across: number;
}

export interface PanelLayout {
  width: number;
  height: number;
  isVertical: boolean;
}

export interface Finger extends ActiveVoice, StringPosition {}

/** The fingers after one touch event, and the messages that the event caused. */
export interface FingerUpdate {
  fingers: Finger[];
  messages: VoiceMessage[];
}
