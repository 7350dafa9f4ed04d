import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function CheckIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="m5 12.5 4.5 4.5L19 7.5" strokeWidth={3} />
    </StrokeIcon>
  );
}
