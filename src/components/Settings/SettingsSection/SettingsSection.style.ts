import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  section: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rule: { flex: 1, height: 1 },
  title: TYPOGRAPHY.section,
});
