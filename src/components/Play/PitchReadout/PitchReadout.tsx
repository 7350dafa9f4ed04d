import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { COLORS, SLOT_COLORS } from '../../../constants/colors';
import type { Point } from '../../../types/string.type';
import { toTranslation } from '../../../utils/panelGeometry';
import { READOUT_HEIGHT, READOUT_WIDTH } from '../../../utils/readoutLayout';
import styles from './PitchReadout.style';

interface PitchReadoutProps {
  slot: number;
  readouts: DerivedValue<{ slot: number; text: string; center: Point }[]>;
}

// Neither `Text` nor SVG text can change from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export default function PitchReadout({
  slot,
  readouts,
}: PitchReadoutProps): ReactElement {
  const color = SLOT_COLORS[slot];

  const pillStyle = useAnimatedStyle(() => {
    const readout = readouts.get().find(candidate => candidate.slot === slot);
    return readout === undefined
      ? { opacity: 0 }
      : { opacity: 1, transform: toTranslation(readout.center) };
  });

  const textProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text =
      readouts.get().find(candidate => candidate.slot === slot)?.text ?? '';
    // Reanimated hands settled props to React, where `TextInput` ignores `text`.
    return { text, defaultValue: text };
  });

  return (
    <Animated.View style={[styles.pill, pillStyle]}>
      <Svg width={READOUT_WIDTH} height={READOUT_HEIGHT}>
        <Rect
          x={0.5}
          y={0.5}
          width={READOUT_WIDTH - 1}
          height={READOUT_HEIGHT - 1}
          rx={(READOUT_HEIGHT - 1) / 2}
          fill={COLORS.label}
          stroke={color}
          strokeOpacity={0.75}
        />
      </Svg>
      <AnimatedTextInput
        testID={`pitch-readout-${slot}`}
        animatedProps={textProps}
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={1.1}
        underlineColorAndroid={COLORS.transparent}
        style={[styles.text, { color }]}
      />
    </Animated.View>
  );
}
