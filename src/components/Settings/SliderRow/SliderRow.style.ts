import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: { flex: 1, paddingTop: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  label: { ...TYPOGRAPHY.row, flexShrink: 1 },
  value: {
    ...TYPOGRAPHY.rowTitle,
    flexShrink: 0,
    fontSize: 15,
    color: COLORS.textHighlight,
  },
  slider: { height: TOUCH_TARGET_SIZE, marginTop: -6, marginBottom: -2 },
});
