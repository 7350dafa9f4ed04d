import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function PauseBarsIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M8.5 6v12M15.5 6v12" strokeWidth={3.6} />
    </StrokeIcon>
  );
}
