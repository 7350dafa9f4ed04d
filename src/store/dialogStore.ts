import { createStore, type StoreApi } from 'zustand';
import type { LoopSummary } from '../types/loopSummary.type';

export interface DiscardLoopRequest {
  kind: 'discardLoop';
  messageKey: 'discardToClear' | 'discardToRecord' | 'discardToLoad';
  onConfirm: () => void;
}

export interface SavedLoopRequest {
  kind: 'loopMenu' | 'renameLoop' | 'deleteLoop';
  loop: LoopSummary;
}

export type DialogRequest =
  DiscardLoopRequest | SavedLoopRequest | { kind: 'saveLoop' };

export interface DialogState {
  request: DialogRequest | null;
  /** Replaces the current dialog. */
  openDialog: (request: DialogRequest) => void;
  closeDialog: () => void;
}

export function createDialogStore(): StoreApi<DialogState> {
  return createStore<DialogState>(set => ({
    request: null,
    openDialog: request => set({ request }),
    closeDialog: () => set({ request: null }),
  }));
}
