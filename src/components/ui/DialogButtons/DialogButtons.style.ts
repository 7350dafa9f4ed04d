import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.xs,
  },
  compactRow: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
