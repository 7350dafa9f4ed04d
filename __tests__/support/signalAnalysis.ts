// Measurements of a mono signal. Jest and Playwright both use them.

import FFT from 'fft.js';

export interface Signal {
  samples: Float32Array;
  sampleRateHz: number;
}

export interface SpectrumBin {
  frequencyHz: number;
  /** Peak amplitude of a sine at this frequency, in dBFS. */
  levelDb: number;
}

/** The seven-term Blackman-Harris window, whose side lobes are at -180 dB. */
const WINDOW_COEFFICIENTS = [
  0.27105140069342, -0.43329793923448, 0.21812299954311, -0.06592544638803,
  0.01081174209837, -0.00077658482522, 0.00001388721735,
];

/** A sine spreads this many bins to either side of its frequency. */
export const MAIN_LOBE_BIN_COUNT = WINDOW_COEFFICIENTS.length;

const windowsByLength = new Map<number, Float64Array>();

/** Scaled so that a full-scale sine has a DFT magnitude of 1. */
function getWindow(length: number): Float64Array {
  const window =
    windowsByLength.get(length) ??
    Float64Array.from({ length }, (_, index) => {
      const angle = (2 * Math.PI * index) / length;
      const value = WINDOW_COEFFICIENTS.reduce(
        (sum, coefficient, term) => sum + coefficient * Math.cos(term * angle),
        0,
      );
      return (2 * value) / (length * WINDOW_COEFFICIENTS[0]);
    });
  windowsByLength.set(length, window);
  return window;
}

export function convertMidiToHz(midi: number): number {
  return 440 * 2 ** ((midi - 69) / 12);
}

export function convertHzToMidi(frequencyHz: number): number {
  return 69 + 12 * Math.log2(frequencyHz / 440);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function sliceSignal(
  signal: Signal,
  startMs: number,
  endMs = Infinity,
): Signal {
  const framesPerMs = signal.sampleRateHz / 1000;
  const samples = signal.samples.subarray(
    Math.round(startMs * framesPerMs),
    Math.round(endMs * framesPerMs),
  );
  if (samples.length === 0) {
    throw new Error(`The signal has no samples from ${startMs} to ${endMs} ms`);
  }
  return { ...signal, samples };
}

/** Returns NaN if any sample is NaN. */
export function measurePeak({ samples }: Signal): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measureRmsDb({ samples }: Signal): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return convertGainToDb(Math.sqrt(energy / samples.length));
}

/** Returns the time of the first sample above `threshold`, or NaN if none is. */
export function findOnsetMs(signal: Signal, threshold = 0): number {
  const index = signal.samples.findIndex(
    sample => Math.abs(sample) > threshold,
  );
  return index < 0 ? NaN : (1000 * index) / signal.sampleRateHz;
}

/** Analyzes the first 2^n samples, for the largest n that fits. */
export function computeSpectrum({
  samples,
  sampleRateHz,
}: Signal): SpectrumBin[] {
  const length = 2 ** Math.floor(Math.log2(samples.length));
  const fft = new FFT(length);
  const output: number[] = fft.createComplexArray();
  fft.realTransform(
    output,
    getWindow(length).map((weight, index) => weight * samples[index]),
  );
  const bins: SpectrumBin[] = [];
  for (let bin = 0; bin < length / 2; bin++) {
    const magnitude = Math.hypot(output[2 * bin], output[2 * bin + 1]);
    bins.push({
      frequencyHz: (bin * sampleRateHz) / length,
      levelDb: convertGainToDb(magnitude),
    });
  }
  return bins;
}

/** Returns the level of the strongest bin whose frequency passes `isIncluded`. */
export function findMaxLevelDb(
  spectrum: SpectrumBin[],
  isIncluded: (frequencyHz: number) => boolean,
): number {
  const bins = spectrum.filter(bin => isIncluded(bin.frequencyHz));
  if (bins.length === 0) {
    throw new Error('isIncluded accepted no bin of the spectrum');
  }
  return bins.reduce((max, bin) => Math.max(max, bin.levelDb), -Infinity);
}

