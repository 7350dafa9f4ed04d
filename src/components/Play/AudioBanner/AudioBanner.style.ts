import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  banner: { position: 'absolute', top: 10, left: 10, right: 10 },
});
