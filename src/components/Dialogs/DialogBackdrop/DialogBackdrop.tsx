import { useEffect, type ReactElement } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../../constants/metrics';
import styles from './DialogBackdrop.style';

interface DialogBackdropProps {
  isVisible: boolean;
}

export default function DialogBackdrop({
  isVisible,
}: DialogBackdropProps): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(
      withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
    );
  }, [isVisible, opacity]);
  return <Animated.View style={[styles.backdrop, { opacity }]} />;
}
