import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SLOT_COLORS } from '../../../constants/colors';
import { decodeContourNotes } from '../../../music/pitchContour';
import type { PitchContour } from '../../../types/loopSummary.type';
import styles from './LoopThumbnail.style';

interface LoopThumbnailProps {
  contour: PitchContour;
  width: number;
  height: number;
}

const INSET = 10;
const LINE_WIDTH = 2.2;
const GLOW_WIDTH = 6.5;
const GLOW_OPACITY = 0.16;

function createPath(
  slotContour: string,
  width: number,
  height: number,
): string {
  return decodeContourNotes(slotContour)
    .map(note => {
      const points = note.map(({ x, y }) => [
        (INSET + x * (width - 2 * INSET)).toFixed(1),
        (height - INSET - y * (height - 2 * INSET)).toFixed(1),
      ]);
      // The final segment gives a note of one column a length, so it draws a dot.
      return `M${points.join('L')}h0.1`;
    })
    .join('');
}

/** Pitch over time, with each finger in the color that it has on the string. */
export default function LoopThumbnail({
  contour,
  width,
  height,
}: LoopThumbnailProps): ReactElement {
  const lines = contour
    .map((slotContour, slot) => ({
      path: createPath(slotContour, width, height),
      color: SLOT_COLORS[slot],
    }))
    .filter(({ path }) => path !== '');

  function renderLines(strokeWidth: number, opacity: number): ReactElement[] {
    return lines.map(({ path, color }) => (
      <Path
        key={color}
        d={path}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeOpacity={opacity}
      />
    ));
  }

  return (
    <View aria-hidden style={styles.tile}>
      <Svg
        width={width}
        height={height}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {renderLines(GLOW_WIDTH, GLOW_OPACITY)}
        {renderLines(LINE_WIDTH, 1)}
      </Svg>
    </View>
  );
}
