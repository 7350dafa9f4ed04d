import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function CloseIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M6 6l12 12M18 6 6 18" />
    </StrokeIcon>
  );
}
