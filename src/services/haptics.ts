import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

/**
 * On Android, `clockTick` goes through the activity's view and needs no
 * permission. Without an activity the library would use the vibrator, which
 * throws because the app does not hold `VIBRATE`.
 */
export function playHapticTick(): void {
  if (AppState.currentState === 'active') {
    trigger('clockTick');
  }
}
