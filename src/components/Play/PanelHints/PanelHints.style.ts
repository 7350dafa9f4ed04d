import { StyleSheet, type ViewStyle } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

const cardArea: ViewStyle = {
  position: 'absolute',
  left: 48,
  right: 48,
  alignItems: 'center',
  justifyContent: 'center',
};

export default StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  sideEdges: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 48,
    right: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  topAndBottomEdges: {
    position: 'absolute',
    top: 14,
    bottom: 32,
    right: 36,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  edgeLabel: {
    ...TYPOGRAPHY.section,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: COLORS.label,
    color: COLORS.textMuted,
  },
  belowDot: { ...cardArea, top: '56%', bottom: '14%' },
  aboveDot: { ...cardArea, top: SPACING.xs, minHeight: '40%' },
});
