import type { LoopEvent } from '../../src/types/loop.type';
import { VOICE_IDS, type VoiceId } from '../../src/types/voice.type';
import EnginePlayer, {
  createMove,
  createNote,
  createSlide,
} from '../support/EnginePlayer';
import {
  computeSpread,
  createRange,
  measureMidiAt,
  type Signal,
} from '../support/signalAnalysis';

const MIDI = 84;

interface VibratoOptions {
  depthCents?: number;
  rateHz?: number;
  voiceId?: VoiceId;
}

function renderWithVibrato(
  events: LoopEvent[],
  { depthCents = 50, rateHz = 8, voiceId }: VibratoOptions = {},
): Signal {
  const player = new EnginePlayer({ voiceId });
  player.engine.setVibrato(depthCents, rateHz);
  return player.sendEvents(events).getSignal(2100);
}

/** Returns the deviation from `midi` at each millisecond. */
function trackCents(
  signal: Signal,
  startMs: number,
  endMs: number,
  midi = MIDI,
): number[] {
  return createRange(startMs, endMs, 1).map(
    timeMs => 100 * (measureMidiAt(signal, timeMs, midi) - midi),
  );
}

function measureDepthCents(
  signal: Signal,
  startMs: number,
  endMs: number,
  midi = MIDI,
): number {
  return Math.max(...trackCents(signal, startMs, endMs, midi).map(Math.abs));
}

function measureRateHz(signal: Signal, midi = MIDI): number {
  const cents = trackCents(signal, 600, 2000, midi);
  const risingTimesMs = [...cents.keys()].filter(
    index => cents[index - 1] < 0 && cents[index] >= 0,
  );
  return (1000 * (risingTimesMs.length - 1)) / computeSpread(risingTimesMs);
}

test.each(VOICE_IDS)('depth 0 leaves %s exactly on pitch', voiceId => {
  const signal = renderWithVibrato(createNote(MIDI), {
    depthCents: 0,
    voiceId,
  });

  expect(measureDepthCents(signal, 500, 1000)).toBeLessThan(0.01);
});

test.each([1, 15, 50])(
  'depth %d is the peak deviation in cents',
  depthCents => {
    const signal = renderWithVibrato(createNote(MIDI), { depthCents });

    expect(measureDepthCents(signal, 500, 1000)).toBeCloseTo(depthCents, 0);
  },
);

test.each([3, 5.5, 8])('the rate follows a setting of %d Hz', rateHz => {
  expect(
    measureRateHz(renderWithVibrato(createNote(MIDI), { rateHz })),
  ).toBeCloseTo(rateHz, 1);
});

test('a held note has none for 150 ms, then a sine that fades in over 300 ms', () => {
  const computeExpectedCents = (timeMs: number) => {
    const elapsedMs = Math.max(timeMs - 150, 0);
    return (
      50 *
      Math.min(elapsedMs / 300, 1) *
      Math.sin((2 * Math.PI * 3 * elapsedMs) / 1000)
    );
  };

  const cents = trackCents(
    renderWithVibrato(createNote(MIDI), { rateHz: 3 }),
    20,
    800,
  );

  const errorsCents = cents.map((value, index) =>
    Math.abs(value - computeExpectedCents(20 + index)),
  );
  expect(Math.max(...errorsCents)).toBeLessThan(1.5);
});

test.each([1000, 1003, 1007])(
  'a move at %d ms removes it within 50 ms, for 150 ms',
  moveMs => {
    const signal = renderWithVibrato([
      ...createNote(MIDI),
      createMove(moveMs, MIDI + 0.5),
    ]);

    expect(
      measureDepthCents(signal, moveMs + 50, moveMs + 145, MIDI + 0.5),
    ).toBeLessThan(0.1);
  },
);

test('it returns after the finger stops again', () => {
  const signal = renderWithVibrato([
    ...createNote(MIDI),
    createMove(1000, MIDI + 0.5),
  ]);

  expect(measureDepthCents(signal, 1470, 1600, MIDI + 0.5)).toBeCloseTo(50, 0);
});

test('jitter within 0.1 semitone keeps it at full depth', () => {
  const jitter = createSlide(
    timeMs => MIDI + 0.04 * Math.sin(timeMs / 10),
    2000,
  );

  expect(
    measureDepthCents(renderWithVibrato(jitter), 1000, 1125),
  ).toBeGreaterThan(45);
});

test('a drift of less than 0.1 semitone in 150 ms counts as stationary', () => {
  const drift = createSlide(timeMs => MIDI + timeMs / 2000, 2000);

  expect(
    computeSpread(trackCents(renderWithVibrato(drift), 1000, 1125)),
  ).toBeGreaterThan(90);
});

test('a steady slide has none', () => {
  const slide = createSlide(timeMs => MIDI + timeMs / 1000, 2000);

  expect(
    computeSpread(trackCents(renderWithVibrato(slide), 1000, 1125)),
  ).toBeLessThan(14);
});

test.each([1, 2] as const)('a loop at %d× uses the current rate', speed => {
  const player = new EnginePlayer();
  player.engine.setLoopSpeed(speed);
  player.playLoop({
    voiceId: 'buzzy',
    lengthMs: 5000,
    events: createNote(MIDI),
  });
  player.engine.setVibrato(20, 4);

  expect(
    measureRateHz(player.getSignal(2100), MIDI + 12 * (speed - 1)),
  ).toBeCloseTo(4, 1);
});
