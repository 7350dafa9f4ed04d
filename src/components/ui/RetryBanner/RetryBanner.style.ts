import { StyleSheet } from 'react-native';
import { COLORS, GLOWS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  banner: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.record,
    backgroundColor: COLORS.errorSurface,
    boxShadow: GLOWS.floating,
  },
  content: {
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  message: { ...TYPOGRAPHY.row, flexShrink: 1, fontSize: 15 },
});
