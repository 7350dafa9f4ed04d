import { createStore, type StoreApi } from 'zustand';
import { MAX_LOOP_LENGTH_MS } from '../constants/limits';
import { createMessage } from '../music/fingerTracking';
import LoopRecorder from '../music/LoopRecorder';
import {
  LOOPER_TRANSITIONS,
  type LooperAction,
} from '../music/looperTransitions';
import type { AppServices } from '../services/AppServices';
import type {
  Loop,
  LooperStatus,
  LoopSpeed,
  Recording,
} from '../types/loop.type';
import type { VoiceMessage } from '../types/voice.type';
import { clamp } from '../utils/numbers';
import type { ActiveVoicesState } from './activeVoicesStore';
import type { SettingsState } from './settingsStore';
import type { ToastState } from './toastStore';

interface LoopContent {
  recording: Recording | null;
  currentLoopId: string | null;
  dirty: boolean;
  /** In recorded time. While recording, the time since the first note. */
  positionMs: number;
  /** The speed of the current cycle; the setting is the speed of the next. */
  activeSpeed: LoopSpeed;
  isWaitingForFirstNote: boolean;
}

/** Every `timeMs` is a value of `getMonotonicTimeMs`. */
export interface LooperState extends LoopContent {
  status: LooperStatus;
  startRecording: (timeMs: number) => void;
  recordMessages: (messages: VoiceMessage[], timeMs: number) => void;
  stopRecording: (timeMs: number) => void;
  playLoop: () => void;
  pauseLoop: () => void;
  /** Pauses playback, or ends the recording and keeps it paused. */
  interruptLoop: () => void;
  clearLoop: () => void;
  /** Throws, and keeps the current loop, if the engine refuses `loop`. */
  loadLoop: (loop: Loop) => void;
  /** Has no effect if `recording` has been replaced during the write. */
  markSaved: (recording: Recording, loopId: string) => void;
  markDeleted: (loopId: string) => void;
  /** Copies the position and speed from the audio clock. */
  refreshPosition: () => void;
}

interface LooperDependencies {
  settings: StoreApi<SettingsState>;
  activeVoices: StoreApi<ActiveVoicesState>;
  toast: StoreApi<ToastState>;
}

const NO_CONTENT: LoopContent = {
  recording: null,
  currentLoopId: null,
  dirty: false,
  positionMs: 0,
  activeSpeed: 1,
  isWaitingForFirstNote: false,
};

export function createLooperStore(
  { audioEngine }: AppServices,
  stores: LooperDependencies,
): StoreApi<LooperState> {
  let recorder: LoopRecorder | null = null;
  let limitTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<LooperState>((set, get) => {
    const getSettings = () => stores.settings.getState().settings;

    /** Runs `effect` and enters the next status, if the status allows `action`. */
    function applyAction(
      action: LooperAction,
      effect: () => Partial<LoopContent>,
    ): void {
      const status = LOOPER_TRANSITIONS[get().status][action];
      if (status !== undefined) {
        set({ ...effect(), status });
      }
    }

    function createRecorder(startTimeMs: number): LoopRecorder {
      const limitTimeMs = startTimeMs + MAX_LOOP_LENGTH_MS;
      limitTimeout = setTimeout(
        () => get().stopRecording(limitTimeMs),
        limitTimeMs - audioEngine.getMonotonicTimeMs(),
      );
      set({ isWaitingForFirstNote: false });
      return new LoopRecorder(startTimeMs, getSettings().voiceId);
    }

    function loadRecording(recording: Recording): LoopContent {
      audioEngine.loadLoop(recording);
      return { ...NO_CONTENT, recording, activeSpeed: getSettings().loopSpeed };
    }

    function endRecording(action: 'stop' | 'interrupt', timeMs: number): void {
      const startTimeMs = recorder?.startTimeMs ?? timeMs;
      const recording = recorder?.createRecording(timeMs);
      recorder = null;
      clearTimeout(limitTimeout);
      if (!recording) {
        applyAction('discard', () => NO_CONTENT);
        stores.toast.getState().showToast('loopTooShort');
        return;
      }
      applyAction(action, () => {
        const content = loadRecording(recording);
        if (action === 'stop') {
          // The loop began at the stop time, which has already passed.
          const endTimeMs = startTimeMs + recording.lengthMs;
          const delayMs = audioEngine.getMonotonicTimeMs() - endTimeMs;
          audioEngine.playLoop(Math.max(delayMs, 0) * content.activeSpeed);
        }
        return { ...content, dirty: true };
      });
    }

    function readAudioClock(): Partial<LoopContent> {
      const { positionMs, speed } = audioEngine.getLoopPlaybackState();
      return { positionMs, activeSpeed: speed };
    }

    function pausePlayback(): Partial<LoopContent> {
      const content = readAudioClock();
      audioEngine.pauseLoop();
      return content;
    }

    return {
      ...NO_CONTENT,
      status: 'empty',

      startRecording: timeMs => {
        if (get().status === 'recording') {
          return;
        }
        applyAction('record', () => {
          audioEngine.clearLoop();
          if (getSettings().loopSpeed !== 1) {
            stores.settings.getState().updateSettings({ loopSpeed: 1 });
          }
          return { ...NO_CONTENT, isWaitingForFirstNote: true };
        });
        const { fingers } = stores.activeVoices.getState();
        const messages = fingers.map(finger => createMessage('on', finger));
        get().recordMessages(messages, timeMs);
      },

      recordMessages: (messages, timeMs) => {
        if (get().status !== 'recording') {
          return;
        }
        for (const message of messages) {
          recorder ??= createRecorder(timeMs);
          recorder.addMessage(message, timeMs);
        }
      },

      stopRecording: timeMs => {
        if (get().status === 'recording') {
          endRecording('stop', timeMs);
        }
      },

      playLoop: () =>
        applyAction('play', () => {
          audioEngine.playLoop(get().positionMs);
          return readAudioClock();
        }),

      pauseLoop: () => applyAction('pause', pausePlayback),

      interruptLoop: () => {
        if (get().status === 'recording') {
          endRecording('interrupt', audioEngine.getMonotonicTimeMs());
        } else {
          applyAction('interrupt', pausePlayback);
        }
      },

      clearLoop: () =>
        applyAction('clear', () => {
          audioEngine.clearLoop();
          return NO_CONTENT;
        }),

      loadLoop: loop =>
        applyAction('load', () => {
          const content = loadRecording(loop);
          audioEngine.playLoop(0);
          return { ...content, currentLoopId: loop.id };
        }),

      markSaved: (recording, loopId) => {
        if (get().recording === recording) {
          set({ currentLoopId: loopId, dirty: false });
        }
      },

      markDeleted: loopId => {
        if (get().currentLoopId === loopId) {
          set({ currentLoopId: null, dirty: true });
        }
      },

      refreshPosition: () => {
        if (get().status === 'playing') {
          set(readAudioClock());
        } else if (recorder !== null) {
          const elapsedMs =
            audioEngine.getMonotonicTimeMs() - recorder.startTimeMs;
          set({ positionMs: clamp(elapsedMs, 0, MAX_LOOP_LENGTH_MS) });
        }
      },
    };
  });
}
