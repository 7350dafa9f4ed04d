import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 15,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: COLORS.primaryBright,
    backgroundColor: COLORS.input,
  },
  errorBox: { borderColor: COLORS.record },
  input: {
    ...TYPOGRAPHY.rowTitle,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
  },
  counter: TYPOGRAPHY.caption,
  message: {
    ...TYPOGRAPHY.caption,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.lg,
  },
  errorText: { color: COLORS.record },
});
