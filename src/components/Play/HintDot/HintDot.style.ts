import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';
import { createCenteredStyle } from '../../../utils/panelGeometry';

export const GLOW_SIZE = 130;

export default StyleSheet.create({
  dot: createCenteredStyle(GLOW_SIZE),
  ring: {
    position: 'absolute',
    padding: 14,
    borderRadius: RADII.round,
    borderWidth: 1.5,
    borderColor: COLORS.borderStrong,
  },
  core: {
    width: 18,
    height: 18,
    borderRadius: RADII.round,
    backgroundColor: COLORS.textPrimary,
  },
});
