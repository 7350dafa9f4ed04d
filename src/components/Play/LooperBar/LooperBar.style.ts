import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';

export default StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    padding: 5,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.insetSurface,
  },
  dirtyDot: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 11,
    height: 11,
    borderRadius: RADII.round,
    backgroundColor: COLORS.accent,
    pointerEvents: 'none',
  },
});
