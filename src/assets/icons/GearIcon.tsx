import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function GearIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M9.7 5.2 10.0 2.4 14.0 2.4 14.3 5.2 16.7 6.6 19.3 5.4 21.3 9.0 19.1 10.6 19.1 13.4 21.3 15.0 19.3 18.6 16.7 17.4 14.3 18.8 14.0 21.6 10.0 21.6 9.7 18.8 7.3 17.4 4.7 18.6 2.7 15.0 4.9 13.4 4.9 10.6 2.7 9.0 4.7 5.4 7.3 6.6Z" />
      <Circle cx={12} cy={12} r={2.8} />
    </StrokeIcon>
  );
}
