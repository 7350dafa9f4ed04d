import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type {
  AudioEngine,
  AudioRoute,
  InterruptionCause,
} from '../../src/services/AudioEngine';
import { createEmitter } from '../../src/utils/createEmitter';
import WasmEngine from './WasmEngine';

const engineModule = new WebAssembly.Module(
  readFileSync(join(__dirname, '../../build/wasm/engine.wasm')),
);

/** The real engine in Node. It renders only when `renderFrames` is called. */
export default class OfflineAudioEngine
  extends WasmEngine
  implements AudioEngine
{
  shouldFailOnStart = false;
  /** Takes effect when the stream next opens. */
  sampleRateHz: number;

  private readonly interruptions = createEmitter<InterruptionCause>();
  private readonly routeChanges = createEmitter<AudioRoute>();
  private readonly outputFailures = createEmitter();

  onInterruption = this.interruptions.subscribe;
  onRouteChange = this.routeChanges.subscribe;
  onOutputFailure = this.outputFailures.subscribe;
  emitInterruption = this.interruptions.emit;

  getMonotonicTimeMs = (): number => performance.now();

  constructor(sampleRateHz = 48_000) {
    super(engineModule);
    this.sampleRateHz = sampleRateHz;
  }

  async start(): Promise<void> {
    if (this.shouldFailOnStart) {
      throw new Error('start() failed because shouldFailOnStart is true');
    }
    if (!this.isStreamOpen) {
      this.openStream(this.sampleRateHz);
      this.routeChanges.emit({ isBluetooth: false });
    }
  }

  stop(): void {
    this.closeStream();
  }

  /** Returns the next `frameCount` frames, which are silent while stopped. */
  renderFrames(frameCount: number): Float32Array {
    const output = new Float32Array(frameCount);
    this.render(output);
    return output;
  }

  /** Reopens a running stream on `route`, as a phone does. */
  emitRouteChange(route: AudioRoute): void {
    if (this.isStreamOpen) {
      this.openStream(this.sampleRateHz);
      this.routeChanges.emit(route);
    }
  }

  /** Closes the stream, as a failed restart does. */
  emitOutputFailure(): void {
    this.closeStream();
    this.outputFailures.emit();
  }
}
