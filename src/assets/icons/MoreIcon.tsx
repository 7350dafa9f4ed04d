import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function MoreIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M12 5.5v.01M12 12v.01M12 18.5v.01" strokeWidth={3.4} />
    </StrokeIcon>
  );
}
