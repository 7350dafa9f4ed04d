import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import styles from './HintCard.style';

interface HintCardProps {
  title: string;
  message?: string;
}

export default function HintCard({
  title,
  message,
}: HintCardProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.card}>
      <Text style={styles.title}>{title}</Text>
      {message !== undefined && <Text style={styles.message}>{message}</Text>}
    </View>
  );
}
