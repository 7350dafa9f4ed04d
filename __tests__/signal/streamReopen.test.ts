import type OfflineAudioEngine from '../../dev/wasm/OfflineAudioEngine';
import type { Recording } from '../../src/types/loop.type';
import EnginePlayer, { createNote } from '../support/EnginePlayer';
import {
  estimateMidi,
  findOnsetMs,
  measurePeak,
  sliceSignal,
  type Signal,
} from '../support/signalAnalysis';

const recording: Recording = {
  voiceId: 'buzzy',
  lengthMs: 1000,
  events: createNote(60, { endMs: 600 }),
};

function createStoppedEngine(): OfflineAudioEngine {
  const { engine } = new EnginePlayer();
  engine.stop();
  return engine;
}

async function reopenAndRender(
  engine: OfflineAudioEngine,
  sampleRateHz = 48_000,
): Promise<Signal> {
  engine.stop();
  engine.sampleRateHz = sampleRateHz;
  await engine.start();
  return { samples: engine.renderFrames(sampleRateHz), sampleRateHz };
}

describe.each([16_000, 44_100, 96_000])(
  'after reopening at %d Hz, 400 ms into a loop',
  sampleRateHz => {
    const createEngine = () =>
      new EnginePlayer().playLoop(recording).renderUntil(400).engine;

    test('the held note sounds at the same pitch', async () => {
      const signal = await reopenAndRender(createEngine(), sampleRateHz);

      expect(estimateMidi(sliceSignal(signal, 20, 200))).toBeCloseTo(60, 2);
    });

    test('the next cycle starts on time', async () => {
      const engine = createEngine();
      const signal = await reopenAndRender(engine, sampleRateHz);
      const lookaheadMs = (1000 * engine.blockFrameCount) / sampleRateHz;

      expect(
        500 + findOnsetMs(sliceSignal(signal, 500)) - lookaheadMs,
      ).toBeCloseTo(600, 1);
    });
  },
);

test('a finger that went down while the stream was closed sounds when it opens', async () => {
  const engine = createStoppedEngine();
  engine.send({ slot: 1, type: 'on', midi: 50, gain: 1 });
  engine.send({ slot: 1, type: 'move', midi: 64, gain: 1 });

  expect(estimateMidi(await reopenAndRender(engine))).toBeCloseTo(64, 2);
});

test('taps sent while the stream was closed are discarded', async () => {
  const engine = createStoppedEngine();
  for (let tapIndex = 0; tapIndex < 1000; tapIndex++) {
    createNote(60, { endMs: 0 }).forEach(engine.send);
  }

  expect(measurePeak(await reopenAndRender(engine))).toBe(0);
});

test('the last of many loop commands sent while the stream was closed applies', async () => {
  const engine = createStoppedEngine();
  for (let midi = 40; midi <= 70; midi++) {
    engine.loadLoop({ ...recording, events: createNote(midi) });
    engine.playLoop(0);
  }

  expect(estimateMidi(await reopenAndRender(engine))).toBeCloseTo(70, 2);
});

test('an interruption leaves no tail, loop note or audition for the next stream', async () => {
  const player = new EnginePlayer({ voiceId: 'glass' }).playLoop(recording);
  player.engine.auditionVoice('glass');
  const { engine } = player.sendEvents(createNote(67, { endMs: 100 }));
  engine.pauseLoop();

  expect(measurePeak(await reopenAndRender(engine))).toBe(0);
});
