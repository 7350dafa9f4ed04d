import { createStore, type StoreApi } from 'zustand';
import type { TranslationKey } from '../localization/i18n';

const DEFAULT_TOAST_DURATION_MS = 3000;

export interface ToastState {
  toast: { id: number; messageKey: TranslationKey } | null;
  /** Replaces the current toast. */
  showToast: (messageKey: TranslationKey, durationMs?: number) => void;
}

export function createToastStore(): StoreApi<ToastState> {
  let toastCount = 0;
  let hideTimeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<ToastState>(set => ({
    toast: null,
    showToast: (messageKey, durationMs = DEFAULT_TOAST_DURATION_MS) => {
      clearTimeout(hideTimeout);
      hideTimeout = setTimeout(() => set({ toast: null }), durationMs);
      toastCount += 1;
      set({ toast: { id: toastCount, messageKey } });
    },
  }));
}
