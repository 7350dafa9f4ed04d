import { useCallback } from 'react';
import type { Settings } from '../types/settings.type';
import { useAppStore } from './useAppContext';

/** One stored setting and its setter, in the manner of `useState`. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const value = useAppStore('settings', state => state.settings[key]);
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const setValue = useCallback(
    (nextValue: Settings[Key]) => updateSettings({ [key]: nextValue }),
    [key, updateSettings],
  );
  return [value, setValue];
}
