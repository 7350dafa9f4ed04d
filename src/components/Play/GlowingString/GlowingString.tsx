import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SLOT_COUNT } from '../../../constants/limits';
import { useStringVertices } from '../../../hooks/useStringVertices';
import {
  REST_ACROSS,
  toPanelPoint,
  toTranslation,
} from '../../../utils/panelGeometry';
import type { FingerDrawingProps } from '../stringDrawing.type';
import StringSegment from '../StringSegment/StringSegment';
import styles from './GlowingString.style';

const SEGMENT_COUNT = SLOT_COUNT + 1;

export default function GlowingString({
  fingers,
  layout,
  tuning,
}: FingerDrawingProps): ReactElement {
  const vertices = useStringVertices(fingers, tuning);
  const ends = [0, 1].map(along =>
    toPanelPoint({ along, across: REST_ACROSS }, layout),
  );

  return (
    <>
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <StringSegment
          key={index}
          index={index}
          vertices={vertices}
          layout={layout}
        />
      ))}
      {ends.map((end, index) => (
        <View
          key={index}
          style={[styles.peg, { transform: toTranslation(end) }]}
        />
      ))}
    </>
  );
}
