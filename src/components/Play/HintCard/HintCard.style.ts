import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.dialog,
  },
  title: { ...TYPOGRAPHY.button, fontSize: 17, textAlign: 'center' },
  message: { ...TYPOGRAPHY.caption, textAlign: 'center' },
});
