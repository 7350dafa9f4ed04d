import { useCallback } from 'react';
import type { DiscardLoopRequest } from '../store/dialogStore';
import { useStores } from './useAppContext';

type DiscardGuard = (
  messageKey: DiscardLoopRequest['messageKey'],
  action: () => void,
) => void;

/** The guard runs `action`, after a confirmation if the loop is dirty. */
export function useDiscardGuard(): DiscardGuard {
  const { dialog, looper } = useStores();
  return useCallback(
    (messageKey, action) => {
      if (looper.getState().dirty) {
        dialog
          .getState()
          .openDialog({ kind: 'discardLoop', messageKey, onConfirm: action });
      } else {
        action();
      }
    },
    [dialog, looper],
  );
}
