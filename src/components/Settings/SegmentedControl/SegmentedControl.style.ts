import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.panel,
    backgroundColor: COLORS.insetSurface,
  },

  fullWidthOption: { flexGrow: 1 },
  label: {
    ...TYPOGRAPHY.smallButton,
    fontWeight: '700',
    color: COLORS.textSecondary,
  },
  selectedLabel: { color: COLORS.textPrimary },
});
