import OfflineAudioEngine from '../../dev/wasm/OfflineAudioEngine';
import type { LoopEvent, Recording } from '../../src/types/loop.type';
import type { VoiceId } from '../../src/types/voice.type';
import { createRange, type Signal } from './signalAnalysis';

interface EnginePlayerOptions {
  voiceId?: VoiceId;
  sampleRateHz?: number;
  bufferFrameCount?: number;
}

/** Drives the WebAssembly engine as a phone's stream would. Vibrato starts off. */
export default class EnginePlayer {
  readonly engine = new OfflineAudioEngine();
  private readonly sampleRateHz: number;
  private readonly bufferFrameCount: number;
  private readonly buffers: Float32Array[] = [];

  constructor({
    voiceId = 'buzzy',
    sampleRateHz = 48_000,
    bufferFrameCount = 96,
  }: EnginePlayerOptions = {}) {
    this.sampleRateHz = sampleRateHz;
    this.bufferFrameCount = bufferFrameCount;
    this.engine.openStream(sampleRateHz);
    this.engine.setVoice(voiceId);
    this.engine.setVibrato(0, 5.5);
  }

  /** Renders whole buffers until the output reaches `timeMs`. */
  renderUntil(timeMs: number): this {
    const bufferMs = (1000 * this.bufferFrameCount) / this.sampleRateHz;
    while (this.buffers.length * bufferMs < timeMs - 1e-6) {
      this.buffers.push(this.engine.renderFrames(this.bufferFrameCount));
    }
    return this;
  }

  /** Sends each event between two buffers, when its time has come. */
  sendEvents(events: LoopEvent[]): this {
    for (const event of events) {
      this.renderUntil(event.tMs);
      this.engine.send(event);
    }
    return this;
  }

  playLoop(recording: Recording, positionMs = 0): this {
    this.engine.loadLoop(recording);
    this.engine.playLoop(positionMs);
    return this;
  }

  /** Renders up to `endMs` and returns the whole output. */
  getSignal(endMs: number): Signal {
    this.renderUntil(endMs);
    const samples = new Float32Array(
      this.buffers.length * this.bufferFrameCount,
    );
    this.buffers.forEach((buffer, index) =>
      samples.set(buffer, index * this.bufferFrameCount),
    );
    return { samples, sampleRateHz: this.sampleRateHz };
  }
}

interface NoteOptions {
  slot?: number;
  gain?: number;
  startMs?: number;
  /** Without it the note is held. */
  endMs?: number;
}

export function createNote(
  midi: number,
  { slot = 0, gain = 1, startMs = 0, endMs }: NoteOptions = {},
): LoopEvent[] {
  const on: LoopEvent = { tMs: startMs, slot, type: 'on', midi, gain };
  return endMs === undefined ? [on] : [on, { ...on, tMs: endMs, type: 'off' }];
}

export function createMove(tMs: number, midi: number, gain = 1): LoopEvent {
  return { tMs, slot: 0, type: 'move', midi, gain };
}

/** Returns an `on` at time 0, then moves along `getMidi` at `rateHz`. */
export function createSlide(
  getMidi: (timeMs: number) => number,
  durationMs: number,
  rateHz = 60,
): LoopEvent[] {
  const intervalMs = 1000 / rateHz;
  const moves = createRange(intervalMs, durationMs, intervalMs).map(tMs =>
    createMove(tMs, getMidi(tMs)),
  );
  return [...createNote(getMidi(0)), ...moves];
}

export function renderEvents(
  events: LoopEvent[],
  durationMs: number,
  options?: EnginePlayerOptions,
): Signal {
  return new EnginePlayer(options).sendEvents(events).getSignal(durationMs);
}
