import type { ReactElement } from 'react';
import { Text } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import styles from './Toast.style';

interface ToastProps {
  message: string;
}

export default function Toast({ message }: ToastProps): ReactElement {
  const entranceStyle = useEntranceStyle();
  useAnnouncement(message);
  return (
    <Animated.View role="alert" style={[styles.toast, entranceStyle]}>
      <Text style={styles.message}>{message}</Text>
    </Animated.View>
  );
}
