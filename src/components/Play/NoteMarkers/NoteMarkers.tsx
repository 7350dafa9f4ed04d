import { memo, type ReactElement } from 'react';
import Svg, { Line, Text } from 'react-native-svg';
import { COLORS } from '../../../constants/colors';
import {
  getNoteMarkers,
  selectLabeledMarkers,
  type NoteMarker,
} from '../../../music/noteMarkers';
import { formatNoteName } from '../../../music/noteNames';
import { getPositionAlongString } from '../../../music/pitchMapping';
import type { Point } from '../../../types/string.type';
import {
  getMarkerLineSpan,
  getPanelBreadth,
  getStringLength,
  REST_ACROSS,
  toPanelPoint,
} from '../../../utils/panelGeometry';
import type { PitchAxisProps } from '../stringDrawing.type';

const LINE_OPACITIES: Record<NoteMarker['kind'], number> = {
  root: 0.42,
  line: 0.17,
  tick: 0.17,
};
const TICK_LENGTH = 40;
const LABEL_FONT_SIZE = 12;
/** From the vertical center of a label to its baseline. */
const LABEL_BASELINE_OFFSET = 4;
const MIN_LABEL_SPACING = { vertical: 15, horizontal: 25 };

function NoteMarkers({ layout, tuning }: PitchAxisProps): ReactElement {
  const breadth = getPanelBreadth(layout);
  const lineSpan = getMarkerLineSpan(layout);
  const tickSpan = {
    start: REST_ACROSS - TICK_LENGTH / 2 / breadth,
    end: REST_ACROSS + TICK_LENGTH / 2 / breadth,
  };
  const labelSpacing =
    MIN_LABEL_SPACING[layout.isVertical ? 'vertical' : 'horizontal'];
  const labeledMarkers = selectLabeledMarkers(
    tuning,
    labelSpacing / getStringLength(layout),
  );

  function getPoint(midi: number, across: number): Point {
    const along = getPositionAlongString(midi, tuning);
    return toPanelPoint({ along, across }, layout);
  }

  function renderLine({ midi, kind }: NoteMarker): ReactElement {
    const span = kind === 'tick' ? tickSpan : lineSpan;
    const start = getPoint(midi, span.start);
    const end = getPoint(midi, span.end);
    return (
      <Line
        key={midi}
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={COLORS.textHighlight}
        strokeOpacity={LINE_OPACITIES[kind]}
      />
    );
  }

  function renderLabel({ midi, kind }: NoteMarker): ReactElement {
    const { x, y } = getPoint(midi, lineSpan.start / 2);
    return (
      <Text
        key={midi}
        x={x}
        y={y + LABEL_BASELINE_OFFSET}
        textAnchor="middle"
        fontSize={LABEL_FONT_SIZE}
        fontWeight={kind === 'root' ? '800' : '500'}
        fill={kind === 'root' ? COLORS.textPrimary : COLORS.textMuted}
      >
        {formatNoteName(midi)}
      </Text>
    );
  }

  return (
    <Svg width={layout.width} height={layout.height}>
      {getNoteMarkers(tuning).map(renderLine)}
      {labeledMarkers.map(renderLabel)}
    </Svg>
  );
}

export default memo(NoteMarkers);
