import { StyleSheet, type ViewStyle } from 'react-native';
import { RADII } from '../../../constants/metrics';
import type { PanelLayout } from '../../../types/string.type';
import {
  createCenteredStyle,
  getMarkerLineSpan,
} from '../../../utils/panelGeometry';

export const GLOW_SIZE = 190;
export const DOT_SIZE = 26;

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
  dot: createCenteredStyle(GLOW_SIZE),
  glow: { position: 'absolute' },
  ring: { width: 58, height: 58, borderRadius: RADII.round, borderWidth: 2 },
  core: { position: 'absolute' },
});
