import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRADIENTS } from '../../../constants/colors';
import GradientFill from '../GradientFill/GradientFill';
import styles from './Screen.style';

/** The screen gradient, with the content inside the top and side safe areas. */
export default function Screen({ children }: PropsWithChildren): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <GradientFill colors={GRADIENTS.screen} direction="down" />
      <View
        style={[
          styles.fill,
          { marginTop: top, marginLeft: left, marginRight: right },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
