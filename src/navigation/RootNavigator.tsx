import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../constants/colors';
import SettingsSheet from '../screens/SettingsSheet/SettingsSheet';
import type { StackRoutes } from '../types/navigation.type';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.accent,
    background: COLORS.background,
    card: COLORS.tabBar,
    border: COLORS.border,
  },
};

export default function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* A `formSheet` is full-screen on an iPhone in landscape. */}
        <Stack.Screen
          name="Settings"
          component={SettingsSheet}
          options={{
            title: t('settings'),
            presentation: 'transparentModal',
            animation: 'fade',
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
