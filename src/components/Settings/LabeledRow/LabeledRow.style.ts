import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { ...TYPOGRAPHY.row, flexShrink: 1 },
});
