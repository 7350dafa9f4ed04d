import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Circle as ProgressCircle } from 'react-native-progress';
import { useShallow } from 'zustand/react/shallow';
import { COLORS } from '../../../constants/colors';
import { MAX_LOOP_LENGTH_MS } from '../../../constants/limits';
import { TOUCH_TARGET_SIZE } from '../../../constants/metrics';
import { useAppStore } from '../../../hooks/useAppContext';
import { isLooperRunning } from '../../../music/looperTransitions';
import type { LooperState } from '../../../store/looperStore';
import { formatSeconds } from '../../../utils/numbers';
import styles from './LoopRing.style';

const REFRESH_INTERVAL_MS = 66;

const APPEARANCE_BY_STATUS = {
  empty: { labelKey: 'ringEmpty', color: COLORS.transparent },
  recording: { labelKey: 'ringRecording', color: COLORS.record },
  playing: { labelKey: 'ringPlaying', color: COLORS.accent },
  paused: { labelKey: 'ringPaused', color: COLORS.textMuted },
} as const;

function selectRingState({
  status,
  recording,
  positionMs,
  activeSpeed,
}: LooperState) {
  return {
    status,
    progress: positionMs / (recording?.lengthMs ?? MAX_LOOP_LENGTH_MS),
    durationMs: recording ? recording.lengthMs / activeSpeed : positionMs,
  };
}

/** The only component that renders while a loop plays. */
export default function LoopRing(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const refreshPosition = useAppStore('looper', state => state.refreshPosition);
  const { status, progress, durationMs } = useAppStore(
    'looper',
    useShallow(selectRingState),
  );
  const isRunning = isLooperRunning(status);

  useEffect(() => {
    if (isFocused && isRunning) {
      const interval = setInterval(refreshPosition, REFRESH_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [isFocused, isRunning, refreshPosition]);

  const { labelKey, color } = APPEARANCE_BY_STATUS[status];
  const seconds = formatSeconds(durationMs);
  return (
    <View
      testID="loop-progress"
      accessible
      role="timer"
      accessibilityLabel={t(labelKey, { seconds })}
      style={styles.ring}
    >
      {/* Its own animation would run backwards at the loop's wrap. */}
      <ProgressCircle
        animated={false}
        progress={progress}
        size={TOUCH_TARGET_SIZE}
        thickness={3.5}
        borderWidth={0}
        strokeCap="round"
        color={color}
        unfilledColor={COLORS.border}
      />
      <Text
        maxFontSizeMultiplier={1}
        style={[styles.length, status === 'empty' && styles.empty]}
      >
        {t('ringSeconds', { seconds })}
      </Text>
    </View>
  );
}
