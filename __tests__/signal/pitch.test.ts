import { VOICE_IDS } from '../../src/types/voice.type';
import {
  createMove,
  createNote,
  createSlide,
  renderEvents,
} from '../support/EnginePlayer';
import {
  computeSpread,
  createRange,
  estimateMidi,
  measureMidiAt,
  sliceSignal,
  type Signal,
} from '../support/signalAnalysis';

const getOctavePerSecondMidi = (timeMs: number) => 90.1 + (12 * timeMs) / 1000;

/** Returns the peak-to-peak deviation from `getOctavePerSecondMidi`. */
function measureRippleCents(signal: Signal, startMs: number, endMs: number) {
  const errorsCents = createRange(startMs, endMs, 1).map(timeMs => {
    const midi = getOctavePerSecondMidi(timeMs);
    return 100 * (measureMidiAt(signal, timeMs, midi) - midi);
  });
  return computeSpread(errorsCents);
}

describe.each(VOICE_IDS)('%s', voiceId => {
  test.each([44_100, 48_000, 96_000])(
    'is within 0.1 cent from MIDI 36 to 120 at %d Hz',
    sampleRateHz => {
      const errorsCents = createRange(36, 120, 5.25).map(midi => {
        const signal = renderEvents(createNote(midi), 400, {
          voiceId,
          sampleRateHz,
        });
        return 100 * Math.abs(measureMidiAt(signal, 300, midi) - midi);
      });

      expect(Math.max(...errorsCents)).toBeLessThanOrEqual(0.1);
    },
  );

  test('has its lowest partial at the written pitch', () => {
    const signal = renderEvents(createNote(60), 400, { voiceId });

    expect(estimateMidi(sliceSignal(signal, 200))).toBeCloseTo(60, 2);
  });

  test('ripples by at most 3 cents in a slide of one octave per second', () => {
    const slide = createSlide(getOctavePerSecondMidi, 1000);
    const signal = renderEvents(slide, 1000, { voiceId });

    expect(measureRippleCents(signal, 300, 950)).toBeLessThanOrEqual(3);
  });
});

describe.each([44_100, 48_000])('at %d Hz', sampleRateHz => {
  describe.each([60, 90, 120])('a slide sent at %d Hz', rateHz => {
    test.each([96, 128, 192, 240, 256])(
      'ripples by at most 3 cents with %d-frame buffers',
      bufferFrameCount => {
        const slide = createSlide(getOctavePerSecondMidi, 1000, rateHz);
        const signal = renderEvents(slide, 1000, {
          sampleRateHz,
          bufferFrameCount,
        });

        expect(measureRippleCents(signal, 300, 950)).toBeLessThanOrEqual(3);
      },
    );
  });
});

test('ripple is at most 3 cents 300 ms after the move rate doubles', () => {
  const slide = createSlide(getOctavePerSecondMidi, 2000, 120).filter(
    ({ tMs }, index) => tMs >= 1000 || index % 2 === 0,
  );

  expect(
    measureRippleCents(renderEvents(slide, 2000), 1300, 1950),
  ).toBeLessThanOrEqual(3);
});

test('a note starts at its own pitch, without a glide from the previous note', () => {
  const events = [
    ...createNote(60, { endMs: 50 }),
    ...createNote(96, { startMs: 300 }),
  ];

  expect(measureMidiAt(renderEvents(events, 350), 310, 96)).toBeCloseTo(96, 1);
});

test('a move reaches its pitch within 25 ms', () => {
  const signal = renderEvents(
    [...createNote(100.3), createMove(100, 101.7)],
    150,
  );

  expect(measureMidiAt(signal, 125, 101.7)).toBeCloseTo(101.7, 2);
});

test('a snapped move reaches its note within 10 ms', () => {
  const signal = renderEvents([...createNote(100), createMove(100, 102)], 150);

  expect(measureMidiAt(signal, 110, 102)).toBeCloseTo(102, 2);
});

test('the newest of several moves within one buffer wins', () => {
  const events = [
    ...createNote(60),
    createMove(100, 80),
    createMove(100, 50),
    createMove(100, 64),
  ];

  expect(estimateMidi(sliceSignal(renderEvents(events, 400), 200))).toBeCloseTo(
    64,
    2,
  );
});
