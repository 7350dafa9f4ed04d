import fc from 'fast-check';
import { SLOTS } from '../../src/constants/limits';
import { VOICE_IDS, type VoiceId } from '../../src/types/voice.type';
import EnginePlayer, {
  createNote,
  renderEvents,
} from '../support/EnginePlayer';
import {
  computeSpectrum,
  computeSpread,
  convertMidiToHz,
  createRange,
  findMaxLevelDb,
  measurePeak,
  measureRmsDb,
  measureShareAboveDb,
  measureToneDb,
  sliceSignal,
  type Signal,
} from '../support/signalAnalysis';

const LIMITER_CEILING = 0.89;

function measureSustainedC4Db(voiceId: VoiceId): number {
  const signal = renderEvents(createNote(60), 3000, { voiceId });
  return measureRmsDb(sliceSignal(signal, 2000));
}

/** Plays the first four pitches live and the last four in the loop. */
function renderEightNotes(voiceId: VoiceId, pitches: number[]): Signal {
  const createChord = (firstIndex: number) =>
    SLOTS.flatMap(slot => createNote(pitches[firstIndex + slot], { slot }));
  return new EnginePlayer({ voiceId })
    .playLoop({ voiceId, lengthMs: 5000, events: createChord(4) })
    .sendEvents(createChord(0))
    .getSignal(600);
}

test('the six voices are within 4 dB of each other at C4', () => {
  expect(
    computeSpread(VOICE_IDS.map(measureSustainedC4Db)),
  ).toBeLessThanOrEqual(4);
});

describe.each(VOICE_IDS)('%s', voiceId => {
  test('sustains at least -18 dBFS at C4', () => {
    expect(measureSustainedC4Db(voiceId)).toBeGreaterThanOrEqual(-18);
  });

  const speakerLossLimitDb = ['theremin', 'glass'].includes(voiceId) ? 30 : 15;
  test(`loses at most ${speakerLossLimitDb} dB at C2 on a speaker that starts at 300 Hz`, () => {
    const signal = renderEvents(createNote(36), 5000, { voiceId });

    const sharesDb = createRange(0, 4500, 500).map(timeMs =>
      measureShareAboveDb(sliceSignal(signal, timeMs, timeMs + 400), 300),
    );

    expect(Math.min(...sharesDb)).toBeGreaterThanOrEqual(-speakerLossLimitDb);
  });

  test("stays under the limiter's ceiling when it plays alone", () => {
    const peaks = createRange(33, 123, 6).map(midi =>
      measurePeak(renderEvents(createNote(midi), 700, { voiceId })),
    );

    expect(Math.max(...peaks)).toBeLessThan(0.9 * LIMITER_CEILING);
  });

  test('replaces the voice of a held note within 3 dB of its level', () => {
    const player = new EnginePlayer({
      voiceId: voiceId === 'buzzy' ? 'lead' : 'buzzy',
    });
    player.sendEvents(createNote(84)).renderUntil(1500);
    player.engine.setVoice(voiceId);
    const signal = player.getSignal(1600);

    const levelsDb = createRange(1490, 1590, 1).map(timeMs =>
      measureRmsDb(sliceSignal(signal, timeMs, timeMs + 2)),
    );

    expect(computeSpread(levelsDb)).toBeLessThan(3);
  });

  test('does not clip with eight notes at any pitches', () => {
    const pitchesArbitrary = fc.array(
      fc.double({ min: 33, max: 123, noNaN: true }),
      { minLength: 8, maxLength: 8 },
    );

    fc.assert(
      fc.property(pitchesArbitrary, pitches => {
        expect(measurePeak(renderEightNotes(voiceId, pitches))).toBeLessThan(
          LIMITER_CEILING + 1e-6,
        );
      }),
      { seed: 1, numRuns: 12, examples: [[Array(8).fill(60)]] },
    );
  });

  test('limits eight notes in unison without distortion', () => {
    const signal = sliceSignal(
      renderEightNotes(voiceId, Array(8).fill(108)),
      400,
    );
    const fundamentalHz = convertMidiToHz(108);

    const artifactDb = findMaxLevelDb(
      computeSpectrum(signal),
      hz => hz < 0.9 * fundamentalHz,
    );

    expect(artifactDb - measureToneDb(signal, fundamentalHz)).toBeLessThan(-70);
  });
});

test('the level recovers after a limited chord', () => {
  const chord = [1, 2, 3].map(slot => createNote(60, { slot, endMs: 200 }));
  const events = [...createNote(60), ...chord.flat()].sort(
    (a, b) => a.tMs - b.tMs,
  );
  const measureLateDb = (signal: Signal) =>
    measureRmsDb(sliceSignal(signal, 800));

  expect(measureLateDb(renderEvents(events, 1000))).toBeCloseTo(
    measureLateDb(renderEvents(createNote(60), 1000)),
    3,
  );
});

test('halving the gain lowers the level by 6 dB', () => {
  const measureAtGain = (gain: number) =>
    measureRmsDb(
      renderEvents(createNote(60, { gain }), 500, { voiceId: 'theremin' }),
    );

  expect(measureAtGain(1) - measureAtGain(0.5)).toBeCloseTo(6, 0);
});
