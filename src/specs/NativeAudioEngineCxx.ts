import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/**
 * The engine and its output stream, implemented in `native/module/`. The `Cxx`
 * suffix tells codegen to generate no Java or Objective-C interface.
 */
export interface Spec extends TurboModule {
  /** Opens the stream if it is closed. */
  startStream(): Promise<void>;
  /** Resolves once the stream is closed. */
  stopStream(): Promise<void>;
  /** Reopens the stream on the current output device, if it is open. */
  restartStream(): void;

  readonly onStreamOpen: CodegenTypes.EventEmitter<void>;
  /** Carries the error message. The stream stays closed until `startStream`. */
  readonly onRestartFailure: CodegenTypes.EventEmitter<string>;

  // A worklet must not capture this module or its methods, which are bound to
  // the JS runtime and dangle after a reload. These three methods return host
  // functions that share ownership of the engine and run on any runtime.
  createMessageSender(): (
    slot: number,
    type: number,
    midi: number,
    gain: number,
  ) => void;
  createMonotonicClock(): () => number;
  createLoopPlaybackStateReader(): () => number[];

  setVoice(voiceIndex: CodegenTypes.Int32): void;
  auditionVoice(voiceIndex: CodegenTypes.Int32): void;
  setVibrato(depthCents: number, rateHz: number): void;
  setLoopVolume(volume: number): void;

  /** Throws if an event is malformed. */
  loadLoop(
    encodedEvents: number[],
    lengthMs: number,
    voiceIndex: CodegenTypes.Int32,
  ): void;
  playLoop(positionMs: number): void;
  pauseLoop(): void;
  clearLoop(): void;
  setLoopSpeed(speed: CodegenTypes.Int32): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioEngineCxx');
