import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RepeatIcon from '../assets/icons/RepeatIcon';
import WaveIcon from '../assets/icons/WaveIcon';
import { COLORS } from '../constants/colors';
import { useServices, useStores } from '../hooks/useAppContext';
import { useIsLandscape } from '../hooks/useIsLandscape';
import LoopsScreen from '../screens/LoopsScreen/LoopsScreen';
import PlayScreen from '../screens/PlayScreen/PlayScreen';
import type { TabRoutes } from '../types/navigation.type';
import styles, { getTabBarHeight } from './TabNavigator.style';

const Tab = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { audioEngine } = useServices();
  const { activeVoices, looper } = useStores();
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const height = getTabBarHeight(isLandscape, useWindowDimensions().fontScale);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: COLORS.textMuted,
        tabBarLabelPosition: isLandscape ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: height + insets.bottom },
      }}
      screenListeners={{
        tabPress: event => {
          // A press during a note is likely to be accidental.
          if (activeVoices.getState().fingers.length > 0) {
            event.preventDefault();
          }
        },
      }}
    >
      <Tab.Screen
        name="Play"
        component={PlayScreen}
        options={{
          title: t('playTab'),
          tabBarAccessibilityLabel: t('playTab'),
          tabBarIcon: WaveIcon,
        }}
      />
      <Tab.Screen
        name="Loops"
        component={LoopsScreen}
        listeners={{
          focus: () =>
            looper.getState().stopRecording(audioEngine.getMonotonicTimeMs()),
        }}
        options={{
          title: t('loopsTab'),
          tabBarAccessibilityLabel: t('loopsTab'),
          tabBarIcon: RepeatIcon,
        }}
      />
    </Tab.Navigator>
  );
}
