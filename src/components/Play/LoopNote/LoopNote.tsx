import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import ChevronUpIcon from '../../../assets/icons/ChevronUpIcon';
import { COLORS } from '../../../constants/colors';
import { getPositionAlongString } from '../../../music/pitchMapping';
import { clamp } from '../../../utils/numbers';
import {
  REST_ACROSS,
  toPanelPoint,
  toTranslation,
} from '../../../utils/panelGeometry';
import RadialGlow from '../../ui/RadialGlow/RadialGlow';
import type { PitchAxisProps } from '../stringDrawing.type';
import styles, { GLOW_SIZE } from './LoopNote.style';

interface LoopNoteProps extends PitchAxisProps {
  slot: number;
  midiBySlot: SharedValue<(number | null)[]>;
}

/** A hollow ring, or an arrow at the string's end for a note outside the range. */
export default function LoopNote({
  slot,
  midiBySlot,
  layout,
  tuning,
}: LoopNoteProps): ReactElement {
  const along = useDerivedValue(() => {
    const midi = midiBySlot.get()[slot];
    return midi === null ? null : getPositionAlongString(midi, tuning);
  });

  const ringStyle = useAnimatedStyle(() => {
    const position = along.get();
    if (position === null || position < 0 || position > 1) {
      return { opacity: 0 };
    }
    const point = toPanelPoint(
      { along: position, across: REST_ACROSS },
      layout,
    );
    return { opacity: 1, transform: toTranslation(point) };
  });

  const arrowStyle = useAnimatedStyle(() => {
    const position = along.get();
    if (position === null || (position >= 0 && position <= 1)) {
      return { opacity: 0 };
    }
    const end = { along: clamp(position, 0, 1), across: REST_ACROSS };
    const degrees = (layout.isVertical ? 0 : 90) + (position < 0 ? 180 : 0);
    return {
      opacity: 1,
      transform: [
        ...toTranslation(toPanelPoint(end, layout)),
        { rotate: `${degrees}deg` },
      ],
    };
  });

  return (
    <>
      <Animated.View
        testID={`loop-note-${slot}`}
        style={[styles.marker, ringStyle]}
      >
        <RadialGlow
          size={GLOW_SIZE}
          color={COLORS.textPrimary}
          centerOpacity={0.4}
        />
        <View style={styles.ring} />
      </Animated.View>
      <Animated.View
        testID={`loop-arrow-${slot}`}
        style={[styles.marker, arrowStyle]}
      >
        <View style={styles.arrow}>
          <ChevronUpIcon />
        </View>
      </Animated.View>
    </>
  );
}
