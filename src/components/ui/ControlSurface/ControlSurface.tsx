import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GRADIENTS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';
import GradientFill from '../GradientFill/GradientFill';
import styles from './ControlSurface.style';

export type ControlVariant = 'neutral' | 'primary' | 'destructive';

interface ControlSurfaceProps {
  variant: ControlVariant;
  borderRadius?: number;
}

/** The fill and border of a control. It fills its parent, behind the content. */
export default function ControlSurface({
  variant,
  borderRadius = RADII.round,
}: ControlSurfaceProps): ReactElement {
  return (
    <View style={[styles.clip, { borderRadius }]}>
      {variant === 'primary' && <GradientFill colors={GRADIENTS.primary} />}
      <View style={[styles.border, styles[variant], { borderRadius }]} />
    </View>
  );
}
