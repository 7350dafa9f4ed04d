import { StyleSheet } from 'react-native';
import { COLORS, GLOWS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';
import { createCenteredStyle } from '../../../utils/panelGeometry';

export default StyleSheet.create({
  peg: {
    ...createCenteredStyle(13),
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: COLORS.textHighlight,
    backgroundColor: COLORS.dialog,
    boxShadow: GLOWS.primary,
  },
});
