import { StyleSheet } from 'react-native';
import { COLORS, GLOWS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  toast: {
    maxWidth: 420,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.panel,
    backgroundColor: COLORS.toast,
    boxShadow: GLOWS.floating,
  },
  message: {
    ...TYPOGRAPHY.rowTitle,
    fontSize: 15,
    lineHeight: 20,
    color: COLORS.background,
    textAlign: 'center',
  },
});
