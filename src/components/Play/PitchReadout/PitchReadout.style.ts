import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../../constants/typography';
import { createCenteredStyle } from '../../../utils/panelGeometry';
import { READOUT_HEIGHT, READOUT_WIDTH } from '../../../utils/readoutLayout';

export default StyleSheet.create({
  pill: { ...createCenteredStyle(READOUT_WIDTH, READOUT_HEIGHT), zIndex: 2 },
  text: {
    ...TYPOGRAPHY.button,
    position: 'absolute',
    width: READOUT_WIDTH,
    height: READOUT_HEIGHT,
    padding: 0,
    textAlign: 'center',
  },
});
