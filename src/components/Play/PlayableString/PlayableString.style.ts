import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  drawing: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
  },
  touchArea: { flex: 1 },
});
