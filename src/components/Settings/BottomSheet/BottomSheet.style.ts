import { StyleSheet, type ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { COLORS, GRADIENTS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export function createMarginStyle(
  insets: EdgeInsets,
  isLandscape: boolean,
): ViewStyle {
  return {
    paddingTop: insets.top + (isLandscape ? SPACING.sm : 56),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
}

const fade: ViewStyle = {
  position: 'absolute',
  left: 0,
  right: 0,
  pointerEvents: 'none',
};

export default StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  inert: { pointerEvents: 'box-only' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: GRADIENTS.sheet[0],
  },
  wideSheet: { maxWidth: 860 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingTop: 14,
    paddingBottom: 2,
  },
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    left: '50%',
    width: 40,
    height: 5,
    marginLeft: -20,
    borderRadius: RADII.round,
    backgroundColor: COLORS.borderStrong,
  },
  title: TYPOGRAPHY.title,
  body: { flexShrink: 1 },
  topFade: { ...fade, top: 0, height: SPACING.md },
  bottomFade: { ...fade, bottom: 0, height: SPACING.xl },
});
