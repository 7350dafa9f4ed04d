import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useAppStore } from '../../../hooks/useAppContext';
import type { PanelLayout } from '../../../types/string.type';
import HintCard from '../HintCard/HintCard';
import HintDot from '../HintDot/HintDot';
import styles from './PanelHints.style';

interface PanelHintsProps {
  layout: PanelLayout;
}

export default function PanelHints({
  layout,
}: PanelHintsProps): ReactElement | null {
  const { t } = useTranslation();
  const hasPlayed = useAppStore('activeVoices', state => state.hasPlayed);
  const isWaitingForFirstNote = useAppStore(
    'looper',
    state => state.isWaitingForFirstNote,
  );
  const isBannerShown = useAppStore(
    'audioStatus',
    state => state.status === 'unavailable',
  );
  const isToastShown = useAppStore('toast', state => state.toast !== null);
  const isFirstTouchHintDue = !hasPlayed && !isBannerShown && !isToastShown;
  if (!isFirstTouchHintDue && !isWaitingForFirstNote) {
    return null;
  }

  const { isVertical } = layout;
  return (
    <View style={styles.overlay}>
      <HintDot layout={layout} />
      {!isWaitingForFirstNote && (
        <View
          style={isVertical ? styles.sideEdges : styles.topAndBottomEdges}
          aria-hidden
        >
          <Text style={styles.edgeLabel}>{t('soft')}</Text>
          <Text style={styles.edgeLabel}>{t('loud')}</Text>
        </View>
      )}
      <View style={isVertical ? styles.belowDot : styles.aboveDot}>
        {isWaitingForFirstNote ? (
          <HintCard title={t('recordingPrompt')} />
        ) : (
          <HintCard
            title={t('firstTouchTitle')}
            message={t('firstTouchMessage')}
          />
        )}
      </View>
    </View>
  );
}
