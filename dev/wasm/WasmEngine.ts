import { SLOT_COUNT } from '../../src/constants/limits';
import type { LoopPlaybackState } from '../../src/services/AudioEngine';
import {
  decodeLoopPlaybackState,
  encodeLoopEvents,
  encodeMessageType,
  encodeVoiceId,
} from '../../src/services/engineEncoding';
import type { LoopSpeed, Recording } from '../../src/types/loop.type';
import type { VoiceId, VoiceMessage } from '../../src/types/voice.type';

/** A byte offset into the module's memory. */
type Pointer = number;

/** The functions that engineExports.cpp defines. */
type EngineExports = {
  memory: WebAssembly.Memory;
  _initialize(): void;
  getBlockFrameCount(): number;
  prepare(sampleRateHz: number): void;
  render(frameCount: number): Pointer;
  send(slot: number, type: number, midi: number, gain: number): void;
  setVoice(voiceIndex: number): void;
  auditionVoice(voiceIndex: number): void;
  setVibrato(depthCents: number, rateHz: number): void;
  setLoopVolume(volume: number): void;
  allocateLoopEvents(valueCount: number): Pointer;
  loadLoop(lengthMs: number, voiceIndex: number): Pointer;
  playLoop(positionMs: number): void;
  playLoopCycles(cycleCount: number): void;
  pauseLoop(): void;
  clearLoop(): void;
  setLoopSpeed(speed: number): void;
  getLoopPlaybackState(): Pointer;
};

const PLAYBACK_STATE_LENGTH = 2 + SLOT_COUNT;

/** The C++ runtime links these to report a fatal error. The engine does no I/O. */
function rejectFileAccess(): never {
  throw new Error('The WebAssembly engine aborted');
}

const IMPORTS: WebAssembly.Imports = {
  wasi_snapshot_preview1: {
    fd_close: rejectFileAccess,
    fd_seek: rejectFileAccess,
    fd_write: rejectFileAccess,
  },
};

/**
 * One instance of the C++ engine, in the app's types. It uses nothing but
 * WebAssembly, so it runs in Node, in a page and in an AudioWorklet.
 */
export default class WasmEngine {
  /** The engine applies messages between blocks and delays its output by one. */
  readonly blockFrameCount: number;
  private readonly exports: EngineExports;
  private isOpen = false;

  constructor(module: WebAssembly.Module) {
    this.exports = new WebAssembly.Instance(module, IMPORTS)
      .exports as EngineExports;
    this.exports._initialize();
    this.blockFrameCount = this.exports.getBlockFrameCount();
  }

  get isStreamOpen(): boolean {
    return this.isOpen;
  }

  openStream(sampleRateHz: number): void {
    this.exports.prepare(sampleRateHz);
    this.isOpen = true;
  }

  closeStream(): void {
    this.isOpen = false;
  }

  /** Fills `output`. A closed stream gives silence and does not advance. */
  render(output: Float32Array): void {
    if (!this.isOpen) {
      output.fill(0);
      return;
    }
    const pointer = this.exports.render(output.length);
    output.set(new Float32Array(this.getMemory(), pointer, output.length));
  }

  send = ({ slot, type, midi, gain }: VoiceMessage): void => {
    this.exports.send(slot, encodeMessageType(type), midi, gain);
  };

  getLoopPlaybackState = (): LoopPlaybackState => {
    const pointer = this.exports.getLoopPlaybackState();
    return decodeLoopPlaybackState([
      ...new Float64Array(this.getMemory(), pointer, PLAYBACK_STATE_LENGTH),
    ]);
  };

  setVoice(voiceId: VoiceId): void {
    this.exports.setVoice(encodeVoiceId(voiceId));
  }

  auditionVoice(voiceId: VoiceId): void {
    this.exports.auditionVoice(encodeVoiceId(voiceId));
  }

  setVibrato(depthCents: number, rateHz: number): void {
    this.exports.setVibrato(depthCents, rateHz);
  }

  setLoopVolume(volume: number): void {
    this.exports.setLoopVolume(volume);
  }

  loadLoop({ events, lengthMs, voiceId }: Recording): void {
    const values = encodeLoopEvents(events);
    const pointer = this.exports.allocateLoopEvents(values.length);
    new Float64Array(this.getMemory(), pointer, values.length).set(values);
    const error = this.readAsciiString(
      this.exports.loadLoop(lengthMs, encodeVoiceId(voiceId)),
    );
    if (error !== '') {
      throw new Error(error);
    }
  }

  playLoop(positionMs: number): void {
    this.exports.playLoop(positionMs);
  }

  /** Plays from position 0, then lets the notes ring out. */
  playLoopCycles(cycleCount: number): void {
    this.exports.playLoopCycles(cycleCount);
  }

  pauseLoop(): void {
    this.exports.pauseLoop();
  }

  clearLoop(): void {
    this.exports.clearLoop();
  }

  setLoopSpeed(speed: LoopSpeed): void {
    this.exports.setLoopSpeed(speed);
  }

  /** An allocation can replace the buffer, so no view of it is kept. */
  private getMemory(): ArrayBuffer {
    return this.exports.memory.buffer;
  }

  /** An AudioWorklet has no TextDecoder. */
  private readAsciiString(pointer: Pointer): string {
    const bytes = new Uint8Array(this.getMemory(), pointer);
    return String.fromCharCode(...bytes.subarray(0, bytes.indexOf(0)));
  }
}
