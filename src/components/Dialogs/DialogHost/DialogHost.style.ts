import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/metrics';

export default StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'box-only' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
