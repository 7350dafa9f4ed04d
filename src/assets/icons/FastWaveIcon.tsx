import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function FastWaveIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M2 12c1-8 3.6-8 5 0s3.6 8 5 0 3.6-8 5 0 4 8 5 0" />
    </StrokeIcon>
  );
}
