import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { AudioEngine } from './AudioEngine';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'setMany'
>;

export interface GradientViewProps {
  colors: string[];
  /** `start` and `end` are fractions of the view's width and height. */
  start: { x: number; y: number };
  end: { x: number; y: number };
  style: StyleProp<ViewStyle>;
}

/** Everything platform-specific. An entry point passes it to `App`. */
export interface AppServices {
  audioEngine: AudioEngine;
  storage: KeyValueStorage;
  playHapticTick: () => void;
  setKeepAwake: (isEnabled: boolean) => void;
  GradientView: ComponentType<GradientViewProps>;
}
