import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function WarningIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M12 3.5 2.5 20h19ZM12 10v4.5M12 17.2v.1" />
    </StrokeIcon>
  );
}
