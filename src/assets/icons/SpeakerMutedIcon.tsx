import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function SpeakerMutedIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M3.5 9.5H7L12 5v14l-5-4.5H3.5ZM16 9.5l5 5M21 9.5l-5 5" />
    </StrokeIcon>
  );
}
