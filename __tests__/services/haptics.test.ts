import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { playHapticTick } from '../../src/services/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

beforeEach(() => {
  jest.mocked(trigger).mockClear();
});

test('the tick is the effect that needs no Android permission', () => {
  AppState.currentState = 'active';

  playHapticTick();

  expect(jest.mocked(trigger).mock.calls).toEqual([['clockTick']]);
});

test('no tick plays in the background', () => {
  AppState.currentState = 'background';

  playHapticTick();

  expect(trigger).not.toHaveBeenCalled();
});
