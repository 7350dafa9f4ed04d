import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import StrokeIcon, { type IconProps } from './StrokeIcon';

export default function HapticsIcon(props: IconProps): ReactElement {
  return (
    <StrokeIcon {...props}>
      <Rect x={7.5} y={3.5} width={9} height={17} rx={2} />
      <Path d="M3.5 9v6M20.5 9v6" />
    </StrokeIcon>
  );
}
