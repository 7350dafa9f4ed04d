import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export const ACTIONS_WIDTH = 160;

export default StyleSheet.create({
  area: { width: ACTIONS_WIDTH },
  buttons: { flex: 1, flexDirection: 'row' },
  button: { flex: 1, marginLeft: SPACING.sm },
  content: { gap: SPACING.xs },
  label: { ...TYPOGRAPHY.smallButton, fontSize: 12 },
});
