import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { SLOTS } from '../../../constants/limits';
import { formatPitch } from '../../../music/noteNames';
import { toPanelPoint } from '../../../utils/panelGeometry';
import { layOutReadouts } from '../../../utils/readoutLayout';
import { getDotPosition } from '../../../utils/stringShape';
import PitchReadout from '../PitchReadout/PitchReadout';
import type { FingerDrawingProps } from '../stringDrawing.type';

export default function PitchReadouts({
  fingers,
  layout,
  tuning,
}: FingerDrawingProps): ReactElement[] {
  const readouts = useDerivedValue(() => {
    const currentFingers = fingers.get();
    const dots = currentFingers.map(finger =>
      toPanelPoint(getDotPosition(finger, tuning), layout),
    );
    return layOutReadouts(dots, layout).map((center, index) => ({
      slot: currentFingers[index].slot,
      text: formatPitch(currentFingers[index].outputMidi),
      center,
    }));
  });

  return SLOTS.map(slot => (
    <PitchReadout key={slot} slot={slot} readouts={readouts} />
  ));
}
