import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export const THUMBNAIL_SIZE = { width: 128, height: 68 };

export default StyleSheet.create({
  thumbnail: { alignSelf: 'center' },
  // Delete is on the left, so that a double tap on it meets the confirmation's Cancel.
  actions: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.xs,
  },
  action: { flexGrow: 1, minWidth: '45%' },
});
