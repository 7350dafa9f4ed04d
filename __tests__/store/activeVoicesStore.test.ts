import { createAppStores } from '../../src/store/appStores';
import { createFakeServices } from '../support/fakeServices';

jest.useFakeTimers();

/** Crosses the C4 marker every 8 ms for 400 ms, and returns the tick count. */
function trembleOnMarker(hapticsEnabled) {
  const services = createFakeServices();
  const { activeVoices, settings } = createAppStores(services);
  settings.getState().updateSettings({ hapticsEnabled });
  for (let moveIndex = 0; moveIndex <= 50; moveIndex++) {
    activeVoices
      .getState()
      .setFingers([{ slot: 0, outputMidi: moveIndex % 2 ? 60.02 : 59.98 }]);
    jest.advanceTimersByTime(8);
  }
  return services.playHapticTick.mock.calls.length;
}

test('a finger that trembles on a marker ticks once in 40 ms', () => {
  expect(trembleOnMarker(true)).toBe(10);
});

test('there is no tick while haptics are off', () => {
  expect(trembleOnMarker(false)).toBe(0);
});