function sumPower(bins: SpectrumBin[]): number {
  return bins.reduce((sum, bin) => sum + 10 ** (bin.levelDb / 10), 0);
}

/** Returns the power above `cutoffHz`, relative to the whole signal's. */
export function measureShareAboveDb(signal: Signal, cutoffHz: number): number {
  const spectrum = computeSpectrum(signal);
  const upperBins = spectrum.filter(bin => bin.frequencyHz > cutoffHz);
  return 10 * Math.log10(sumPower(upperBins) / sumPower(spectrum));
}

/** One bin of a windowed DFT, at any frequency. */
function correlateWithSine(samples: Float32Array, cyclesPerFrame: number) {
  const window = getWindow(samples.length);
  const radiansPerFrame = 2 * Math.PI * cyclesPerFrame;
  const [stepReal, stepImaginary] = [
    Math.cos(radiansPerFrame),
    -Math.sin(radiansPerFrame),
  ];
  let [sineReal, sineImaginary, real, imaginary] = [1, 0, 0, 0];
  for (let index = 0; index < samples.length; index++) {
    real += window[index] * samples[index] * sineReal;
    imaginary += window[index] * samples[index] * sineImaginary;
    const nextReal = sineReal * stepReal - sineImaginary * stepImaginary;
    sineImaginary = sineReal * stepImaginary + sineImaginary * stepReal;
    sineReal = nextReal;
  }
  return {
    magnitude: Math.hypot(real, imaginary),
    phase: Math.atan2(imaginary, real),
  };
}

/** Returns the peak amplitude of the component at `frequencyHz`, in dBFS. */
export function measureToneDb(signal: Signal, frequencyHz: number): number {
  const cyclesPerFrame = frequencyHz / signal.sampleRateHz;
  return convertGainToDb(
    correlateWithSine(signal.samples, cyclesPerFrame).magnitude,
  );
}

/**
 * Returns the exact pitch at `timeMs` of the component that is within about two
 * semitones of `approximateMidi`. It reads five periods to either side.
 */
export function measureMidiAt(
  signal: Signal,
  timeMs: number,
  approximateMidi: number,
): number {
  const cyclesPerFrame = convertMidiToHz(approximateMidi) / signal.sampleRateHz;
  const length = Math.round(10 / cyclesPerFrame);
  const start = Math.round((timeMs * signal.sampleRateHz) / 1000 - length / 2);
  if (start < 0 || start + length >= signal.samples.length) {
    throw new Error(`timeMs ${timeMs} is too close to an end of the signal`);
  }
  const [before, after] = [start, start + 1].map(index =>
    correlateWithSine(
      signal.samples.subarray(index, index + length),
      cyclesPerFrame,
    ),
  );
  const cycles = ((after.phase - before.phase) / (2 * Math.PI) + 1) % 1;
  return convertHzToMidi(cycles * signal.sampleRateHz);
}

/**
 * Returns the pitch of a single note: its lowest spectral peak within 25 dB of
 * the strongest. The signal must span at least 16 periods.
 */
export function estimateMidi(signal: Signal): number {
  const spectrum = computeSpectrum(signal);
  const floorDb = findMaxLevelDb(spectrum, () => true) - 25;
  const peak = spectrum.find(
    (bin, index) =>
      bin.levelDb > floorDb && bin.levelDb > spectrum[index + 1]?.levelDb,
  );
  if (peak === undefined) {
    throw new Error('The signal is silent, so it has no pitch');
  }
  const middleMs = (1000 * spectrum.length) / signal.sampleRateHz;
  return measureMidiAt(signal, middleMs, convertHzToMidi(peak.frequencyHz));
}

/** Returns `start`, `start + step` and so on, up to and including `end`. */
export function createRange(
  start: number,
  end: number,
  step: number,
): number[] {
  const length = Math.floor((end - start) / step + 1e-9) + 1;
  return Array.from({ length }, (_, index) => start + index * step);
}

/** Returns the difference between the largest and the smallest value. */
export function computeSpread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}
