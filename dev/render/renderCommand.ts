// `npm run render`: renders a Loop record to a mono 32-bit float WAV file.

import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { parseRecording } from './parseRecording';
import { parseRenderArguments } from './parseRenderArguments';
import { renderRecording } from './renderRecording';

function encodeWav(samples: Float32Array, sampleRateHz: number): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, '32f', []);
  // A format other than PCM needs the 2-byte cbSize field, which fromScratch omits.
  wav.fmt = { ...wav.fmt, chunkSize: 18 };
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
  // TextDecoder removes a byte order mark.
  const json = new TextDecoder().decode(readFileSync(inputPath));
  const samples = renderRecording(parseRecording(json), options);
  writeFileSync(outputPath, encodeWav(samples, options.sampleRateHz));
}

try {
  runRenderCommand(process.argv.slice(2));
} catch (error) {
  console.error(`render: ${(error as Error).message.replace(/\s+/g, ' ')}`);
  process.exitCode = 1;
}
