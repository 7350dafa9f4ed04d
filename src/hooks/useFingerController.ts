import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import type { Tuning } from '../types/settings.type';
import type { PanelLayout } from '../types/string.type';
import {
  createFingerController,
  type FingerController,
} from './createFingerController';
import { useServices, useStores } from './useAppContext';

/** Connects the UI thread's fingers to the stores, and releases them when needed. */
export function useFingerController(
  layout: PanelLayout,
  tuning: Tuning,
): FingerController {
  const { audioEngine } = useServices();
  const { activeVoices, audioStatus, dialog, looper } = useStores();

  const [controller] = useState(() =>
    createFingerController(audioEngine, ({ fingers, messages }, timeMs) => {
      looper.getState().recordMessages(messages, timeMs);
      activeVoices.getState().setFingers(fingers);
      if (messages.some(({ type }) => type === 'on')) {
        audioStatus.getState().resumeAudio();
      }
    }),
  );

  const releaseAll = useCallback(
    () => scheduleOnUI(controller.releaseAllExcept, []),
    [controller],
  );

  useEffect(
    () => scheduleOnUI(controller.setTuning, tuning),
    [controller, tuning],
  );
  useEffect(releaseAll, [releaseAll, layout]);
  useFocusEffect(useCallback(() => releaseAll, [releaseAll]));
  useEffect(
    () => activeVoices.getState().onReleaseRequest(releaseAll),
    [activeVoices, releaseAll],
  );
  useEffect(
    () => dialog.subscribe(({ request }) => request !== null && releaseAll()),
    [dialog, releaseAll],
  );

  return controller;
}
