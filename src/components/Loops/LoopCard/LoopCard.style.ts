import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export const THUMBNAIL_SIZES = {
  regular: { width: 84, height: 58 },
  narrow: { width: 68, height: 58 },
};

export default StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  loaded: { borderColor: COLORS.accent, backgroundColor: COLORS.control },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  texts: { flex: 1, gap: 3 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 3,
  },
  name: { ...TYPOGRAPHY.rowTitle, flexShrink: 1, maxWidth: '100%' },
  badge: {
    ...TYPOGRAPHY.smallButton,
    fontSize: 11,
    color: COLORS.background,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: RADII.round,
    backgroundColor: COLORS.accent,
  },
  details: TYPOGRAPHY.caption,
});
