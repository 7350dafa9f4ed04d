import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function BookmarkIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M6.5 3.5h11v17L12 16.2l-5.5 4.3Z" />
    </StrokeIcon>
  );
}
