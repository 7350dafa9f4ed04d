import { StyleSheet, type ViewStyle } from 'react-native';
import { RADII } from '../../../constants/metrics';
import type { PanelLayout } from '../../../types/string.type';
import {
  createCenteredStyle,
  getMarkerLineSpan,
} from '../../../utils/panelGeometry';

export const GLOW_SIZE = 190;
export const DOT_SIZE = 26;
const RING_SIZE = 58;

export function createPitchLineStyle(
  layout: PanelLayout,
  color: string,
): ViewStyle {
  const { start, end } = getMarkerLineSpan(layout);
  const size = layout.isVertical
    ? createCenteredStyle((end - start) * layout.width, 1)
    : createCenteredStyle(1, (end - start) * layout.height);
  return { ...size, backgroundColor: color };
}

export default StyleSheet.create({
  glow: createCenteredStyle(GLOW_SIZE),
  // Above the glows of the other fingers, which would tint it.
  dot: { ...createCenteredStyle(RING_SIZE), zIndex: 1 },
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.round,
    borderWidth: 2,
  },
});
