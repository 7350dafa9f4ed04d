import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';

export default StyleSheet.create({
  tile: {
    borderRadius: RADII.tile,
    backgroundColor: COLORS.input,
    pointerEvents: 'none',
  },
});
