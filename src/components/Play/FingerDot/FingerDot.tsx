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
  const lineAcross = (lineSpan.start + lineSpan.end) / 2;

  const dot = useDerivedValue(() => {
    const finger = fingers.get().find(candidate => candidate.slot === slot);
    if (finger === undefined) {
      return null;
    }
    const position = getDotPosition(finger, tuning);
    const { cents } = findNearestNote(finger.outputMidi);
    return {
      center: toPanelPoint(position, layout),
      lineCenter: toPanelPoint({ ...position, across: lineAcross }, layout),
      glowScale: (1 + finger.gain) / 2,
      isInTune: Math.abs(cents) <= IN_TUNE_TOLERANCE_CENTS,
    };
  });

  const pitchLineStyle = useAnimatedStyle(() => {
    const state = dot.get();
    return state === null
      ? { opacity: 0 }
      : { opacity: 0.55, transform: toTranslation(state.lineCenter) };
  });

  const glowStyle = useAnimatedStyle(() => {
    const state = dot.get();
    return state === null
      ? { opacity: 0 }
      : {
          opacity: 1,
          transform: [
            ...toTranslation(state.center),
            { scale: state.glowScale },
          ],
        };
  });

  const dotStyle = useAnimatedStyle(() => {
    const state = dot.get();
    return state === null
      ? { opacity: 0 }
      : { opacity: 1, transform: toTranslation(state.center) };
  });

  const ringStyle = useAnimatedStyle(() => ({
    opacity: dot.get()?.isInTune ? 1 : 0.28,
  }));

  return (
    <>
      <Animated.View
        style={[createPitchLineStyle(layout, color), pitchLineStyle]}
      />
      <Animated.View style={[styles.glow, glowStyle]}>
        <RadialGlow size={GLOW_SIZE} color={color} centerOpacity={0.7} />
      </Animated.View>
      <Animated.View
        testID={`finger-dot-${slot}`}
        style={[styles.dot, dotStyle]}
      >
        <Animated.View
          style={[styles.ring, { borderColor: color }, ringStyle]}
        />
        <Svg width={DOT_SIZE} height={DOT_SIZE} viewBox="-1 -1 2 2">
          <Circle r={1} fill={color} />
          <Circle r={0.46} fill={COLORS.textPrimary} />
        </Svg>
      </Animated.View>
    </>
  );
}
