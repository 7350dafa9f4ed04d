import { StyleSheet } from 'react-native';

/** Without the bottom safe area. In portrait the label has its own line. */
export function getTabBarHeight(
  isLandscape: boolean,
  fontScale: number,
): number {
  return isLandscape ? 45 : 40 + 16 * fontScale;
}

export default StyleSheet.create({
  label: { fontSize: 12, fontWeight: '700' },
});
