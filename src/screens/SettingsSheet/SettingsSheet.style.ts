import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/metrics';

export default StyleSheet.create({
  columns: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  sideBySide: { flexDirection: 'row' },
  column: { gap: SPACING.lg },
  leftColumn: { flexBasis: '50%', flexShrink: 1 },
  // Wide enough for a label beside a stepper on the smallest phone.
  rightColumn: { flexBasis: '50%', flexShrink: 1, minWidth: 284 },
});
