import { StyleSheet } from 'react-native';

export const TAB_BAR_HEIGHTS = { portrait: 56, landscape: 45 };

export default StyleSheet.create({
  label: { fontSize: 12, fontWeight: '700' },
});
