import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function NotesIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M9 17.5V6l10-2v11.5" />
      <Circle cx={6.5} cy={17.5} r={2.5} />
      <Circle cx={16.5} cy={15.5} r={2.5} />
    </StrokeIcon>
  );
}
