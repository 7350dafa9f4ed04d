import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export const THUMBNAIL_SIZE = { width: 128, height: 68 };

export default StyleSheet.create({
  thumbnail: { alignSelf: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1 },
});
