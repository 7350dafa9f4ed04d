import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/metrics';

export default StyleSheet.create({
  list: { borderTopWidth: 1, borderTopColor: COLORS.transparent },
  scrolledList: { borderTopColor: COLORS.border },
  content: { paddingBottom: SPACING.lg },
  separator: { height: SPACING.md },
});
