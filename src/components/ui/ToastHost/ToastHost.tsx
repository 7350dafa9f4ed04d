import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '../../../hooks/useAppContext';
import Toast from '../Toast/Toast';
import styles from './ToastHost.style';

/** Each screen has one, because iOS presents a modal route above the root view. */
export default function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const toast = useAppStore('toast', state => state.toast);
  if (!isFocused || toast === null) {
    return null;
  }
  return (
    <View style={styles.host}>
      <Toast key={toast.id} message={t(toast.messageKey)} />
    </View>
  );
}
