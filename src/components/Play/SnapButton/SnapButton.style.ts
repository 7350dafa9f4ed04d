import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  labeledContent: { flexDirection: 'row', gap: 7, paddingHorizontal: 14 },
  label: {
    ...TYPOGRAPHY.smallButton,
    fontSize: 13,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});
