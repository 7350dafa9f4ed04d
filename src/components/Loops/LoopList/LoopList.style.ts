import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export default StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  separator: { height: SPACING.md },
});
