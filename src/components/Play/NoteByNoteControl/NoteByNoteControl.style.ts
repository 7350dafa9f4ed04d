import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  control: { ...StyleSheet.absoluteFill },
});
