import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export default StyleSheet.create({
  card: { marginBottom: 'auto' },
  fullCard: { marginTop: 72 },
  form: { gap: SPACING.md },

  rowCard: {
    maxWidth: 640,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: 6,
    paddingBottom: 10,
  },
  rowTitle: { marginLeft: SPACING.lg, fontSize: 14, textAlign: 'left' },
  rowForm: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  rowField: { flex: 1 },
});
