import type { LooperStatus } from '../types/loop.type';

export type LooperAction =
  | 'record'
  | 'stop'
  | 'discard'
  | 'play'
  | 'pause'
  | 'interrupt'
  | 'clear'
  | 'load';

export function isLooperRunning(status: LooperStatus): boolean {
  return status === 'recording' || status === 'playing';
}

/** The looper's state machine. An action that a status does not list is ignored. */
export const LOOPER_TRANSITIONS: Record<
  LooperStatus,
  Partial<Record<LooperAction, LooperStatus>>
> = {
  empty: { record: 'recording', load: 'playing' },
  recording: { stop: 'playing', interrupt: 'paused', discard: 'empty' },
  playing: {
    pause: 'paused',
    interrupt: 'paused',
    record: 'recording',
    clear: 'empty',
    load: 'playing',
  },
  paused: {
    play: 'playing',
    record: 'recording',
    clear: 'empty',
    load: 'playing',
  },
};
