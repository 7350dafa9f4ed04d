import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useServices, useStores } from './useAppContext';

const GUARD_DURATION_MS = 1500;

/**
 * Android takes an inward slide from the panel's edge for its back gesture.
 * This ignores Back while the string is played, and shortly afterwards.
 */
export function useBackGestureGuard(): void {
  const { audioEngine } = useServices();
  const { activeVoices } = useStores();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          const { fingers, lastChangeTimeMs } = activeVoices.getState();
          const idleDurationMs =
            audioEngine.getMonotonicTimeMs() - lastChangeTimeMs;
          return fingers.length > 0 || idleDurationMs < GUARD_DURATION_MS;
        },
      );
      return () => subscription.remove();
    }, [activeVoices, audioEngine]),
  );
}
