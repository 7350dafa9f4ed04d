import { createStore, type StoreApi } from 'zustand';
import { hasReachedMarker } from '../music/noteMarkers';
import type { AppServices } from '../services/AppServices';
import type { Finger } from '../types/string.type';
import { createEmitter, type Emitter } from '../utils/createEmitter';
import type { SettingsState } from './settingsStore';

const MIN_HAPTIC_INTERVAL_MS = 40;

export interface ActiveVoicesState {
  /**
   * The JS thread's copy of the sounding fingers. It changes on every move, so
   * components must not select it.
   */
  fingers: Finger[];
  hasPlayed: boolean;
  /** A value of `getMonotonicTimeMs`. */
  lastChangeTimeMs: number;
  setFingers: (fingers: Finger[]) => void;
  /** Asks the UI thread, which owns the fingers, to release all of them. */
  requestRelease: () => void;
  onReleaseRequest: Emitter<void>['subscribe'];
}

export function createActiveVoicesStore(
  { audioEngine, playHapticTick }: AppServices,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<ActiveVoicesState> {
  const releaseRequests = createEmitter();
  let lastHapticTimeMs = -Infinity;

  function playTickAtMarker(
    previousFingers: Finger[],
    fingers: Finger[],
    timeMs: number,
  ): void {
    const { settings } = settingsStore.getState();
    if (
      !settings.hapticsEnabled ||
      timeMs - lastHapticTimeMs < MIN_HAPTIC_INTERVAL_MS
    ) {
      return;
    }
    const isTickDue = fingers.some(finger => {
      const previous = previousFingers.find(({ slot }) => slot === finger.slot);
      return hasReachedMarker(
        previous?.outputMidi,
        finger.outputMidi,
        settings,
      );
    });
    if (isTickDue) {
      lastHapticTimeMs = timeMs;
      playHapticTick();
    }
  }

  return createStore<ActiveVoicesState>((set, get) => ({
    fingers: [],
    hasPlayed: false,
    lastChangeTimeMs: -Infinity,
    setFingers: fingers => {
      const timeMs = audioEngine.getMonotonicTimeMs();
      playTickAtMarker(get().fingers, fingers, timeMs);
      set({ fingers, hasPlayed: true, lastChangeTimeMs: timeMs });
    },
    requestRelease: () => releaseRequests.emit(),
    onReleaseRequest: releaseRequests.subscribe,
  }));
}
