import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { IconProps } from '../../../assets/icons/StrokeIcon';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import ControlSurface from '../ControlSurface/ControlSurface';
import styles from './Dialog.style';

interface DialogProps {
  Icon: ComponentType<IconProps>;
  title: string;
  message?: string;
  children: ReactNode;
}

const MIN_WINDOW_HEIGHT_FOR_ICON = 360;

/** The card of every dialog. `DialogHost` presents it. */
export default function Dialog({
  Icon,
  title,
  message,
  children,
}: DialogProps): ReactElement {
  const entranceStyle = useEntranceStyle();
  const { height } = useWindowDimensions();
  return (
    <Animated.View style={[styles.card, entranceStyle]}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ICON && (
        <View style={styles.halo}>
          <ControlSurface variant="primary" />
          <Icon size={26} />
        </View>
      )}
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && <Text style={styles.message}>{message}</Text>}
      {children}
    </Animated.View>
  );
}
