import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  useManualGesture,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  useAppStore,
  useServices,
  useStores,
} from '../../../hooks/useAppContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { usePressSpring } from '../../../hooks/usePressSpring';
import { endGestureAfterLastTouch } from '../../../utils/endGestureAfterLastTouch';
import styles from './RecordButton.style';

const ACTIONS = [{ name: 'activate' }];

/** Acts on touch down, timed on the UI thread, because Stop sets the rhythm. */
export default function RecordButton(): ReactElement {
  const { t } = useTranslation();
  const { getMonotonicTimeMs } = useServices().audioEngine;
  const { looper } = useStores();
  const guardDiscard = useDiscardGuard();
  const { pressStyle, setPressed } = usePressSpring();
  const isRecording = useAppStore(
    'looper',
    state => state.status === 'recording',
  );

  const toggleRecording = useCallback(
    (timeMs: number) => {
      const { status, dirty, startRecording, stopRecording } =
        looper.getState();
      if (status === 'recording') {
        stopRecording(timeMs);
      } else {
        // After a confirmation, the time of the touch is stale.
        guardDiscard('discardToRecord', () =>
          startRecording(dirty ? getMonotonicTimeMs() : timeMs),
        );
      }
    },
    [getMonotonicTimeMs, guardDiscard, looper],
  );

  const gesture = useManualGesture({
    testID: 'record-gesture',
    onTouchesDown: event => {
      'worklet';
      const isFirstTouch =
        event.allTouches.length === event.changedTouches.length;
      if (isFirstTouch) {
        scheduleOnRN(toggleRecording, getMonotonicTimeMs());
        setPressed(true);
      }
    },
    onTouchesUp: event => {
      'worklet';
      setPressed(false);
      endGestureAfterLastTouch(event);
    },
    onTouchesCancel: () => {
      'worklet';
      setPressed(false);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        accessibilityLabel={t(isRecording ? 'stop' : 'record')}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={() => toggleRecording(getMonotonicTimeMs())}
        style={[styles.button, isRecording && styles.recording, pressStyle]}
      >
        <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
      </Animated.View>
    </GestureDetector>
  );
}
