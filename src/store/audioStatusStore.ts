import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../services/AppServices';

export interface AudioStatusState {
  /** `started` includes the time during which the stream is opening. */
  status: 'stopped' | 'started' | 'unavailable';
  /** Also the retry: the status stays `unavailable` until it succeeds. */
  startAudio: () => Promise<void>;
  /** Reopens the stream after an interruption. */
  resumeAudio: () => void;
  stopAudio: () => void;
  reportOutputFailure: () => void;
}

export function createAudioStatusStore({
  audioEngine,
}: AppServices): StoreApi<AudioStatusState> {
  // Identifies the newest command, so that an older `start` cannot set the status.
  let commandCount = 0;

  return createStore<AudioStatusState>((set, get) => ({
    status: 'stopped',
    startAudio: async () => {
      const commandId = ++commandCount;
      if (get().status === 'stopped') {
        set({ status: 'started' });
      }
      const status = await audioEngine.start().then(
        () => 'started' as const,
        () => 'unavailable' as const,
      );
      if (commandId === commandCount) {
        set({ status });
      }
    },
    resumeAudio: () => {
      if (get().status === 'stopped') {
        get().startAudio();
      }
    },
    stopAudio: () => {
      commandCount += 1;
      audioEngine.stop();
      set({ status: 'stopped' });
    },
    reportOutputFailure: () => {
      commandCount += 1;
      set({ status: 'unavailable' });
    },
  }));
}
