import type { StoreApi } from 'zustand';
import type { AppServices } from '../services/AppServices';
import {
  createActiveVoicesStore,
  type ActiveVoicesState,
} from './activeVoicesStore';
import {
  createAudioStatusStore,
  type AudioStatusState,
} from './audioStatusStore';
import { createDialogStore, type DialogState } from './dialogStore';
import { createLooperStore, type LooperState } from './looperStore';
import {
  createLoopLibraryStore,
  type LoopLibraryState,
} from './loopLibraryStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';

export interface AppStates {
  activeVoices: ActiveVoicesState;
  audioStatus: AudioStatusState;
  dialog: DialogState;
  looper: LooperState;
  loopLibrary: LoopLibraryState;
  settings: SettingsState;
  toast: ToastState;
}

export type AppStores = {
  [Name in keyof AppStates]: StoreApi<AppStates[Name]>;
};

export function createAppStores(services: AppServices): AppStores {
  const toast = createToastStore();
  const settings = createSettingsStore(services, toast);
  const activeVoices = createActiveVoicesStore(services, settings);
  const looper = createLooperStore(services, { settings, activeVoices, toast });
  return {
    activeVoices,
    audioStatus: createAudioStatusStore(services),
    dialog: createDialogStore(),
    looper,
    loopLibrary: createLoopLibraryStore(services, { looper, toast }),
    settings,
    toast,
  };
}
