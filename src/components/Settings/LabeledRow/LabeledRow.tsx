import type { ReactElement, ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import IconTile, { type IconTileProps } from '../IconTile/IconTile';
import styles from './LabeledRow.style';

export interface RowLabelProps extends IconTileProps {
  label: string;
}

interface LabeledRowProps extends RowLabelProps {
  /** The control. With large text it wraps below the label. */
  children: ReactNode;
}

const MIN_TITLE_WIDTH = 110;

export default function LabeledRow({
  Icon,
  label,
  children,
}: LabeledRowProps): ReactElement {
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.title, { flexBasis }]}>
        <IconTile Icon={Icon} />
        <Text style={styles.label}>{label}</Text>
      </View>
      {children}
    </View>
  );
}
