import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import styles from './SettingsCard.style';

/** Draws a divider between its children. */
export default function SettingsCard({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <View style={styles.card}>
      {Children.map(children, (child, index) => (
        <View style={[styles.item, index > 0 && styles.divider]}>{child}</View>
      ))}
    </View>
  );
}
