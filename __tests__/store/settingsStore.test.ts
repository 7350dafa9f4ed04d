import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { readSettings } from '../../src/db/settingsRepository';
import { createAppStores } from '../../src/store/appStores';
import { createFakeServices } from '../support/fakeServices';

jest.useFakeTimers();

function setUpStores() {
  const services = createFakeServices();
  const stores = createAppStores(services);
  return {
    ...services,
    ...stores,
    ...stores.settings.getState(),
    settingsStore: stores.settings,
  };
}

async function dragVolumeSlider(updateSettings) {
  for (let percent = 1; percent <= 60; percent++) {
    updateSettings({ loopVolume: percent / 100 });
    await jest.advanceTimersByTimeAsync(16);
  }
}

test('a change reaches the engine at once', () => {
  const { audioEngine, updateSettings } = setUpStores();
  updateSettings({
    voiceId: 'bass',
    vibratoDepthCents: 30,
    loopVolume: 0.2,
    loopSpeed: 2,
  });
  expect(audioEngine).toMatchObject({
    voiceId: 'bass',
    vibrato: { depthCents: 30, rateHz: 5.5 },
    loopVolume: 0.2,
    loopSpeed: 2,
  });
});

test('a failed read gives the defaults', async () => {
  const { storage, loadSettings, settingsStore } = setUpStores();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('read failed'));
  await loadSettings();
  expect(settingsStore.getState()).toMatchObject({
    isLoaded: true,
    settings: DEFAULT_SETTINGS,
  });
});

test('a change after a failed read keeps the other stored settings', async () => {
  const { storage, loadSettings, updateSettings } = setUpStores();
  await storage.setItem('settings', '{"voiceId":"glass"}');
  jest
    .spyOn(storage, 'getItem')
    .mockRejectedValueOnce(new Error('read failed'));
  await loadSettings();
  updateSettings({ snapEnabled: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(await readSettings(storage)).toMatchObject({
    voiceId: 'glass',
    snapEnabled: true,
  });
});

test('a slider drag of 60 changes makes at most 5 writes', async () => {
  const { storage, updateSettings } = setUpStores();
  const setItem = jest.spyOn(storage, 'setItem');
  await dragVolumeSlider(updateSettings);
  await jest.runAllTimersAsync();
  expect(setItem.mock.calls.length).toBeLessThanOrEqual(5);
});

test('the last value of a drag is written', async () => {
  const { storage, updateSettings } = setUpStores();
  await dragVolumeSlider(updateSettings);
  await jest.runAllTimersAsync();
  expect((await readSettings(storage)).loopVolume).toBe(0.6);
});

test('a flush writes the pending value without waiting', async () => {
  const { storage, updateSettings, flushSettings } = setUpStores();
  await dragVolumeSlider(updateSettings);
  flushSettings();
  await jest.advanceTimersByTimeAsync(0);
  expect((await readSettings(storage)).loopVolume).toBe(0.6);
});

describe('after a failed write', () => {
  async function failWrite() {
    const context = setUpStores();
    jest
      .spyOn(context.storage, 'setItem')
      .mockRejectedValueOnce(new Error('disk full'));
    context.updateSettings({ voiceId: 'lead' });
    await jest.advanceTimersByTimeAsync(0);
    return context;
  }

  test('a toast reports it', async () => {
    const { toast } = await failWrite();
    expect(toast.getState().toast.messageKey).toBe('settingsSaveFailed');
  });

  test('the next flush writes the change', async () => {
    const { storage, flushSettings } = await failWrite();
    flushSettings();
    await jest.advanceTimersByTimeAsync(0);
    expect((await readSettings(storage)).voiceId).toBe('lead');
  });
});
