import { VOICE_IDS } from '../../src/types/voice.type';
import { createNote, createSlide, renderEvents } from '../support/EnginePlayer';
import {
  computeSpectrum,
  convertMidiToHz,
  createRange,
  findMaxLevelDb,
  MAIN_LOBE_BIN_COUNT,
  measurePeak,
  measureToneDb,
  sliceSignal,
  type Signal,
} from '../support/signalAnalysis';

/** Returns the strongest non-harmonic component, relative to the fundamental. */
function measureNonHarmonicDb(signal: Signal, fundamentalHz: number): number {
  const spectrum = computeSpectrum(signal);
  const lobeWidthHz = spectrum[MAIN_LOBE_BIN_COUNT + 1].frequencyHz;
  const isNonHarmonic = (frequencyHz: number) => {
    const harmonic = Math.max(1, Math.round(frequencyHz / fundamentalHz));
    return Math.abs(frequencyHz - harmonic * fundamentalHz) > lobeWidthHz;
  };
  return (
    findMaxLevelDb(spectrum, isNonHarmonic) -
    measureToneDb(signal, fundamentalHz)
  );
}

describe.each(VOICE_IDS)('%s', voiceId => {
  test.each([44_100, 48_000, 96_000])(
    'keeps non-harmonic components under -90 dB from MIDI 36 to 120 at %d Hz',
    sampleRateHz => {
      const levelsDb = createRange(36, 120, 7).map(midi => {
        const signal = renderEvents(createNote(midi), 900, {
          voiceId,
          sampleRateHz,
        });
        return measureNonHarmonicDb(
          sliceSignal(signal, 100),
          convertMidiToHz(midi),
        );
      });

      expect(Math.max(...levelsDb)).toBeLessThanOrEqual(-90);
    },
  );

  test('keeps artifacts below the fundamental under -90 dB during a glide', () => {
    const getMidi = (timeMs: number) => 60.1 + (12 * timeMs) / 1000;
    const signal = renderEvents(createSlide(getMidi, 5000), 5000, { voiceId });

    const levelsDb = createRange(100, 4800, 50).map(timeMs => {
      const spectrum = computeSpectrum(
        sliceSignal(signal, timeMs, timeMs + 171),
      );
      const fundamentalHz = convertMidiToHz(getMidi(timeMs));
      return (
        findMaxLevelDb(spectrum, hz => hz < 0.6 * fundamentalHz) -
        findMaxLevelDb(spectrum, hz => hz < 1.4 * fundamentalHz)
      );
    });

    expect(Math.max(...levelsDb)).toBeLessThanOrEqual(-90);
  });
});

test('a note above the Nyquist frequency is silent', () => {
  const signal = renderEvents(createNote(120), 100, { sampleRateHz: 16_000 });

  expect(measurePeak(signal)).toBe(0);
});
