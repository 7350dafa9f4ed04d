import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DEFAULT_SETTINGS } from '../constants/settings';
import {
  moveFingers,
  pressFingers,
  releaseFingers,
  type Pointer,
} from '../music/fingerTracking';
import type { AudioEngine } from '../services/AudioEngine';
import type { Tuning } from '../types/settings.type';
import type { Finger, FingerUpdate } from '../types/string.type';

/** Every function is a worklet and must run on the UI thread. */
export interface FingerController {
  fingers: SharedValue<Finger[]>;
  press: (pointers: Pointer[]) => void;
  move: (pointers: Pointer[]) => void;
  releaseAllExcept: (pointerIds: number[]) => void;
  setTuning: (tuning: Tuning) => void;
}

/** `onUpdate` runs later on the JS thread, with the time of the touch. */
export function createFingerController(
  { send, getMonotonicTimeMs }: AudioEngine,
  onUpdate: (update: FingerUpdate, timeMs: number) => void,
): FingerController {
  const fingers = makeMutable<Finger[]>([]);
  const tuning = makeMutable<Tuning>(DEFAULT_SETTINGS);

  function applyUpdate(update: FingerUpdate): void {
    'worklet';
    for (const message of update.messages) {
      send(message);
    }
    fingers.set(update.fingers);
    if (update.messages.length > 0) {
      scheduleOnRN(onUpdate, update, getMonotonicTimeMs());
    }
  }

  return {
    fingers,
    press: pointers => {
      'worklet';
      applyUpdate(
        pressFingers(
          fingers.get(),
          pointers,
          tuning.get(),
          getMonotonicTimeMs(),
        ),
      );
    },
    move: pointers => {
      'worklet';
      applyUpdate(moveFingers(fingers.get(), pointers, tuning.get()));
    },
    releaseAllExcept: pointerIds => {
      'worklet';
      const update = releaseFingers(fingers.get(), pointerIds);
      if (update.messages.length > 0) {
        applyUpdate(update);
      }
    },
    setTuning: nextTuning => {
      'worklet';
      tuning.set(nextTuning);
      applyUpdate(moveFingers(fingers.get(), [], nextTuning));
    },
  };
}
