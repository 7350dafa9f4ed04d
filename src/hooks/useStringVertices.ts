import { useState } from 'react';
import {
  makeMutable,
  useAnimatedReaction,
  useDerivedValue,
  withSpring,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { SLOTS } from '../constants/limits';
import type { Tuning } from '../types/settings.type';
import type { Finger, StringPosition } from '../types/string.type';
import { getDotPosition, getStringVertices } from '../utils/stringShape';

/** Underdamped, so that the string vibrates briefly. */
const RELEASE_SPRING = { stiffness: 2200, damping: 20, mass: 1 };

/** The string's corners: one per finger, and one per release that is settling. */
export function useStringVertices(
  fingers: SharedValue<Finger[]>,
  tuning: Tuning,
): DerivedValue<StringPosition[]> {
  const [releaseBySlot] = useState(() =>
    SLOTS.map(() => ({
      position: makeMutable<StringPosition>({ along: 0, across: 0 }),
      displacement: makeMutable(0),
    })),
  );

  useAnimatedReaction(
    () => fingers.get(),
    (currentFingers, previousFingers) => {
      for (const finger of previousFingers ?? []) {
        if (currentFingers.every(({ slot }) => slot !== finger.slot)) {
          const { position, displacement } = releaseBySlot[finger.slot];
          position.set(getDotPosition(finger, tuning));
          displacement.set(1);
          displacement.set(withSpring(0, RELEASE_SPRING));
        }
      }
    },
  );

  return useDerivedValue(() => {
    const heldFingers = fingers.get();
    const releases = releaseBySlot
      .filter((_, slot) => heldFingers.every(finger => finger.slot !== slot))
      .map(({ position, displacement }) => ({
        ...position.get(),
        displacement: displacement.get(),
      }))
      .filter(({ displacement }) => displacement !== 0);
    const dots = heldFingers.map(finger => getDotPosition(finger, tuning));
    return getStringVertices(dots, releases);
  });
}
