import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import IconTile, { type IconTileProps } from '../IconTile/IconTile';
import styles from './LabeledRow.style';

export interface RowLabelProps extends IconTileProps {
  label: string;
}

interface LabeledRowProps extends RowLabelProps {
  /** The control. With large text it wraps below the label. */
  children: ReactNode;
}

export default function LabeledRow({
  Icon,
  label,
  children,
}: LabeledRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <IconTile Icon={Icon} />
        <Text style={styles.label}>{label}</Text>
      </View>
      {children}
    </View>
  );
}
