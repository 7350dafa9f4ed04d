import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../../constants/typography';

export const STATUS_LINE_HEIGHT = 16;

export default StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  appName: { ...TYPOGRAPHY.title, marginLeft: 6, lineHeight: 26 },
  status: {
    ...TYPOGRAPHY.caption,
    marginLeft: 6,
    lineHeight: STATUS_LINE_HEIGHT,
    textAlign: 'left',
  },
});
