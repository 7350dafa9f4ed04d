import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { IconProps } from '../../../assets/icons/StrokeIcon';
import ControlSurface from '../ControlSurface/ControlSurface';
import styles from './DialogHalo.style';

interface DialogHaloProps {
  Icon: ComponentType<IconProps>;
}

export default function DialogHalo({ Icon }: DialogHaloProps): ReactElement {
  return (
    <View style={styles.halo}>
      <ControlSurface variant="primary" />
      <Icon size={26} />
    </View>
  );
}
