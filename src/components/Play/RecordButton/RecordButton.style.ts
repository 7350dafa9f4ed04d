import { StyleSheet } from 'react-native';
import { COLORS, GLOWS } from '../../../constants/colors';
import { RADII, TOUCH_TARGET_SIZE } from '../../../constants/metrics';

export default StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.control,
  },
  recording: {
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.record,
    boxShadow: GLOWS.record,
  },
  recordSymbol: {
    width: 18,
    height: 18,
    borderRadius: RADII.round,
    backgroundColor: COLORS.record,
    boxShadow: GLOWS.record,
    pointerEvents: 'none',
  },
  stopSymbol: {
    width: 15,
    height: 15,
    borderRadius: 3,
    backgroundColor: COLORS.textPrimary,
    pointerEvents: 'none',
  },
});
