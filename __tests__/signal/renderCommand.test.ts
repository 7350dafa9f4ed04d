import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { parseRecording } from '../../dev/render/parseRecording';
import { parseRenderArguments } from '../../dev/render/parseRenderArguments';
import { renderRecording } from '../../dev/render/renderRecording';
import type { Recording } from '../../src/types/loop.type';
import { createNote } from '../support/EnginePlayer';
import {
  estimateMidi,
  findOnsetMs,
  measurePeak,
  measureRmsDb,
  sliceSignal,
  type Signal,
} from '../support/signalAnalysis';

const recording: Recording = {
  voiceId: 'bass',
  lengthMs: 1000,
  events: createNote(60, { startMs: 500 }),
};

const parseFlags = (flags: string[]) =>
  parseRenderArguments(['in.json', 'out.wav', ...flags]).options;

function renderWithFlags(flags: string[]): Signal {
  const options = parseFlags(flags);
  return {
    samples: renderRecording(recording, options),
    sampleRateHz: options.sampleRateHz,
  };
}

describe('arguments', () => {
  test('every option has a default', () => {
    expect(parseFlags([])).toEqual({
      isLive: false,
      cycleCount: 1,
      loopSpeed: 1,
      sampleRateHz: 48_000,
      vibratoDepthCents: 15,
      vibratoRateHz: 5.5,
      loopVolume: 1,
    });
  });

  test('each flag sets its option', () => {
    const flags =
      '--live --cycle-count 3 --loop-speed 2 --sample-rate 44100 --vibrato-depth 0 --vibrato-rate 7.5 --loop-volume .5';

    expect(parseFlags(flags.split(' '))).toEqual({
      isLive: true,
      cycleCount: 3,
      loopSpeed: 2,
      sampleRateHz: 44_100,
      vibratoDepthCents: 0,
      vibratoRateHz: 7.5,
      loopVolume: 0.5,
    });
  });

  test.each([
    ['--cycle-count=1.5', '--cycle-count must be an integer, got 1.5'],
    ['--loop-speed=3', '--loop-speed must be 1 or 2, got "3"'],
    [
      '--sample-rate=fast',
      '--sample-rate must be a number from 8000 to 384000, got "fast"',
    ],
    ['--loop-volume=2', '--loop-volume must be a number from 0 to 1, got 2'],
    ['--stereo', "Unknown option '--stereo'"],
    ['third.wav', 'expected 2 paths, got 3'],
  ])('%s is refused', (flag, expectedMessage) => {
    expect(() => parseFlags([flag])).toThrow(expectedMessage);
  });

  test('an output path that would overwrite the loop file is refused', () => {
    expect(() => parseRenderArguments(['in.json', './in.json'])).toThrow(
      'the output path must differ from the input path',
    );
  });
});

describe('the loop file', () => {
  test.each([
    ['{', 'loop file: Invalid JSON'],
    [JSON.stringify({ ...recording, voiceId: 'organ' }), 'voiceId: '],
    [JSON.stringify({ ...recording, events: [{ tMs: 0 }] }), 'events.0.slot: '],
  ])('%s is refused', (json, expectedMessage) => {
    expect(() => parseRecording(json)).toThrow(expectedMessage);
  });
});

describe.each([
  ['the loop player', []],
  ['--live', ['--live']],
])('output through %s', (_, modeFlags) => {
  test('has loop time 0 at sample 0', () => {
    expect(findOnsetMs(renderWithFlags(modeFlags))).toBe(500);
  });

  test('ends one second after the last cycle', () => {
    const { samples } = renderWithFlags([
      ...modeFlags,
      '--cycle-count=3',
      '--loop-speed=2',
      '--sample-rate=8000',
    ]);

    expect(samples.length).toBe(2.5 * 8000);
  });

  test("includes the last cycle's release", () => {
    const signal = renderWithFlags([...modeFlags, '--cycle-count=2']);

    expect(measureRmsDb(sliceSignal(signal, 2020, 2040))).toBeGreaterThan(-45);
  });

  test('starts no cycle after the last', () => {
    const signal = renderWithFlags([...modeFlags, '--cycle-count=2']);

    expect(measurePeak(sliceSignal(signal, 2300))).toBe(0);
  });

  test('is an octave higher at --loop-speed 2', () => {
    const signal = renderWithFlags([
      ...modeFlags,
      '--loop-speed=2',
      '--vibrato-depth=0',
    ]);

    expect(estimateMidi(sliceSignal(signal, 300, 500))).toBeCloseTo(72, 2);
  });
});

test('an output too long for memory is refused', () => {
  expect(() => renderWithFlags(['--cycle-count=100000'])).toThrow(
    'lower --cycle-count',
  );
});

describe('the command', () => {
  const directory = mkdtempSync(join(tmpdir(), 'glowstring-render-'));
  const inputPath = join(directory, 'loop.json');
  const outputPath = join(directory, 'loop.wav');
  afterAll(() => rmSync(directory, { recursive: true }));

  function runCommand(fileText: string) {
    writeFileSync(inputPath, fileText);
    const args = [
      require.resolve('tsx/cli'),
      'dev/render/renderCommand.ts',
      inputPath,
      outputPath,
    ];
    return spawnSync(process.execPath, args, { encoding: 'utf8' });
  }

  test('writes the rendered samples as mono 32-bit float', () => {
    runCommand(JSON.stringify(recording));

    const wav = new WaveFile(readFileSync(outputPath));
    expect(wav.fmt).toMatchObject({
      chunkSize: 18,
      audioFormat: 3,
      numChannels: 1,
      sampleRate: 48_000,
      bitsPerSample: 32,
    });
    expect(wav.getSamples(false, Float32Array)).toEqual(
      renderWithFlags([]).samples,
    );
  });

  test('reads a loop file that starts with a byte order mark', () => {
    expect(runCommand(`\uFEFF${JSON.stringify(recording)}`).stderr).toBe('');
  });

  test('prints one line for a syntax error in a multi-line file', () => {
    expect(runCommand('{\n"events": [\n1,\n]\n}').stderr).toMatch(
      /^render: loop file: Invalid JSON.*\n$/,
    );
  });

  test('exits with status 1 and a one-line cause for a malformed event', () => {
    const { status, stderr } = runCommand(
      JSON.stringify({ ...recording, lengthMs: 400 }),
    );

    expect(status).toBe(1);
    expect(stderr).toMatch(
      /^render: event 0 .*tMs must be from 0 to lengthMs\n$/,
    );
  });
});
