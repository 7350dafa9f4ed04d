import type { SharedValue } from 'react-native-reanimated';
import type { Tuning } from '../../types/settings.type';
import type { Finger, PanelLayout } from '../../types/string.type';

export interface PitchAxisProps {
  layout: PanelLayout;
  tuning: Tuning;
}

export interface FingerDrawingProps extends PitchAxisProps {
  fingers: SharedValue<Finger[]>;
}
