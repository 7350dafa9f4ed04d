import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { IconProps } from '../../../assets/icons/StrokeIcon';
import styles from './IconTile.style';

export interface IconTileProps {
  Icon: ComponentType<IconProps>;
}

export default function IconTile({ Icon }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon size={20} />
    </View>
  );
}
