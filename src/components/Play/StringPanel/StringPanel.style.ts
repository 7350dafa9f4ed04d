import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';

export default StyleSheet.create({
  panel: { flex: 1, borderRadius: RADII.panel, overflow: 'hidden' },
  // A border on the panel itself would offset the touch coordinates.
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
});
