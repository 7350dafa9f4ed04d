// The messages between PreviewAudioEngine and its AudioWorklet processor.

import type { LoopPlaybackState } from '../../src/services/AudioEngine';
import type WasmEngine from '../wasm/WasmEngine';

export const ENGINE_PROCESSOR_NAME = 'glowstring-engine';

export type EngineMethodName = Exclude<
  keyof WasmEngine,
  'blockFrameCount' | 'isStreamOpen'
>;

export interface EngineCall<Name extends EngineMethodName = EngineMethodName> {
  methodName: Name;
  methodArguments: Parameters<WasmEngine[Name]>;
  /** Increases with each loop command. */
  loopRevision: number;
}

export interface PlaybackReport {
  state: LoopPlaybackState;
  /** The `loopRevision` of the last call before this state was read. */
  loopRevision: number;
}
