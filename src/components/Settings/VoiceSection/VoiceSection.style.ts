import { StyleSheet } from 'react-native';
import { GLOWS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
  },
  wideOption: { flexBasis: '45%' },
  selected: { boxShadow: GLOWS.primary },
  check: { position: 'absolute', top: 7, right: 8 },
  name: { ...TYPOGRAPHY.smallButton, fontWeight: '700' },
});
