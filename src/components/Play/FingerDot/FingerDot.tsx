import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { COLORS, SLOT_COLORS } from '../../../constants/colors';
import { findNearestNote } from '../../../music/noteNames';
import {
  getMarkerLineSpan,
  toPanelPoint,
  toTranslation,
} from '../../../utils/panelGeometry';
import { getDotPosition } from '../../../utils/stringShape';
import RadialGlow from '../../ui/RadialGlow/RadialGlow';
import type { FingerDrawingProps } from '../stringDrawing.type';
import styles, {
  createPitchLineStyle,
  DOT_SIZE,
  GLOW_SIZE,
} from './FingerDot.style';

interface FingerDotProps extends FingerDrawingProps {
  slot: number;
}

const IN_TUNE_TOLERANCE_CENTS = 5;

export default function FingerDot({
  slot,
  fingers,
  layout,
  tuning,
}: FingerDotProps): ReactElement {
  const color = SLOT_COLORS[slot];
  const lineSpan = getMarkerLineSpan(layout);
  const finger = useDerivedValue(() =>
    fingers.get().find(candidate => candidate.slot === slot),
  );

  const dotStyle = useAnimatedStyle(() => {
    const current = finger.get();
    if (current === undefined) {
      return { opacity: 0 };
    }
    const point = toPanelPoint(getDotPosition(current, tuning), layout);
    return { opacity: 1, transform: toTranslation(point) };
  });

  const pitchLineStyle = useAnimatedStyle(() => {
    const current = finger.get();
    if (current === undefined) {
      return { opacity: 0 };
    }
    const { along } = getDotPosition(current, tuning);
    const across = (lineSpan.start + lineSpan.end) / 2;
    const point = toPanelPoint({ along, across }, layout);
    return { opacity: 0.55, transform: toTranslation(point) };
  });

  const glowStyle = useAnimatedStyle(() => ({
    transform: [{ scale: (1 + (finger.get()?.gain ?? 0)) / 2 }],
  }));

  const ringStyle = useAnimatedStyle(() => {
    const { cents } = findNearestNote(finger.get()?.outputMidi ?? 0);
    return { opacity: Math.abs(cents) <= IN_TUNE_TOLERANCE_CENTS ? 1 : 0.28 };
  });

  return (
    <>
      <Animated.View
        style={[createPitchLineStyle(layout, color), pitchLineStyle]}
      />
      <Animated.View
        testID={`finger-dot-${slot}`}
        style={[styles.dot, dotStyle]}
      >
        <Animated.View style={[styles.glow, glowStyle]}>
          <RadialGlow size={GLOW_SIZE} color={color} centerOpacity={0.7} />
        </Animated.View>
        <Animated.View
          style={[styles.ring, { borderColor: color }, ringStyle]}
        />
        <Svg
          width={DOT_SIZE}
          height={DOT_SIZE}
          viewBox="-1 -1 2 2"
          style={styles.core}
        >
          <Circle r={1} fill={color} />
          <Circle r={0.46} fill={COLORS.textPrimary} />
        </Svg>
      </Animated.View>
    </>
  );
}
