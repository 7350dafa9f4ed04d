// `npm run render`: renders a Loop record to a mono 32-bit float WAV file.

import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { parseRecording } from './parseRecording';
import { parseRenderArguments } from './parseRenderArguments';
import { renderRecording } from './renderRecording';

function encodeWav(samples: Float32Array, sampleRateHz: number): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, '32f', []);
  // The samples are already in the file's format. fromScratch would convert
  // each one, which takes twenty times as long as rendering it.
  const { buffer, byteOffset, byteLength } = samples;
  wav.data = {
    ...wav.data,
    samples: new Uint8Array(buffer, byteOffset, byteLength),
  };
  return wav.toBuffer();
}

function runRenderCommand(args: string[]): void {
  const { inputPath, outputPath, options } = parseRenderArguments(args);
  const recording = parseRecording(readFileSync(inputPath, 'utf8'));
  const samples = renderRecording(recording, options);
  writeFileSync(outputPath, encodeWav(samples, options.sampleRateHz));
}

try {
  runRenderCommand(process.argv.slice(2));
} catch (error) {
  console.error(`render: ${(error as Error).message}`);
  process.exitCode = 1;
}
