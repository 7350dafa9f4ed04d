import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../../constants/metrics';
import { useSetting } from '../../../hooks/useSetting';
import LabeledRow, { type RowLabelProps } from '../LabeledRow/LabeledRow';
import styles, { THUMB_TRAVEL } from './SwitchRow.style';

interface SwitchRowProps extends RowLabelProps {
  settingKey: 'hapticsEnabled' | 'snapEnabled';
}

/** Uses `Pressable`, because `Touchable` does not report a switch's state on iOS. */
export default function SwitchRow({
  settingKey,
  ...labelProps
}: SwitchRowProps): ReactElement {
  const [isOn, setOn] = useSetting(settingKey);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Pressable
      role="switch"
      accessibilityLabel={labelProps.label}
      aria-checked={isOn}
      onPress={() => setOn(!isOn)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <LabeledRow {...labelProps}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </LabeledRow>
    </Pressable>
  );
}
