import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';

export default StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  item: { minHeight: 64, justifyContent: 'center', paddingVertical: 4 },
  divider: { borderTopWidth: 1, borderTopColor: COLORS.control },
});
