// Runs in the AudioWorklet's global scope.

import WasmEngine from '../wasm/WasmEngine';
import {
  ENGINE_PROCESSOR_NAME,
  type EngineCall,
  type PlaybackReport,
} from './engineProtocol';

class EngineProcessor extends AudioWorkletProcessor {
  private readonly engine: WasmEngine;
  private loopRevision = 0;

  constructor({ processorOptions }: AudioWorkletNodeOptions) {
    super();
    this.engine = new WasmEngine(processorOptions.engineModule);
    this.port.onmessage = ({ data }: MessageEvent<EngineCall>) => {
      const method = this.engine[data.methodName];
      Reflect.apply(method, this.engine, data.methodArguments);
      this.loopRevision = data.loopRevision;
    };
  }

  process(_inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    this.engine.render(outputs[0][0]);
    this.port.postMessage({
      state: this.engine.getLoopPlaybackState(),
      loopRevision: this.loopRevision,
    } satisfies PlaybackReport);
    return true;
  }
}

registerProcessor(ENGINE_PROCESSOR_NAME, EngineProcessor);
