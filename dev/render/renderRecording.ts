import { SLOTS } from '../../src/constants/limits';
import { SEMITONES_PER_OCTAVE } from '../../src/music/scales';
import type { LoopEvent, Recording } from '../../src/types/loop.type';
import OfflineAudioEngine from '../wasm/OfflineAudioEngine';
import type { RenderOptions } from './parseRenderArguments';

const TAIL_MS = 1000;
/** 1 GB of samples, which keeps a WAV file and its copies inside Node's limits. */
const MAX_FRAME_COUNT = 250_000_000;
const BUFFER_FRAME_COUNT = 4096;

/** Yields the messages of every cycle, timed from the start of the output. */
function* generateLiveMessages(
  { events, lengthMs }: Recording,
  { cycleCount, loopSpeed }: RenderOptions,
): Iterable<LoopEvent> {
  const releases = SLOTS.map((slot): LoopEvent => ({
    tMs: lengthMs,
    slot,
    type: 'off',
    midi: 0,
    gain: 0,
  }));
  const cycleEvents = [
    ...events.filter(({ tMs }) => tMs < lengthMs),
    ...releases,
  ];
  const transposition = SEMITONES_PER_OCTAVE * Math.log2(loopSpeed);
  for (let cycle = 0; cycle < cycleCount; cycle++) {
    for (const event of cycleEvents) {
      yield {
        ...event,
        tMs: (cycle * lengthMs + event.tMs) / loopSpeed,
        midi: event.midi + transposition,
      };
    }
  }
}

/** Sample 0 is loop time 0, and the output ends one second after the last cycle. */
export function renderRecording(
  recording: Recording,
  options: RenderOptions,
): Float32Array {
  const engine = new OfflineAudioEngine();
  engine.openStream(options.sampleRateHz);
  engine.setVoice(recording.voiceId);
  engine.setVibrato(options.vibratoDepthCents, options.vibratoRateHz);
  engine.setLoopVolume(options.loopVolume);
  engine.setLoopSpeed(options.loopSpeed);
  engine.loadLoop(recording);

  const countFrames = (timeMs: number) =>
    Math.round((timeMs * options.sampleRateHz) / 1000);
  const durationMs =
    (options.cycleCount * recording.lengthMs) / options.loopSpeed;
  const frameCount = countFrames(durationMs + TAIL_MS);
  if (frameCount > MAX_FRAME_COUNT) {
    throw new Error(
      `the output would have ${frameCount} frames, and the limit is ${MAX_FRAME_COUNT}; lower --cycle-count`,
    );
  }

  const output = new Float32Array(engine.blockFrameCount + frameCount);
  let renderedCount = 0;
  const renderUntil = (endFrame: number) => {
    while (renderedCount < endFrame) {
      const bufferEnd = Math.min(renderedCount + BUFFER_FRAME_COUNT, endFrame);
      engine.render(output.subarray(renderedCount, bufferEnd));
      renderedCount = bufferEnd;
    }
  };

  if (options.isLive) {
    for (const message of generateLiveMessages(recording, options)) {
      // The engine reads messages between blocks, so send at the nearest boundary.
      const blockIndex = Math.round(
        countFrames(message.tMs) / engine.blockFrameCount,
      );
      renderUntil(blockIndex * engine.blockFrameCount);
      engine.send(message);
    }
  } else {
    engine.playLoopCycles(options.cycleCount);
  }
  renderUntil(output.length);
  return output.subarray(engine.blockFrameCount);
}
