import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function SpeakerIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M3.5 9.5H7L12 5v14l-5-4.5H3.5ZM15.5 9.2a4 4 0 0 1 0 5.6M18.3 6.4a8 8 0 0 1 0 11.2" />
    </StrokeIcon>
  );
}
