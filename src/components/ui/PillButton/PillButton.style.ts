import { StyleSheet } from 'react-native';
import { GLOWS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  button: { borderRadius: RADII.round },
  glow: { boxShadow: GLOWS.primary },
  content: {
    // Yoga would grow it to all the height offered to the button.
    flexGrow: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  label: { ...TYPOGRAPHY.button, flexShrink: 1, textAlign: 'center' },
});
