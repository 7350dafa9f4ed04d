import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function PencilIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="m4 20 1-4.6L16.4 4 20 7.6 8.6 19ZM13.8 6.6l3.6 3.6" />
    </StrokeIcon>
  );
}
