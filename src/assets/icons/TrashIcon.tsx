import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function TrashIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M4 7h16M9 7V4h6v3M6.2 7l.9 13h9.8l.9-13M10.2 11v5.5M13.8 11v5.5" />
    </StrokeIcon>
  );
}
