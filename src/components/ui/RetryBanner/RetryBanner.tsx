import type { ComponentType, ReactElement } from 'react';
import { Text, type StyleProp, type ViewStyle } from 'react-native';
import type { IconProps } from '../../../assets/icons/StrokeIcon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import SpringButton from '../SpringButton/SpringButton';
import styles from './RetryBanner.style';

interface RetryBannerProps {
  Icon: ComponentType<IconProps>;
  message: string;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function RetryBanner({
  Icon,
  message,
  onRetry,
  style,
}: RetryBannerProps): ReactElement {
  useAnnouncement(message);
  return (
    <SpringButton
      accessibilityLabel={message}
      onPress={onRetry}
      style={[styles.banner, style]}
      contentStyle={styles.content}
    >
      <Icon />
      <Text style={styles.message}>{message}</Text>
    </SpringButton>
  );
}
