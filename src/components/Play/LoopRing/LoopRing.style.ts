import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { TYPOGRAPHY } from '../../../constants/typography';

export default StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  length: {
    ...TYPOGRAPHY.smallButton,
    position: 'absolute',
    fontSize: 11.5,
    letterSpacing: -0.2,
  },
  empty: { color: COLORS.textMuted },
});
