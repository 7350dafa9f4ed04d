import type { LoopSpeed, Recording } from '../types/loop.type';
import type { VoiceId, VoiceMessage } from '../types/voice.type';

export interface LoopPlaybackState {
  /** Position in recorded time, from 0 to `lengthMs` at either speed. */
  positionMs: number;
  /** Speed of the current cycle. */
  speed: LoopSpeed;
  /** Sounding pitch per slot, including the 2× transposition; null if silent. */
  midiBySlot: (number | null)[];
}

/**
 * `audioFocusLoss`: a call or another app took the output.
 * `headphonesRemoved`: the stream restarts by itself on the speaker.
 */
export type InterruptionCause = 'audioFocusLoss' | 'headphonesRemoved';

export interface AudioRoute {
  isBluetooth: boolean;
}

export type Unsubscribe = () => void;

/**
 * Members marked "Worklet" do not use `this`. A worklet must capture the
 * member alone, never the engine object. The others run on the JS thread.
 */
export interface AudioEngine {
  /** Opens the output stream if it is closed. Rejects if it cannot. */
  start(): Promise<void>;
  /** Closes the output stream. Settings and the loaded loop are kept. */
  stop(): void;

  /** Worklet; call it only on the UI thread. */
  send: (message: VoiceMessage) => void;
  /** Worklet. One clock for both threads, unlike `performance.now()`. */
  getMonotonicTimeMs: () => number;
  /** Worklet. Follows the audio clock. */
  getLoopPlaybackState: () => LoopPlaybackState;

  setVoice(voiceId: VoiceId): void;
  setVibrato(depthCents: number, rateHz: number): void;
  /** `volume` is linear, from 0 to 1. */
  setLoopVolume(volume: number): void;
  /** Plays a 1-second phrase that takes no slot. */
  auditionVoice(voiceId: VoiceId): void;

  /**
   * Replaces the loop and leaves it paused at position 0. Throws an error that
   * names the first malformed event, and then keeps the current loop.
   */
  loadLoop(recording: Recording): void;
  /** `positionMs` is in recorded time and wraps at `lengthMs`. */
  playLoop(positionMs: number): void;
  pauseLoop(): void;
  clearLoop(): void;
  /**
   * Takes effect at the next loop start: a wrap, `playLoop(0)`, or the first
   * `playLoop` after `loadLoop`.
   */
  setLoopSpeed(speed: LoopSpeed): void;

  onInterruption(listener: (cause: InterruptionCause) => void): Unsubscribe;
  /** Fires each time the stream opens or reopens, with the route it uses. */
  onRouteChange(listener: (route: AudioRoute) => void): Unsubscribe;
  /** Fires when a running stream closed and could not be reopened. */
  onOutputFailure(listener: () => void): Unsubscribe;
}
