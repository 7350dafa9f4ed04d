import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { usePressSpring } from '../../../hooks/usePressSpring';
import styles from './SpringButton.style';

export interface SpringButtonProps {
  accessibilityLabel: string;
  accessibilityHint?: string;
  accessibilityValue?: { text: string };
  /** For a toggle button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  onPressOut?: () => void;
  /** Size, background, border and glow. */
  style?: StyleProp<ViewStyle>;
  /** Padding and layout of the children. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const LONG_PRESS_DELAY_MS = 400;

/**
 * The base of the round and pill buttons. React Native's `Pressable` does not fire on Android
 * while another finger is down; a non-exclusive `Touchable` does.
 */
export default function SpringButton({
  isSelected,
  isDisabled = false,
  onPressOut,
  style,
  contentStyle,
  ...touchableProps
}: SpringButtonProps): ReactElement {
  const { pressStyle, setPressed } = usePressSpring();

  function handlePressOut(): void {
    setPressed(false);
    onPressOut?.();
  }

  return (
    <Animated.View style={[style, isDisabled && styles.disabled, pressStyle]}>
      <Touchable
        {...touchableProps}
        accessible
        role="button"
        accessibilityState={{ selected: isSelected, disabled: isDisabled }}
        aria-selected={isSelected}
        aria-disabled={isDisabled}
        disabled={isDisabled}
        exclusive={false}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onPressIn={() => setPressed(true)}
        onPressOut={handlePressOut}
        style={[styles.content, contentStyle]}
      />
    </Animated.View>
  );
}
