import { StyleSheet } from 'react-native';
import { createCenteredStyle } from '../../../utils/panelGeometry';

export const STRIP_WIDTH = 320;
export const STRIP_HEIGHT = 28;

export default StyleSheet.create({
  segment: {
    ...createCenteredStyle(STRIP_WIDTH, STRIP_HEIGHT),
    overflow: 'hidden',
  },
});
