import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export default StyleSheet.create({
  singleRowHeader: { paddingVertical: 6 },
  twoRowHeader: { gap: 10, paddingTop: SPACING.sm, paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  flexible: { flex: 1 },
  inert: { pointerEvents: 'box-only' },
});
