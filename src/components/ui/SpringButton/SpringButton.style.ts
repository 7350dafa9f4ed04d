import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../../constants/metrics';

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.38 },
});
