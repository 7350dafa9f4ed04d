import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function PlusIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Path d="M5.5 12h13M12 5.5v13" />
    </StrokeIcon>
  );
}
