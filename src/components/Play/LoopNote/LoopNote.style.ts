import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';
import { createCenteredStyle } from '../../../utils/panelGeometry';

export const GLOW_SIZE = 72;

export default StyleSheet.create({
  marker: createCenteredStyle(GLOW_SIZE),
  ring: {
    position: 'absolute',
    width: 24,
    height: 24,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: COLORS.textPrimary,
  },
  // Between the string's peg and the panel's edge.
  arrow: { transform: [{ translateY: -13 }] },
});
