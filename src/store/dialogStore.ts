import { createStore, type StoreApi } from 'zustand';

export interface DiscardLoopRequest {
  kind: 'discardLoop';
  messageKey: 'discardToClear' | 'discardToRecord' | 'discardToLoad';
  onConfirm: () => void;
}

export type DialogRequest = DiscardLoopRequest | { kind: 'saveLoop' };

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
