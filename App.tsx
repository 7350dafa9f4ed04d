import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { COLORS } from './src/constants/colors';
import { AppContext } from './src/hooks/useAppContext';
import i18n from './src/localization/i18n';
import AppShell from './src/navigation/AppShell';
import RecoveryScreen from './src/screens/RecoveryScreen/RecoveryScreen';
import type { AppServices } from './src/services/AppServices';
import { createAppStores } from './src/store/appStores';

interface AppProps {
  services: AppServices;
}

export default function App({ services }: AppProps): ReactElement {
  const [context] = useState(() => ({
    services,
    stores: createAppStores(services),
  }));
  const { dialog, loopLibrary, settings } = context.stores;
  const areSettingsLoaded = useStore(settings, state => state.isLoaded);

  useEffect(() => {
    settings.getState().loadSettings();
    loopLibrary.getState().loadLibrary();
  }, [loopLibrary, settings]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AppContext value={context}>
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              onReset={dialog.getState().closeDialog}
            >
              {areSettingsLoaded && <AppShell />}
            </ErrorBoundary>
          </AppContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Continues the launch screen until the stored settings have been read.
  root: { flex: 1, backgroundColor: COLORS.background },
});
