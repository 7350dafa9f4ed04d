import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function ChevronUpIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="m5 15.5 7-7 7 7" strokeWidth={3} />
    </StrokeIcon>
  );
}
