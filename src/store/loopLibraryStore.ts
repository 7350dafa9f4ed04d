import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../services/AppServices';
import type { LooperState } from './looperStore';
import type { ToastState } from './toastStore';

export interface LoopLibraryState {
  loops: { id: string; name: string }[];
  loadLibrary: () => Promise<void>;
}

interface LoopLibraryDependencies {
  looper: StoreApi<LooperState>;
  toast: StoreApi<ToastState>;
}

export function createLoopLibraryStore(
  _services: AppServices,
  _stores: LoopLibraryDependencies,
): StoreApi<LoopLibraryState> {
  return createStore<LoopLibraryState>(set => ({
    loops: [],
    loadLibrary: async () => set({ loops: [] }),
  }));
}
