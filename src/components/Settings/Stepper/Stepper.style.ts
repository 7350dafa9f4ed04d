import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: {
    ...TYPOGRAPHY.button,
    minWidth: 44,
    paddingHorizontal: 4,
    color: COLORS.textHighlight,
    textAlign: 'center',
  },
  disabled: { opacity: 0.38 },
});
