import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/metrics';

export default StyleSheet.create({
  content: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
