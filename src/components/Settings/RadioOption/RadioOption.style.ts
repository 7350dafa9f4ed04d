import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/metrics';

export default StyleSheet.create({
  option: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
