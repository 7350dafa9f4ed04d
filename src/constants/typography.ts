import type { TextStyle } from 'react-native';
import { COLORS } from './colors';

function createTextStyle(
  fontSize: number,
  fontWeight: TextStyle['fontWeight'],
  color: string,
): TextStyle {
  return { fontSize, fontWeight, color, fontVariant: ['tabular-nums'] };
}

export const TYPOGRAPHY = {
  screenTitle: createTextStyle(28, '900', COLORS.textPrimary),
  title: createTextStyle(22, '900', COLORS.textPrimary),
  rowTitle: createTextStyle(17, '700', COLORS.textPrimary),
  row: createTextStyle(16, '600', COLORS.textPrimary),
  button: createTextStyle(16, '800', COLORS.textPrimary),
  smallButton: createTextStyle(14, '800', COLORS.textPrimary),
  body: createTextStyle(15, '500', COLORS.textSecondary),
  caption: createTextStyle(13, '500', COLORS.textSecondary),
  section: {
    ...createTextStyle(11, '800', COLORS.textHighlight),
    letterSpacing: 2.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
