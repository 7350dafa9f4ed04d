import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { TOUCH_TARGET_SIZE } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  content: { width: TOUCH_TARGET_SIZE },
  label: { ...TYPOGRAPHY.smallButton, fontSize: 15 },
  pending: { fontSize: 12, letterSpacing: -0.4, color: COLORS.accent },
});
