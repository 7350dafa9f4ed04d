import type { Settings } from '../types/settings.type';

export const DEFAULT_SETTINGS: Settings = {
  voiceId: 'buzzy',
  vibratoDepthCents: 15,
  vibratoRateHz: 5.5,
  loopVolume: 0.8,
  rangeOctaves: 2,
  lowestMidi: 48,
  snapEnabled: false,
  snapScale: 'chromatic',
  snapRoot: 0,
  hapticsEnabled: true,
  loopSpeed: 1,
};

export interface SettingRange {
  min: number;
  max: number;
  step: number;
}

export const SETTING_RANGES = {
  vibratoDepthCents: { min: 0, max: 50, step: 1 },
  vibratoRateHz: { min: 3, max: 8, step: 0.1 },
  loopVolume: { min: 0, max: 1, step: 0.01 },
  rangeOctaves: { min: 1, max: 3, step: 1 },
  lowestMidi: { min: 36, max: 72, step: 1 },
  snapRoot: { min: 0, max: 11, step: 1 },
} satisfies Partial<Record<keyof Settings, SettingRange>>;
