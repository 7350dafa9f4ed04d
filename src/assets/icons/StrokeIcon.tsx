import type { PropsWithChildren, ReactElement } from 'react';
import Svg from 'react-native-svg';
import { COLORS } from '../../constants/colors';

export interface IconProps {
  size?: number;
  color?: string;
}

/** The 24 × 24 canvas and stroke of all icons. Filled shapes use `currentColor`. */
export default function StrokeIcon({
  size = 22,
  color = COLORS.textPrimary,
  children,
}: PropsWithChildren<IconProps>): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      color={color}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </Svg>
  );
}
