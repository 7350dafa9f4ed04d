// Worklets must be declared before the worklets that call them.

import { SLOTS } from '../constants/limits';
import type { Tuning } from '../types/settings.type';
import type {
  Finger,
  FingerUpdate,
  StringPosition,
} from '../types/string.type';
import type { MessageType, VoiceMessage } from '../types/voice.type';
import { getGain, getOutputMidi, getRawMidi } from './pitchMapping';

export interface Pointer {
  id: number;
  /** Null if the pointer is outside the panel. */
  position: StringPosition | null;
}

export function createMessage(type: MessageType, finger: Finger): VoiceMessage {
  'worklet';
  return {
    slot: finger.slot,
    type,
    midi: finger.outputMidi,
    gain: finger.gain,
  };
}

function positionFinger(
  {
    pointerId,
    slot,
    startedAt,
  }: Pick<Finger, 'pointerId' | 'slot' | 'startedAt'>,
  { along, across }: StringPosition,
  tuning: Tuning,
): Finger {
  'worklet';
  const rawMidi = getRawMidi(along, tuning);
  const outputMidi = getOutputMidi(rawMidi, tuning);
  const gain = getGain(across);
  return {
    pointerId,
    slot,
    startedAt,
    along,
    across,
    rawMidi,
    outputMidi,
    gain,
  };
}

/** Releases each finger whose pointer is not in `remainingPointerIds`. */
export function releaseFingers(
  fingers: Finger[],
  remainingPointerIds: number[],
): FingerUpdate {
  'worklet';
  const update: FingerUpdate = { fingers: [], messages: [] };
  for (const finger of fingers) {
    if (remainingPointerIds.includes(finger.pointerId)) {
      update.fingers.push(finger);
    } else {
      update.messages.push(createMessage('off', finger));
    }
  }
  return update;
}

/** Gives each new pointer the first free slot, and ignores it if there is none. */
export function pressFingers(
  fingers: Finger[],
  pointers: Pointer[],
  tuning: Tuning,
  timeMs: number,
): FingerUpdate {
  'worklet';
  const update: FingerUpdate = { fingers: [...fingers], messages: [] };
  for (const { id, position } of pointers) {
    const slot = SLOTS.find(candidate =>
      update.fingers.every(finger => finger.slot !== candidate),
    );
    if (slot !== undefined && position !== null) {
      const identity = { pointerId: id, slot, startedAt: timeMs };
      const finger = positionFinger(identity, position, tuning);
      update.fingers.push(finger);
      update.messages.push(createMessage('on', finger));
    }
  }
  return update;
}

/**
 * Moves fingers to their pointers, and releases those that left the panel.
 * A finger without an entry in `pointers` stays, and still follows `tuning`.
 */
export function moveFingers(
  fingers: Finger[],
  pointers: Pointer[],
  tuning: Tuning,
): FingerUpdate {
  'worklet';
  const update: FingerUpdate = { fingers: [], messages: [] };
  for (const finger of fingers) {
    const pointer = pointers.find(({ id }) => id === finger.pointerId);
    const position = pointer === undefined ? finger : pointer.position;
    if (position === null) {
      update.messages.push(createMessage('off', finger));
      continue;
    }
    const moved = positionFinger(finger, position, tuning);
    update.fingers.push(moved);
    if (moved.outputMidi !== finger.outputMidi || moved.gain !== finger.gain) {
      update.messages.push(createMessage('move', moved));
    }
  }
  return update;
}
