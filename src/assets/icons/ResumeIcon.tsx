import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function ResumeIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M8 5.5v13l10.5-6.5Z" fill="currentColor" />
    </StrokeIcon>
  );
}
