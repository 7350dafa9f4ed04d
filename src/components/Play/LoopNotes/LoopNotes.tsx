import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { SLOTS } from '../../../constants/limits';
import { useAppStore, useServices } from '../../../hooks/useAppContext';
import LoopNote from '../LoopNote/LoopNote';
import type { PitchAxisProps } from '../stringDrawing.type';

/** Follows the loop's sounding notes, read from the engine on each UI frame. */
export default function LoopNotes(
  props: PitchAxisProps,
): ReactElement[] | null {
  const { getLoopPlaybackState } = useServices().audioEngine;
  const isFocused = useIsFocused();
  const isPlaying = useAppStore('looper', state => state.status === 'playing');
  const isActive = isFocused && isPlaying;
  const midiBySlot = useSharedValue<(number | null)[]>(SLOTS.map(() => null));

  const readNotes = useCallback(() => {
    'worklet';
    midiBySlot.set(getLoopPlaybackState().midiBySlot);
  }, [getLoopPlaybackState, midiBySlot]);
  const frameCallback = useFrameCallback(readNotes, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  if (!isActive) {
    return null;
  }
  return SLOTS.map(slot => (
    <LoopNote key={slot} slot={slot} midiBySlot={midiBySlot} {...props} />
  ));
}
