import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { COLORS } from '../../../constants/colors';
import type { PanelLayout } from '../../../types/string.type';
import {
  REST_ACROSS,
  toPanelPoint,
  toTranslation,
} from '../../../utils/panelGeometry';
import RadialGlow from '../../ui/RadialGlow/RadialGlow';
import styles, { GLOW_SIZE } from './HintDot.style';

interface HintDotProps {
  layout: PanelLayout;
}

const SLIDE_COUNT = 3;
const SLIDE_DURATION_MS = 2600;
/** As a fraction of the string's length. */
const SLIDE_DISTANCE = 1 / 6;

/** Demonstrates a slide from the middle of the string, and then rests there. */
export default function HintDot({ layout }: HintDotProps): ReactElement {
  const cycleCount = useSharedValue(0);
  useEffect(() => {
    cycleCount.set(
      withTiming(SLIDE_COUNT, {
        duration: SLIDE_COUNT * SLIDE_DURATION_MS,
        easing: Easing.linear,
      }),
    );
  }, [cycleCount]);

  const slideStyle = useAnimatedStyle(() => {
    const offset = SLIDE_DISTANCE * Math.sin(Math.PI * cycleCount.get()) ** 2;
    const position = { along: 0.5 + offset, across: REST_ACROSS };
    return { transform: toTranslation(toPanelPoint(position, layout)) };
  });

  return (
    <Animated.View style={[styles.dot, slideStyle]}>
      <RadialGlow
        size={GLOW_SIZE}
        color={COLORS.textPrimary}
        centerOpacity={0.35}
      />
      <View style={styles.ring}>
        <View style={styles.core} />
      </View>
    </Animated.View>
  );
}
