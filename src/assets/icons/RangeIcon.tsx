import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function RangeIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M3 12h18M7 8l-4 4 4 4M17 8l4 4-4 4" />
    </StrokeIcon>
  );
}
