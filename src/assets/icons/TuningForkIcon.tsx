import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function TuningForkIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M8 3v7a4 4 0 0 0 8 0V3M12 14v7" />
    </StrokeIcon>
  );
}
