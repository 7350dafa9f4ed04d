import { StyleSheet } from 'react-native';
import { GLOWS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';

export default StyleSheet.create({
  halo: {
    width: 56,
    height: 56,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    boxShadow: GLOWS.primary,
  },
});
