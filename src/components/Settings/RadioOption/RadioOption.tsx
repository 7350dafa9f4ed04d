import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePressSpring } from '../../../hooks/usePressSpring';
import styles from './RadioOption.style';

interface RadioOptionProps {
  accessibilityLabel: string;
  accessibilityHint?: string;
  isChecked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Uses `Pressable`, because `Touchable` does not report a checked state on iOS. */
export default function RadioOption({
  isChecked,
  style,
  ...pressableProps
}: RadioOptionProps): ReactElement {
  const { pressStyle, setPressed } = usePressSpring();
  return (
    <AnimatedPressable
      {...pressableProps}
      role="radio"
      aria-checked={isChecked}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[styles.option, style, pressStyle]}
    />
  );
}
