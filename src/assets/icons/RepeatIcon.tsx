import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function RepeatIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M4 11.5V10a4 4 0 0 1 4-4h11.5l-3-3M20 12.5V14a4 4 0 0 1-4 4H4.5l3 3" />
    </StrokeIcon>
  );
}
