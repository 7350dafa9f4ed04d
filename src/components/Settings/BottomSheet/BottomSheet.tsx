import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import CloseIcon from '../../../assets/icons/CloseIcon';
import { GRADIENTS } from '../../../constants/colors';
import { TRANSITION_DURATION_MS } from '../../../constants/metrics';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useIsPastDoubleTap } from '../../../hooks/useIsPastDoubleTap';
import GradientFill from '../../ui/GradientFill/GradientFill';
import RoundButton from '../../ui/RoundButton/RoundButton';
import styles, { createMarginStyle } from './BottomSheet.style';

interface BottomSheetProps {
  title: string;
  closeLabel: string;
  /** Called after the sheet has left the screen. */
  onClosed: () => void;
  children: ReactNode;
}

const SLIDE_TIMING = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
const CLOSING_DRAG_DISTANCE = 90;
const CLOSING_DRAG_VELOCITY = 800;

export default function BottomSheet({
  title,
  closeLabel,
  onClosed,
  children,
}: BottomSheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isPastDoubleTap = useIsPastDoubleTap('open', 'closed');
  const offset = useSharedValue(height);

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  function closeSheet(): void {
    'worklet';
    offset.set(
      withTiming(height, SLIDE_TIMING, isFinished => {
        if (isFinished) {
          scheduleOnRN(onClosed);
        }
      }),
    );
  }

  const backdropGesture = useTapGesture({
    testID: 'sheet-backdrop-gesture',
    onActivate: closeSheet,
  });

  const dragGesture = usePanGesture({
    testID: 'sheet-drag-gesture',
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (
        translationY > CLOSING_DRAG_DISTANCE ||
        velocityY > CLOSING_DRAG_VELOCITY
      ) {
        closeSheet();
      } else {
        offset.set(withTiming(0, SLIDE_TIMING));
      }
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / height,
  }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return (
    <View
      style={[
        styles.container,
        createMarginStyle(insets, isLandscape),
        !isPastDoubleTap && styles.inert,
      ]}
      accessibilityViewIsModal
      onAccessibilityEscape={closeSheet}
    >
      <GestureDetector gesture={backdropGesture}>
        <Animated.View style={[styles.backdrop, backdropStyle]} />
      </GestureDetector>
      <Animated.View
        style={[styles.sheet, isLandscape && styles.wideSheet, sheetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            <RoundButton accessibilityLabel={closeLabel} onPress={closeSheet}>
              <CloseIcon size={20} />
            </RoundButton>
          </View>
        </GestureDetector>
        <View style={styles.body}>
          <GradientFill colors={GRADIENTS.sheet} direction="down" />
          {children}
          <View style={styles.topFade}>
            <GradientFill colors={GRADIENTS.sheetTopFade} direction="down" />
          </View>
          <View style={styles.bottomFade}>
            <GradientFill colors={GRADIENTS.sheetBottomFade} direction="down" />
          </View>
        </View>
      </Animated.View>
    </View>
  );
}
