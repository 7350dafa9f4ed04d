import type { ReactElement } from 'react';
import ControlSurface from '../ControlSurface/ControlSurface';
import SpringButton, {
  type SpringButtonProps,
} from '../SpringButton/SpringButton';
import styles from './RoundButton.style';

interface RoundButtonProps extends Omit<SpringButtonProps, 'style'> {
  isHighlighted?: boolean;
}

/** A circle, or a pill if its children are wider than a touch target. */
export default function RoundButton({
  isHighlighted = false,
  children,
  ...buttonProps
}: RoundButtonProps): ReactElement {
  return (
    <SpringButton
      {...buttonProps}
      style={[styles.button, isHighlighted && styles.highlighted]}
    >
      <ControlSurface variant={isHighlighted ? 'primary' : 'neutral'} />
      {children}
    </SpringButton>
  );
}
