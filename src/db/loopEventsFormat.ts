import * as v from 'valibot';
import { SLOT_COUNT } from '../constants/limits';
import { encodeMessageType } from '../services/engineEncoding';
import type { LoopEvent } from '../types/loop.type';
import { MESSAGE_TYPES } from '../types/voice.type';

const FORMAT_VERSION = 1;
const MAX_MIDI = 127;

/** Android can write a larger value, but may be unable to read it back. */
const MAX_VALUE_BYTES = 1_000_000;

type EventTuple = [
  tMs: number,
  slot: number,
  typeIndex: number,
  midi: number,
  gain: number,
];

// `decodeEvent` checks the elements: a schema per tuple is several times
// slower, and a loop has up to 30,000 of them.
const StoredEventsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    formatVersion: v.literal(FORMAT_VERSION),
    events: v.custom<unknown[]>(
      value => Array.isArray(value) && value.length > 0,
    ),
  }),
);

/**
 * Returns null for an invalid tuple. The checks are inline, because without a
 * JIT a helper call per field doubles the time of a load.
 */
function decodeEvent(tuple: unknown): LoopEvent | null {
  if (!Array.isArray(tuple)) {
    return null;
  }
  const tMs = tuple[0];
  const slot = tuple[1];
  const type = MESSAGE_TYPES[tuple[2]];
  const midi = tuple[3];
  const gain = tuple[4];
  const isValid =
    Number.isInteger(tMs) &&
    Number.isInteger(slot) &&
    slot >= 0 &&
    slot < SLOT_COUNT &&
    typeof type === 'string' &&
    typeof midi === 'number' &&
    midi >= 0 &&
    midi <= MAX_MIDI &&
    typeof gain === 'number' &&
    gain >= 0 &&
    gain <= 1;
  return isValid ? { tMs, slot, type, midi, gain } : null;
}

/** Throws unless `text` holds valid events, sorted and within `lengthMs`. */
export function parseLoopEvents(
  text: string | null,
  lengthMs: number,
): LoopEvent[] {
  let previousTimeMs = 0;
  return v.parse(StoredEventsSchema, text).events.map((tuple, index) => {
    const event = decodeEvent(tuple);
    if (event === null || event.tMs < previousTimeMs || event.tMs > lengthMs) {
      throw new Error(`events[${index}] is invalid: ${JSON.stringify(tuple)}`);
    }
    previousTimeMs = event.tMs;
    return event;
  });
}

/** Throws if the result is too large to be read back. */
export function serializeLoopEvents(events: LoopEvent[]): string {
  const tuples = events.map(({ tMs, slot, type, midi, gain }): EventTuple => [
    tMs,
    slot,
    encodeMessageType(type),
    midi,
    gain,
  ]);
  const text = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    events: tuples,
  });
  // The text is ASCII, so its length is its size in bytes.
  if (text.length > MAX_VALUE_BYTES) {
    throw new Error(
      `${events.length} events take ${text.length} bytes; the limit is ${MAX_VALUE_BYTES}`,
    );
  }
  return text;
}
