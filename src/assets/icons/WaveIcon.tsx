import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function WaveIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M2.5 12c2-9 6.3-9 9.5 0s7.5 9 9.5 0" />
    </StrokeIcon>
  );
}
