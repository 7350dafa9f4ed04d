import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientViewProps } from '../../src/services/AppServices';

/** Stands in for react-native-linear-gradient, which has no browser version. */
export default function PreviewGradient({
  colors,
  start,
  end,
  style,
}: GradientViewProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${colors.join(', ')})`;
  return <View style={[style, { backgroundImage } as ViewStyle]} />;
}
