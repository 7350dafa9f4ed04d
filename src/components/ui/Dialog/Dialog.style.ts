import { StyleSheet } from 'react-native';
import { COLORS, GLOWS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  card: {
    width: '100%',

    gap: SPACING.md,
    padding: 22,
    borderRadius: RADII.panel,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.dialog,
    boxShadow: GLOWS.dialog,
  },
  title: { ...TYPOGRAPHY.title, fontSize: 21, textAlign: 'center' },
  message: { ...TYPOGRAPHY.body, textAlign: 'center' },
});
