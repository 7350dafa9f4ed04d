import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { readSettings, writeSettings } from '../../src/db/settingsRepository';
import { createFakeServices } from '../support/fakeServices';

const CHANGED_SETTINGS = {
  voiceId: 'glass',
  vibratoDepthCents: 0,
  vibratoRateHz: 8,
  loopVolume: 0.2,
  rangeOctaves: 3,
  lowestMidi: 36,
  snapEnabled: true,
  snapScale: 'minorPent',
  snapRoot: 9,
  hapticsEnabled: false,
  loopSpeed: 2,
};

async function readStoredValue(value) {
  const { storage } = createFakeServices();
  await storage.setItem('settings', value);
  return readSettings(storage);
}

test('written settings are read back', async () => {
  const { storage } = createFakeServices();
  await writeSettings(storage, CHANGED_SETTINGS);
  expect(await readSettings(storage)).toEqual(CHANGED_SETTINGS);
});

test('a fresh install has the defaults', async () => {
  expect(await readSettings(createFakeServices().storage)).toEqual(
    DEFAULT_SETTINGS,
  );
});

test.each(['', '{"voiceId":', 'null', '[]', '7'])(
  'the stored value %j gives the defaults',
  async value => {
    expect(await readStoredValue(value)).toEqual(DEFAULT_SETTINGS);
  },
);

test.each([
  ['voiceId', undefined],
  ['voiceId', 'banjo'],
  ['vibratoDepthCents', 51],
  ['vibratoDepthCents', 1.5],
  ['vibratoRateHz', 2.9],
  ['loopVolume', '0.2'],
  ['rangeOctaves', 0],
  ['lowestMidi', 73],
  ['snapEnabled', 1],
  ['snapScale', null],
  ['snapRoot', 12],
  ['hapticsEnabled', 'false'],
  ['loopSpeed', 3],
])('%s with the value %j falls back alone', async (key, value) => {
  const settings = await readStoredValue(
    JSON.stringify({ ...CHANGED_SETTINGS, [key]: value }),
  );
  expect(settings).toEqual({
    ...CHANGED_SETTINGS,
    [key]: DEFAULT_SETTINGS[key],
  });
});
