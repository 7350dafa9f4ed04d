import { createStore, type StoreApi } from 'zustand';
import LoopRepository, { LibraryFullError } from '../db/LoopRepository';
import type { AppServices } from '../services/AppServices';
import type { Recording } from '../types/loop.type';
import type { LoopSummary } from '../types/loopSummary.type';
import type { LooperState } from './looperStore';
import type { ToastState } from './toastStore';

/** No action rejects: each reports its failure in `status` or in a toast. */
export interface LoopLibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  loops: LoopSummary[];
  /** The name typed for a write that failed, which its dialog offers again. */
  failedSave: { recording: Recording; name: string } | null;
  failedRename: { loopId: string; name: string } | null;
  loadLibrary: () => Promise<void>;
  /** Saves the looper's recording, if it is dirty and not already being saved. */
  saveLoop: (name: string) => Promise<void>;
  /**
   * Replaces the looper's recording with a saved loop. If it is dirty, the caller
   * asks the player first. Resolves to whether the loop is now playing.
   */
  openLoop: (loop: LoopSummary) => Promise<boolean>;
  renameLoop: (loopId: string, name: string) => Promise<void>;
  deleteLoop: (loopId: string) => Promise<void>;
}

interface LoopLibraryDependencies {
  looper: StoreApi<LooperState>;
  toast: StoreApi<ToastState>;
}

export function createLoopLibraryStore(
  { storage }: AppServices,
  { looper, toast }: LoopLibraryDependencies,
): StoreApi<LoopLibraryState> {
  const repository = new LoopRepository(storage);
  const { showToast } = toast.getState();
  const recordingsBeingSaved = new Set<Recording>();
  let openRequestCount = 0;

  function getDirtyRecording(): Recording | null {
    const { dirty, recording } = looper.getState();
    return dirty ? recording : null;
  }

  /** Whether the looper holds unsaved work other than `discardedRecording`. */
  function hasNewUnsavedWork(discardedRecording: Recording | null): boolean {
    const { status, dirty, recording } = looper.getState();
    return (
      status === 'recording' || (dirty && recording !== discardedRecording)
    );
  }

  return createStore<LoopLibraryState>((set, get) => ({
    status: 'loading',
    loops: [],
    failedSave: null,
    failedRename: null,

    loadLibrary: async () => {
      set({ status: 'loading' });
      try {
        set({ loops: await repository.listLoops(), status: 'ready' });
      } catch {
        set({ status: 'failed' });
      }
    },

    saveLoop: async name => {
      const recording = getDirtyRecording();
      if (recording === null || recordingsBeingSaved.has(recording)) {
        return;
      }
      recordingsBeingSaved.add(recording);
      try {
        const loops = await repository.addLoop(recording, name);
        set({ loops, status: 'ready', failedSave: null });
        looper.getState().markSaved(recording, loops[0].id);
        showToast('loopSaved');
      } catch (error) {
        set({ failedSave: { recording, name } });
        showToast(
          error instanceof LibraryFullError ? 'libraryFull' : 'loopSaveFailed',
        );
      } finally {
        recordingsBeingSaved.delete(recording);
      }
    },

    openLoop: async summary => {
      openRequestCount += 1;
      const requestNumber = openRequestCount;
      const discardedRecording = getDirtyRecording();
      const isObsolete = (): boolean =>
        requestNumber !== openRequestCount ||
        !get().loops.some(({ id }) => id === summary.id) ||
        hasNewUnsavedWork(discardedRecording);

      try {
        const loop = await repository.readLoop(summary);
        if (isObsolete()) {
          return false;
        }
        looper.getState().loadLoop(loop);
        return true;
      } catch {
        if (!isObsolete()) {
          showToast('loopLoadFailed');
        }
        return false;
      }
    },

    renameLoop: async (loopId, name) => {
      try {
        const loops = await repository.renameLoop(loopId, name);
        set({ loops, failedRename: null });
      } catch {
        set({ failedRename: { loopId, name } });
        showToast('loopRenameFailed');
      }
    },

    deleteLoop: async loopId => {
      try {
        set({ loops: await repository.removeRecord(loopId) });
      } catch {
        showToast('loopDeleteFailed');
        return;
      }
      looper.getState().markDeleted(loopId);
      await repository
        .removeEvents(loopId)
        .catch(() => showToast('loopSpaceNotFreed'));
    },
  }));
}
