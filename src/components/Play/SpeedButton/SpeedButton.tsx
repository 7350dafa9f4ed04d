import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { FIXED_CONTROL_MAX_FONT_SCALE } from '../../../constants/metrics';
import { useAppStore } from '../../../hooks/useAppContext';
import { useSetting } from '../../../hooks/useSetting';
import RoundButton from '../../ui/RoundButton/RoundButton';
import styles from './SpeedButton.style';

export default function SpeedButton(): ReactElement {
  const { t } = useTranslation();
  const [speed, setSpeed] = useSetting('loopSpeed');
  const activeSpeed = useAppStore('looper', state =>
    state.recording === null ? speed : state.activeSpeed,
  );
  const isPending = activeSpeed !== speed;
  const spokenSpeed = t(`spokenSpeed${speed}`);

  return (
    <RoundButton
      accessibilityLabel={t('loopSpeed')}
      accessibilityValue={{
        text: isPending
          ? t('spokenPendingSpeed', { speed: spokenSpeed })
          : spokenSpeed,
      }}
      isHighlighted={speed === 2 && !isPending}
      onPress={() => setSpeed(speed === 1 ? 2 : 1)}
      contentStyle={styles.content}
    >
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
        style={[styles.label, isPending && styles.pending]}
      >
        {isPending
          ? t('pendingSpeedValue', { activeSpeed, speed })
          : t('speedValue', { speed })}
      </Text>
    </RoundButton>
  );
}
