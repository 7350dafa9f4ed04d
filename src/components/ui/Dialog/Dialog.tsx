import type { ReactElement, ReactNode } from 'react';
import {
  Text,
  useWindowDimensions,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import styles from './Dialog.style';

interface DialogProps {
  /** Shown above the title, if the window is high enough. */
  illustration: ReactNode;
  title: string;
  message?: string;
  style?: StyleProp<ViewStyle>;
  titleStyle?: StyleProp<TextStyle>;
  children: ReactNode;
}

const MAX_WIDTH = 360;
const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 360;

/** The card of every dialog. `DialogHost` presents it. */
export default function Dialog({
  illustration,
  title,
  message,
  style,
  titleStyle,
  children,
}: DialogProps): ReactElement {
  const entranceStyle = useEntranceStyle();
  const { height, fontScale } = useWindowDimensions();
  // A screen reader does not notice one dialog replacing another in a `Modal`.
  useAnnouncement(title);
  return (
    <Animated.View
      style={[
        styles.card,
        { maxWidth: MAX_WIDTH * fontScale },
        style,
        entranceStyle,
      ]}
    >
      {height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION * fontScale && illustration}
      <Text role="heading" style={[styles.title, titleStyle]}>
        {title}
      </Text>
      {message !== undefined && <Text style={styles.message}>{message}</Text>}
      {children}
    </Animated.View>
  );
}
