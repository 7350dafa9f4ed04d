import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text, View } from 'react-native';
import RepeatIcon from '../../assets/icons/RepeatIcon';
import WarningIcon from '../../assets/icons/WarningIcon';
import WaveIcon from '../../assets/icons/WaveIcon';
import LoopList from '../../components/Loops/LoopList/LoopList';
import MessageState from '../../components/ui/MessageState/MessageState';
import PillButton from '../../components/ui/PillButton/PillButton';
import RetryBanner from '../../components/ui/RetryBanner/RetryBanner';
import Screen from '../../components/ui/Screen/Screen';
import ToastHost from '../../components/ui/ToastHost/ToastHost';
import { COLORS } from '../../constants/colors';
import { useAppStore } from '../../hooks/useAppContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import styles from './LoopsScreen.style';

export default function LoopsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const status = useAppStore('loopLibrary', state => state.status);
  const loops = useAppStore('loopLibrary', state => state.loops);
  const loadLibrary = useAppStore('loopLibrary', state => state.loadLibrary);

  function renderContent(): ReactElement {
    if (loops.length > 0) {
      return <LoopList loops={loops} />;
    }
    if (status === 'loading') {
      return (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('loopsLoading')}
          size="large"
          color={COLORS.accent}
          style={styles.loading}
        />
      );
    }
    const hasFailed = status === 'failed';
    return (
      <MessageState
        Icon={RepeatIcon}
        title={t(hasFailed ? 'loopsReadFailedTitle' : 'loopsEmpty')}
      >
        <PillButton
          label={t('goToPlay')}
          variant={hasFailed ? 'neutral' : 'primary'}
          Icon={WaveIcon}
          onPress={() => navigation.navigate('Tabs', { screen: 'Play' })}
        />
      </MessageState>
    );
  }

  return (
    <Screen>
      <View style={[styles.header, isLandscape && styles.landscapeHeader]}>
        <Text role="heading" style={styles.title}>
          {t('loopsTab')}
        </Text>
        {loops.length > 0 && (
          <Text style={styles.count}>
            {t('loopsSavedCount', { loopCount: loops.length })}
          </Text>
        )}
      </View>
      {status === 'failed' && (
        <RetryBanner
          Icon={WarningIcon}
          message={t('loopsReadFailed')}
          onRetry={loadLibrary}
          style={styles.banner}
        />
      )}
      {renderContent()}
      <ToastHost />
    </Screen>
  );
}
