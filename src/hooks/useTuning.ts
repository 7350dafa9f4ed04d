import { useShallow } from 'zustand/react/shallow';
import { selectTuning } from '../store/settingsStore';
import type { Tuning } from '../types/settings.type';
import { useAppStore } from './useAppContext';

/** The result keeps its identity while other settings change. */
export function useTuning(): Tuning {
  return useAppStore('settings', useShallow(selectTuning));
}
