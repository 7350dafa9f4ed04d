import { BackHandler, Platform } from 'react-native';
import { advanceTime, renderApp, createTouchAt } from '../support/renderApp';

jest.useFakeTimers();

test.each([
  [100, true],
  [2000, false],
])(
  'Back %d ms after a cancelled touch is consumed: %s',
  async (delayMs, isConsumed) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    const { string } = await renderApp();
    await string.press(createTouchAt(60));
    await string.cancel();
    await advanceTime(delayMs);
    expect(addListener.mock.calls.some(([, listener]) => listener())).toBe(
      isConsumed,
    );
  },
);
