import { StyleSheet } from 'react-native';
import { COLORS, GRADIENTS } from '../../../constants/colors';
import { RADII } from '../../../constants/metrics';

const THUMB_SIZE = 26;
const TRACK_PADDING = 3;
export const THUMB_TRAVEL = 20;

export default StyleSheet.create({
  pressed: { opacity: 0.7 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
    backgroundColor: COLORS.track,
  },
  trackOn: { backgroundColor: GRADIENTS.primary[1] },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: COLORS.textPrimary,
  },
});
