import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SpeakerMutedIcon from '../../../assets/icons/SpeakerMutedIcon';
import { useAppStore } from '../../../hooks/useAppContext';
import RetryBanner from '../../ui/RetryBanner/RetryBanner';
import styles from './AudioBanner.style';

export default function AudioBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isUnavailable = useAppStore(
    'audioStatus',
    state => state.status === 'unavailable',
  );
  const startAudio = useAppStore('audioStatus', state => state.startAudio);
  if (!isUnavailable) {
    return null;
  }
  return (
    <RetryBanner
      Icon={SpeakerMutedIcon}
      message={t('audioUnavailable')}
      onRetry={startAudio}
      style={styles.banner}
    />
  );
}
