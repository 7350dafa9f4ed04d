import { VOICE_IDS, type VoiceId } from '../../src/types/voice.type';
import EnginePlayer, {
  createNote,
  renderEvents,
} from '../support/EnginePlayer';
import {
  computeSpread,
  convertMidiToHz,
  createRange,
  measurePeak,
  measureRmsDb,
  measureShareAboveDb,
  measureToneDb,
  sliceSignal,
  type Signal,
} from '../support/signalAnalysis';

const C4_HZ = convertMidiToHz(60);

const renderC4 = (voiceId: VoiceId, gain = 1) =>
  renderEvents(createNote(60, { gain }), 3000, { voiceId });

/** Returns the share of the power that is above the third harmonic. */
const measureBrightnessDb = (signal: Signal, timeMs: number) =>
  measureShareAboveDb(sliceSignal(signal, timeMs, timeMs + 50), 3.5 * C4_HZ);

/** Returns harmonics 1 to 16, relative to the first and no lower than -50 dB. */
function measureHarmonicsDb(signal: Signal): number[] {
  const sustain = sliceSignal(signal, 800, 900);
  const levelsDb = createRange(1, 16, 1).map(harmonic =>
    measureToneDb(sustain, harmonic * C4_HZ),
  );
  return levelsDb.map(levelDb => Math.max(levelDb - levelsDb[0], -50));
}

/** Returns the mean difference between two signals' harmonics. */
function measureTimbreDistanceDb(first: Signal, second: Signal): number {
  const secondDb = measureHarmonicsDb(second);
  const differencesDb = measureHarmonicsDb(first).map((levelDb, index) =>
    Math.abs(levelDb - secondDb[index]),
  );
  return (
    differencesDb.reduce((sum, value) => sum + value) / differencesDb.length
  );
}

describe.each(VOICE_IDS)('%s', voiceId => {
  test('is brighter when louder', () => {
    const loudDb = measureBrightnessDb(renderC4(voiceId, 1), 1000);
    const softDb = measureBrightnessDb(renderC4(voiceId, 0.4), 1000);

    expect(loudDb - softDb).toBeGreaterThan(2);
  });

  test('changes timbre over the length of a note', () => {
    const signal = renderC4(voiceId);

    const brightnessesDb = createRange(0, 2900, 100).map(timeMs =>
      measureBrightnessDb(signal, timeMs),
    );

    expect(computeSpread(brightnessesDb)).toBeGreaterThan(1.5);
  });

  test('differs in timbre from every other voice', () => {
    const signal = renderC4(voiceId);

    const distancesDb = VOICE_IDS.filter(otherId => otherId !== voiceId).map(
      otherId => measureTimbreDistanceDb(signal, renderC4(otherId)),
    );

    expect(Math.min(...distancesDb)).toBeGreaterThan(5);
  });
});

test("Buzzy's fifth harmonic is a peak above its third", () => {
  const [, , third, , fifth] = measureHarmonicsDb(renderC4('buzzy'));

  expect(fifth).toBeGreaterThan(third);
});

test("Theremin's overtones are at least 12 dB under its fundamental", () => {
  const [, ...overtonesDb] = measureHarmonicsDb(renderC4('theremin'));

  expect(Math.max(...overtonesDb)).toBeLessThan(-12);
});

test("Hollow's even harmonics are at least 25 dB under its fundamental", () => {
  const evenDb = measureHarmonicsDb(renderC4('hollow')).filter(
    (_, index) => index % 2 === 1,
  );

  expect(Math.max(...evenDb)).toBeLessThan(-25);
});

test('Bass starts with a pluck that is over within 300 ms', () => {
  const signal = renderC4('bass');

  expect(
    measureBrightnessDb(signal, 0) - measureBrightnessDb(signal, 300),
  ).toBeGreaterThan(6);
});

test('Lead has the most treble', () => {
  const treblesDb = VOICE_IDS.map(voiceId =>
    measureShareAboveDb(sliceSignal(renderC4(voiceId), 1000), 4000),
  );

  expect(VOICE_IDS[treblesDb.indexOf(Math.max(...treblesDb))]).toBe('lead');
});

test('Glass decays toward a pure tone', () => {
  const signal = renderC4('glass');

  expect(
    measureBrightnessDb(signal, 0) - measureBrightnessDb(signal, 2500),
  ).toBeGreaterThan(12);
});

test('a held note takes the timbre of a newly selected voice', () => {
  const player = new EnginePlayer({ voiceId: 'lead' })
    .sendEvents(createNote(60))
    .renderUntil(50);
  player.engine.setVoice('hollow');

  expect(
    measureTimbreDistanceDb(player.getSignal(1000), renderC4('hollow')),
  ).toBeLessThan(1);
});

describe('an audition', () => {
  function createAuditionPlayer(voiceId: VoiceId): EnginePlayer {
    const player = new EnginePlayer();
    player.engine.auditionVoice(voiceId);
    return player;
  }

  test('sounds for one second', () => {
    const signal = createAuditionPlayer('lead').getSignal(1500);

    expect(measureRmsDb(sliceSignal(signal, 900, 950))).toBeGreaterThan(-20);
    expect(measurePeak(sliceSignal(signal, 1250))).toBe(0);
  });

  test('uses the given voice rather than the selected one', () => {
    const signal = createAuditionPlayer('hollow').getSignal(1000);

    expect(measureTimbreDistanceDb(signal, renderC4('hollow'))).toBeLessThan(2);
  });

  test('replaces the previous audition', () => {
    const player = createAuditionPlayer('lead').renderUntil(20);
    player.engine.auditionVoice('hollow');

    expect(
      measureTimbreDistanceDb(player.getSignal(1000), renderC4('hollow')),
    ).toBeLessThan(2);
  });

  test('leaves a finger on slot 0 sounding', () => {
    const signal = createAuditionPlayer('lead')
      .sendEvents(createNote(70))
      .getSignal(1500);

    expect(
      measureToneDb(sliceSignal(signal, 1300), convertMidiToHz(70)),
    ).toBeGreaterThan(-25);
  });
});
