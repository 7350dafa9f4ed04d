import { StyleSheet } from 'react-native';
import { GLOWS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';

export default StyleSheet.create({
  button: { borderRadius: RADII.round },
  highlighted: { boxShadow: GLOWS.primary },
});
