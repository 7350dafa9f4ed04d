import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/metrics';
import { TYPOGRAPHY } from '../../../constants/typography';

export const HALO_SIZE = 230;

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  row: { flexDirection: 'row' },
  iconArea: {
    width: 170,
    height: 170,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute' },
  tile: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 32,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.dialog,
  },
  textArea: {
    flexShrink: 1,

    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: {
    ...TYPOGRAPHY.title,
    fontSize: 19,
    lineHeight: 27,
    textAlign: 'center',
  },
  message: { ...TYPOGRAPHY.body, lineHeight: 21, textAlign: 'center' },
  action: { minWidth: 208, marginTop: SPACING.lg },
});
