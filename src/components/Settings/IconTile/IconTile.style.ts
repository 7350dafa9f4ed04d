import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';

export default StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: COLORS.control,
  },
});
