import {
  createRange,
  estimateMidi,
  measureMidiAt,
  measurePeak,
  measureRmsDb,
  sliceSignal,
  type Signal,
} from '../../__tests__/support/signalAnalysis';

export const SILENCE_PEAK = 1e-4;

const STEP_MS = 10;

function getDurationMs({ samples, sampleRateHz }: Signal) {
  return (1000 * samples.length) / sampleRateHz;
}

/** Finds each note that starts from silence and lasts at least 300 ms. */
export function findNotes(signal: Signal) {
  const isSilentAt = (timeMs: number) =>
    measurePeak(sliceSignal(signal, timeMs, timeMs + STEP_MS)) < SILENCE_PEAK;
  return createRange(STEP_MS, getDurationMs(signal) - 300, STEP_MS)
    .filter(timeMs => isSilentAt(timeMs - STEP_MS) && !isSilentAt(timeMs))
    .map(onsetMs => {
      const body = sliceSignal(signal, onsetMs + 40, onsetMs + 240);
      return { onsetMs, midi: estimateMidi(body), levelDb: measureRmsDb(body) };
    });
}

/** Follows one continuous note from `startMidi`, every 10 ms. */
export function trackPitch(signal: Signal, startMidi: number) {
  let midi = startMidi;
  return createRange(100, getDurationMs(signal) - 100, STEP_MS).map(timeMs => {
    midi = measureMidiAt(signal, timeMs, midi);
    return midi;
  });
}

export function listDifferences(values: number[]) {
  return values.slice(1).map((value, index) => value - values[index]);
}
