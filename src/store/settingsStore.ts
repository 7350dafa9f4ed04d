import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_SETTINGS } from '../constants/settings';
import { readSettings, writeSettings } from '../db/settingsRepository';
import type { AppServices } from '../services/AppServices';
import type { Settings, Tuning } from '../types/settings.type';
import type { ToastState } from './toastStore';

/** A slider drag is written at most once in this interval. */
const WRITE_INTERVAL_MS = 300;

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => void;
  /** Writes a pending change now, for when the process may be killed. */
  flushSettings: () => void;
}

export function selectTuning({ settings }: SettingsState): Tuning {
  const { rangeOctaves, lowestMidi, snapEnabled, snapScale, snapRoot } =
    settings;
  return { rangeOctaves, lowestMidi, snapEnabled, snapScale, snapRoot };
}

export function createSettingsStore(
  { audioEngine, storage }: AppServices,
  toastStore: StoreApi<ToastState>,
): StoreApi<SettingsState> {
  const changesSinceLaunch: Partial<Settings> = {};
  let hasUnwrittenChanges = false;
  let writeTimeout: ReturnType<typeof setTimeout> | undefined;
  let writeQueue = Promise.resolve();

  return createStore<SettingsState>((set, get) => {
    function applySettings(settings: Settings): void {
      audioEngine.setVoice(settings.voiceId);
      audioEngine.setVibrato(
        settings.vibratoDepthCents,
        settings.vibratoRateHz,
      );
      audioEngine.setLoopVolume(settings.loopVolume);
      audioEngine.setLoopSpeed(settings.loopSpeed);
      set({ settings, isLoaded: true });
    }

    function flushSettings(): void {
      clearTimeout(writeTimeout);
      writeTimeout = undefined;
      if (!hasUnwrittenChanges) {
        return;
      }
      hasUnwrittenChanges = false;
      writeTimeout = setTimeout(flushSettings, WRITE_INTERVAL_MS);
      writeQueue = writeQueue
        .then(() => writeSettings(storage, changesSinceLaunch))
        .catch(() => {
          // The next change or flush retries; the interval must not.
          clearTimeout(writeTimeout);
          writeTimeout = undefined;
          hasUnwrittenChanges = true;
          toastStore.getState().showToast('settingsSaveFailed');
        });
    }

    return {
      settings: DEFAULT_SETTINGS,
      isLoaded: false,
      loadSettings: async () => {
        const settings = await readSettings(storage).catch(() => {
          toastStore.getState().showToast('settingsReadFailed');
          return DEFAULT_SETTINGS;
        });
        applySettings(settings);
      },
      updateSettings: changes => {
        applySettings({ ...get().settings, ...changes });
        Object.assign(changesSinceLaunch, changes);
        hasUnwrittenChanges = true;
        if (writeTimeout === undefined) {
          flushSettings();
        }
      },
      flushSettings,
    };
  });
}
