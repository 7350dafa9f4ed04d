import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/metrics';
import { TYPOGRAPHY } from '../../constants/typography';

export default StyleSheet.create({
  header: { paddingHorizontal: 20, paddingVertical: SPACING.lg },
  landscapeHeader: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  title: TYPOGRAPHY.screenTitle,
  count: TYPOGRAPHY.caption,
  banner: { marginHorizontal: SPACING.lg },
  loading: { flex: 1 },
});
