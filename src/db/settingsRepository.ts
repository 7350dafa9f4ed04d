import * as v from 'valibot';
import {
  DEFAULT_SETTINGS,
  SETTING_RANGES,
  type SettingRange,
} from '../constants/settings';
import type { KeyValueStorage } from '../services/AppServices';
import { SCALE_IDS, type Settings } from '../types/settings.type';
import { VOICE_IDS } from '../types/voice.type';
import { SETTINGS_KEY } from './storageKeys';

const FORMAT_VERSION = 1;

function createNumberSchema({
  min,
  max,
}: SettingRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createIntegerSchema(range: SettingRange): v.GenericSchema<number> {
  return v.pipe(createNumberSchema(range), v.integer());
}

const FIELD_SCHEMAS: {
  [Key in keyof Settings]: v.GenericSchema<Settings[Key]>;
} = {
  voiceId: v.picklist(VOICE_IDS),
  vibratoDepthCents: createIntegerSchema(SETTING_RANGES.vibratoDepthCents),
  vibratoRateHz: createNumberSchema(SETTING_RANGES.vibratoRateHz),
  loopVolume: createNumberSchema(SETTING_RANGES.loopVolume),
  rangeOctaves: createIntegerSchema(SETTING_RANGES.rangeOctaves),
  lowestMidi: createIntegerSchema(SETTING_RANGES.lowestMidi),
  snapEnabled: v.boolean(),
  snapScale: v.picklist(SCALE_IDS),
  snapRoot: createIntegerSchema(SETTING_RANGES.snapRoot),
  hapticsEnabled: v.boolean(),
  loopSpeed: v.picklist([1, 2]),
};

const StoredRecordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.string(), v.unknown()),
);

/** Each missing or invalid field gets its default. Rejects if the read fails. */
export async function readSettings(
  storage: KeyValueStorage,
): Promise<Settings> {
  const result = v.safeParse(
    StoredRecordSchema,
    await storage.getItem(SETTINGS_KEY),
  );
  const record = result.success ? result.output : {};
  const validEntries = Object.entries(FIELD_SCHEMAS)
    .filter(([key, schema]) => v.is(schema, record[key]))
    .map(([key]) => [key, record[key]]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}

/** Starts from a fresh read, so that defaults never replace a value that is stored. */
export async function writeSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...(await readSettings(storage)), ...changes };
  await storage.setItem(
    SETTINGS_KEY,
    JSON.stringify({ formatVersion: FORMAT_VERSION, ...settings }),
  );
}
