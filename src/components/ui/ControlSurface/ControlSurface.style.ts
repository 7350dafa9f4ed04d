import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';

export default StyleSheet.create({
  clip: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
    zIndex: -1,
  },
  border: { flex: 1, borderWidth: 1, borderColor: COLORS.border },
  neutral: { backgroundColor: COLORS.control },
  primary: { borderColor: COLORS.borderStrong },
  destructive: { backgroundColor: COLORS.destructive },
});
