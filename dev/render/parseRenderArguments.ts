import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { SETTING_RANGES } from '../../src/constants/settings';
import type { LoopSpeed } from '../../src/types/loop.type';

const USAGE =
  'usage: npm run render -- LOOP.json OUT.wav [--live] [--cycle-count N] [--loop-speed 1|2] [--sample-rate HZ] [--vibrato-depth CENTS] [--vibrato-rate HZ] [--loop-volume V]';

function createNumberSchema({ min, max }: { min: number; max: number }) {
  const message = `must be a number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.decimal(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function createIntegerSchema(min: number, max: number) {
  return v.pipe(
    createNumberSchema({ min, max }),
    v.integer('must be an integer'),
  );
}

const flagsSchema = v.object({
  live: v.boolean(),
  'cycle-count': createIntegerSchema(1, 100_000),
  'loop-speed': v.picklist(['1', '2'], 'must be 1 or 2'),
  'sample-rate': createIntegerSchema(8000, 384_000),
  'vibrato-depth': createNumberSchema(SETTING_RANGES.vibratoDepthCents),
  'vibrato-rate': createNumberSchema(SETTING_RANGES.vibratoRateHz),
  'loop-volume': createNumberSchema(SETTING_RANGES.loopVolume),
});

export interface RenderOptions {
  /** Plays the events through `send` instead of the loop player. */
  isLive: boolean;
  cycleCount: number;
  loopSpeed: LoopSpeed;
  sampleRateHz: number;
  vibratoDepthCents: number;
  vibratoRateHz: number;
  loopVolume: number;
}

export interface RenderArguments {
  inputPath: string;
  outputPath: string;
  options: RenderOptions;
}

/** Throws an error that names the invalid argument. */
export function parseRenderArguments(args: string[]): RenderArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      live: { type: 'boolean', default: false },
      'cycle-count': { type: 'string', default: '1' },
      'loop-speed': { type: 'string', default: '1' },
      'sample-rate': { type: 'string', default: '48000' },
      'vibrato-depth': { type: 'string', default: '15' },
      'vibrato-rate': { type: 'string', default: '5.5' },
      'loop-volume': { type: 'string', default: '1' },
    },
  });
  if (positionals.length !== 2) {
    throw new Error(`expected 2 paths, got ${positionals.length}; ${USAGE}`);
  }
  const [inputPath, outputPath] = positionals;
  if (resolve(inputPath) === resolve(outputPath)) {
    throw new Error(
      `the output path must differ from the input path, got ${outputPath}`,
    );
  }
  const result = v.safeParse(flagsSchema, values);
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(
      `--${v.getDotPath(issue)} ${issue.message}, got ${issue.received}`,
    );
  }

  const flags = result.output;
  return {
    inputPath,
    outputPath,
    options: {
      isLive: flags.live,
      cycleCount: flags['cycle-count'],
      loopSpeed: flags['loop-speed'] === '2' ? 2 : 1,
      sampleRateHz: flags['sample-rate'],
      vibratoDepthCents: flags['vibrato-depth'],
      vibratoRateHz: flags['vibrato-rate'],
      loopVolume: flags['loop-volume'],
    },
  };
}
