import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../constants/metrics';

const INITIAL_SCALE = 0.92;

/** Scales and fades a view in on mount. Reanimated skips it for reduced motion. */
export function useEntranceStyle(): ReturnType<
  typeof useAnimatedStyle<ViewStyle>
> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
  }, [progress]);
  return useAnimatedStyle<ViewStyle>(() => ({
    opacity: progress.get(),
    transform: [
      { scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get() },
    ],
  }));
}
