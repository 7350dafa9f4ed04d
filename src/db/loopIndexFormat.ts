import * as v from 'valibot';
import {
  MAX_LOOP_LENGTH_MS,
  MIN_LOOP_LENGTH_MS,
  SLOT_COUNT,
} from '../constants/limits';
import { getLoopNameError } from '../music/loopNames';
import { createPitchContour } from '../music/pitchContour';
import type { Loop } from '../types/loop.type';
import type { LoopSummary } from '../types/loopSummary.type';
import { VOICE_IDS } from '../types/voice.type';

const FORMAT_VERSION = 1;

export interface LoopRecord extends LoopSummary {
  formatVersion: typeof FORMAT_VERSION;
}

/** The content of the `loops` key. */
export interface LoopIndex {
  /** Newest first. */
  loops: LoopRecord[];
  /** Damaged, or from a later format version: hidden, and written back unchanged. */
  invalidRecords: unknown[];
}

export const EMPTY_LOOP_INDEX: LoopIndex = { loops: [], invalidRecords: [] };

const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

const LoopRecordSchema: v.GenericSchema<LoopRecord> = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  id: v.pipe(v.string(), v.uuid()),
  name: v.pipe(
    v.string(),
    v.check(name => getLoopNameError(name) === null),
  ),
  lengthMs: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_LOOP_LENGTH_MS),
    v.maxValue(MAX_LOOP_LENGTH_MS),
  ),
  voiceId: v.picklist(VOICE_IDS),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  contour: v.pipe(v.array(v.string()), v.length(SLOT_COUNT)),
});

const StoredIndexSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.unknown()),
);

export function createLoopRecord(loop: Loop): LoopRecord {
  const { id, name, lengthMs, voiceId, createdAt, updatedAt } = loop;
  return {
    formatVersion: FORMAT_VERSION,
    id,
    name,
    lengthMs,
    voiceId,
    createdAt,
    updatedAt,
    contour: createPitchContour(loop),
  };
}

/** Returns null if `text` is not a JSON array. */
export function parseLoopIndex(text: string): LoopIndex | null {
  const result = v.safeParse(StoredIndexSchema, text);
  if (!result.success) {
    return null;
  }
  const index: LoopIndex = { loops: [], invalidRecords: [] };
  for (const record of result.output) {
    // `v.is` keeps the record itself, with any fields that the schema omits.
    if (v.is(LoopRecordSchema, record)) {
      index.loops.push(record);
    } else {
      index.invalidRecords.push(record);
    }
  }
  return index;
}

export function serializeLoopIndex(index: LoopIndex): string {
  return JSON.stringify([...index.loops, ...index.invalidRecords]);
}
