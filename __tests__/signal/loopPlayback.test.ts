import type { Recording } from '../../src/types/loop.type';
import EnginePlayer, {
  createNote,
  createSlide,
  renderEvents,
} from '../support/EnginePlayer';
import {
  convertMidiToHz,
  createRange,
  estimateMidi,
  findOnsetMs,
  measureMidiAt,
  measurePeak,
  measureRmsDb,
  measureToneDb,
  sliceSignal,
  type Signal,
} from '../support/signalAnalysis';

const shortNoteLoop: Recording = {
  voiceId: 'bass',
  lengthMs: 1000,
  events: createNote(72, { startMs: 100, endMs: 300 }),
};
const heldNoteLoop: Recording = {
  voiceId: 'buzzy',
  lengthMs: 1000,
  events: createNote(60, { startMs: 200 }),
};

const findOnsetAfterMs = (signal: Signal, startMs: number) =>
  startMs + findOnsetMs(sliceSignal(signal, startMs));
const estimateMidiAt = (signal: Signal, startMs: number) =>
  estimateMidi(sliceSignal(signal, startMs, startMs + 90));

describe('timing', () => {
  test('each onset falls on its own frame, one block of lookahead later', () => {
    const frameErrors = createRange(100, 107, 1).map(startMs => {
      const player = new EnginePlayer().playLoop({
        ...shortNoteLoop,
        events: createNote(72, { startMs }),
      });
      return (
        Math.round(48 * (findOnsetMs(player.getSignal(120)) - startMs)) -
        player.engine.blockFrameCount
      );
    });

    expect(frameErrors).toEqual(Array(8).fill(0));
  });

  test.each([1, 2] as const)(
    'an onset is within 1 ms after 1,000 cycles at %d×',
    speed => {
      // 501 ms is 22,094.1 frames.
      const { engine } = new EnginePlayer({ sampleRateHz: 44_100 });
      engine.setLoopSpeed(speed);
      engine.loadLoop({
        voiceId: 'bass',
        lengthMs: 501,
        events: createNote(72, { startMs: 100, endMs: 110 }),
      });
      engine.playLoop(0);
      const twentyCycles = new Float32Array(441_882 / speed);
      for (let cycle = 0; cycle < 1000; cycle += 20) {
        engine.render(twentyCycles);
      }

      const onsetMs = findOnsetMs({
        samples: engine.renderFrames(8820),
        sampleRateHz: 44_100,
      });

      expect(Math.abs(onsetMs - 100 / speed)).toBeLessThanOrEqual(1);
    },
  );

  test('the reported position follows the audio clock for an hour', () => {
    const { engine } = new EnginePlayer({ sampleRateHz: 44_100 });
    engine.loadLoop({ voiceId: 'bass', lengthMs: 1237, events: [] });
    engine.playLoop(0);
    const oneSecond = new Float32Array(44_100);
    for (let second = 0; second < 3600; second++) {
      engine.render(oneSecond);
    }

    expect(
      Math.abs(engine.getLoopPlaybackState().positionMs - (3_600_000 % 1237)),
    ).toBeLessThan(1);
  });

  test.each([
    { rateHz: 60, sampleRateHz: 48_000, bufferFrameCount: 96 },
    { rateHz: 60, sampleRateHz: 44_100, bufferFrameCount: 240 },
    { rateHz: 60, sampleRateHz: 48_000, bufferFrameCount: 256 },
    { rateHz: 120, sampleRateHz: 48_000, bufferFrameCount: 96 },
    { rateHz: 120, sampleRateHz: 44_100, bufferFrameCount: 256 },
  ])(
    'a recorded slide follows the live pitch within 5 cents and 10 ms: %j',
    ({ rateHz, ...options }) => {
      const getMidi = (timeMs: number) => 78 + 6 * Math.sin(timeMs / 200);
      const slide = createSlide(getMidi, 1500, rateHz);
      const events = slide.map(event => ({
        ...event,
        tMs: Math.round(event.tMs),
        midi: Number(event.midi.toFixed(3)),
      }));
      const live = renderEvents(slide, 1500, options);
      const loop = new EnginePlayer(options)
        .playLoop({ voiceId: 'buzzy', lengthMs: 1500, events })
        .getSignal(1500);

      const errorsCents = createRange(30, 1450, 20).map(timeMs => {
        const liveMidi = measureMidiAt(live, timeMs, getMidi(timeMs));
        const loopErrors = createRange(-10, 10, 2).map(offsetMs =>
          Math.abs(measureMidiAt(loop, timeMs + offsetMs, liveMidi) - liveMidi),
        );
        return 100 * Math.min(...loopErrors);
      });

      expect(Math.max(...errorsCents)).toBeLessThanOrEqual(5);
    },
  );
});

