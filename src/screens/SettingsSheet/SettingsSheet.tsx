import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomSheet from '../../components/Settings/BottomSheet/BottomSheet';
import SnapSection from '../../components/Settings/SnapSection/SnapSection';
import SoundSection from '../../components/Settings/SoundSection/SoundSection';
import StringSection from '../../components/Settings/StringSection/StringSection';
import VoiceSection from '../../components/Settings/VoiceSection/VoiceSection';
import ToastHost from '../../components/ui/ToastHost/ToastHost';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import styles from './SettingsSheet.style';

export default function SettingsSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();

  function leaveRoute(): void {
    // Android's back button can remove the route while the sheet slides out.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <BottomSheet
        title={t('settings')}
        closeLabel={t('closeSettings')}
        onClosed={leaveRoute}
      >
        <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <View style={[styles.columns, isLandscape && styles.sideBySide]}>
            <View style={[styles.column, isLandscape && styles.leftColumn]}>
              <VoiceSection />
              <SoundSection />
            </View>
            <View style={[styles.column, isLandscape && styles.rightColumn]}>
              <StringSection />
              <SnapSection />
            </View>
          </View>
        </ScrollView>
      </BottomSheet>
      <ToastHost />
    </>
  );
}
