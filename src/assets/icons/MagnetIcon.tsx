import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function MagnetIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M5 4h4.5v8.5a2.5 2.5 0 0 0 5 0V4H19v8.5a7 7 0 0 1-14 0ZM5 8.5h4.5M14.5 8.5H19" />
    </StrokeIcon>
  );
}