describe('the wrap', () => {
  test('releases a note that is still held', () => {
    const signal = new EnginePlayer()
      .playLoop({ ...heldNoteLoop, events: createNote(60, { startMs: 400 }) })
      .getSignal(1400);

    expect(measurePeak(sliceSignal(signal, 1250, 1400))).toBe(0);
  });

  test('does not sound an on at exactly lengthMs', () => {
    const signal = new EnginePlayer()
      .playLoop({ ...heldNoteLoop, events: createNote(60, { startMs: 1000 }) })
      .getSignal(1200);

    expect(measurePeak(signal)).toBe(0);
  });

  test('leaves a live note on the same slot unchanged', () => {
    const liveNote = createNote(67, { gain: 0.5 });
    const loopAlone = new EnginePlayer().playLoop(heldNoteLoop).getSignal(1500);
    const liveAlone = renderEvents(liveNote, 1500);

    const both = new EnginePlayer()
      .playLoop(heldNoteLoop)
      .sendEvents(liveNote)
      .getSignal(1500);

    const samples = both.samples.map(
      (sample, index) =>
        sample - loopAlone.samples[index] - liveAlone.samples[index],
    );
    expect(measurePeak({ ...both, samples })).toBeLessThan(1e-6);
  });
});

describe('double speed', () => {
  function renderSpeedChangeInFirstCycle(): Signal {
    const player = new EnginePlayer().playLoop(shortNoteLoop).renderUntil(50);
    player.engine.setLoopSpeed(2);
    return player.getSignal(1700);
  }

  test('does not affect the current cycle', () => {
    expect(estimateMidiAt(renderSpeedChangeInFirstCycle(), 150)).toBeCloseTo(
      72,
      2,
    );
  });

  test('raises the next cycle by an octave', () => {
    expect(estimateMidiAt(renderSpeedChangeInFirstCycle(), 1060)).toBeCloseTo(
      84,
      2,
    );
  });

  test('halves the times and the length from the next cycle', () => {
    const signal = renderSpeedChangeInFirstCycle();

    expect(
      [1000, 1500].map(timeMs => Math.floor(findOnsetAfterMs(signal, timeMs))),
    ).toEqual([1050, 1550]);
  });
});

describe('transport', () => {
  test('a loaded loop is silent until it is played', () => {
    const player = new EnginePlayer();
    player.engine.loadLoop(heldNoteLoop);

    expect(measurePeak(player.getSignal(500))).toBe(0);
  });

  test.each(['pauseLoop', 'clearLoop'] as const)(
    '%s silences even Glass within 20 ms',
    command => {
      const player = new EnginePlayer()
        .playLoop({ ...heldNoteLoop, voiceId: 'glass' })
        .renderUntil(400);
      player.engine[command]();

      expect(measurePeak(sliceSignal(player.getSignal(1500), 420))).toBe(0);
    },
  );

  test("starting inside a slide sounds the slide's pitch at that position", () => {
    const events = createSlide(timeMs => 60 + timeMs / 100, 500);
    const player = new EnginePlayer().playLoop(
      { ...heldNoteLoop, events },
      600,
    );

    expect(estimateMidiAt(player.getSignal(120), 20)).toBeCloseTo(65, 2);
  });

  test('starting a loop leaves a held live note sounding', () => {
    const player = new EnginePlayer()
      .sendEvents(createNote(67))
      .renderUntil(500)
      .playLoop(heldNoteLoop);

    expect(
      measureToneDb(
        sliceSignal(player.getSignal(700), 500),
        convertMidiToHz(67),
      ),
    ).toBeGreaterThan(-25);
  });
});

describe('sound', () => {
  test('the loop keeps its recorded voice when another is selected', () => {
    const renderWithSelected = (voiceId: Recording['voiceId']) =>
      new EnginePlayer({ voiceId }).playLoop(shortNoteLoop).getSignal(150)
        .samples;

    expect(renderWithSelected('glass')).toEqual(renderWithSelected('bass'));
  });

  test('the loop volume scales the loop linearly', () => {
    const measureAtVolume = (volume: number) => {
      const player = new EnginePlayer().playLoop(heldNoteLoop);
      player.engine.setLoopVolume(volume);
      return measureRmsDb(player.getSignal(600));
    };

    expect(measureAtVolume(0.1) - measureAtVolume(1)).toBeCloseTo(-20, 2);
  });

  test('the loop volume does not affect live notes', () => {
    const player = new EnginePlayer();
    player.engine.setLoopVolume(0);

    expect(player.sendEvents(createNote(60)).getSignal(50)).toEqual(
      renderEvents(createNote(60), 50),
    );
  });
});
