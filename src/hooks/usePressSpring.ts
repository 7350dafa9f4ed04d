import { useCallback } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.95;
const PRESS_SPRING = { stiffness: 700, damping: 26, mass: 1 };

interface PressSpring {
  pressStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Worklet. */
  setPressed: (isPressed: boolean) => void;
}

export function usePressSpring(): PressSpring {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const setPressed = useCallback(
    (isPressed: boolean) => {
      'worklet';
      scale.set(withSpring(isPressed ? PRESSED_SCALE : 1, PRESS_SPRING));
    },
    [scale],
  );
  return { pressStyle, setPressed };
}
