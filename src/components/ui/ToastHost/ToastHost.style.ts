import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export default StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: 40,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
