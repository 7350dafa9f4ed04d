import type { ReactElement } from 'react';
import { View } from 'react-native';
import PlayHeader from '../../components/Play/PlayHeader/PlayHeader';
import StringPanel from '../../components/Play/StringPanel/StringPanel';
import Screen from '../../components/ui/Screen/Screen';
import ToastHost from '../../components/ui/ToastHost/ToastHost';
import { useBackGestureGuard } from '../../hooks/useBackGestureGuard';
import styles from './PlayScreen.style';

/** No ancestor of the string may scroll: on Android it would cancel the gesture. */
export default function PlayScreen(): ReactElement {
  useBackGestureGuard();
  return (
    <Screen>
      <View style={styles.content}>
        <PlayHeader />
        <StringPanel />
      </View>
      <ToastHost />
    </Screen>
  );
}
