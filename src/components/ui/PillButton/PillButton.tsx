import type { ComponentType, ReactElement } from 'react';
import { Text, type StyleProp, type ViewStyle } from 'react-native';
import type { IconProps } from '../../../assets/icons/StrokeIcon';
import ControlSurface, {
  type ControlVariant,
} from '../ControlSurface/ControlSurface';
import SpringButton from '../SpringButton/SpringButton';
import styles from './PillButton.style';

interface PillButtonProps {
  label: string;
  variant: ControlVariant;
  Icon?: ComponentType<IconProps>;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function PillButton({
  label,
  variant,
  Icon,
  isDisabled,
  onPress,
  style,
}: PillButtonProps): ReactElement {
  return (
    <SpringButton
      accessibilityLabel={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant === 'primary' && styles.glow, style]}
      contentStyle={styles.content}
    >
      <ControlSurface variant={variant} />
      {Icon && <Icon size={20} />}
      <Text style={styles.label}>{label}</Text>
    </SpringButton>
  );
}
