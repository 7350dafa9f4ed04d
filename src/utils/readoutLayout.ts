import type { PanelLayout, Point } from '../types/string.type';
import { clamp } from './numbers';

export const READOUT_WIDTH = 98;
export const READOUT_HEIGHT = 32;

const HEIGHT_ABOVE_FINGER = 68;
const FINGER_RADIUS = 30;
const MARGIN = 4;

/** The centers of two readouts must differ by one of these. */
const READOUT_CLEARANCE = {
  x: READOUT_WIDTH + MARGIN,
  y: READOUT_HEIGHT + MARGIN,
};
/** The centers of a readout and a finger should differ by one of these. */
const FINGER_CLEARANCE = {
  x: READOUT_WIDTH / 2 + FINGER_RADIUS,
  y: READOUT_HEIGHT / 2 + FINGER_RADIUS,
};
/** The distance that a readout moves, at most, to avoid being under a finger. */
const COVERED_BY_FINGER_COST = 400;

function clampToPanel({ x, y }: Point, layout: PanelLayout): Point {
  'worklet';
  const insetX = READOUT_WIDTH / 2 + MARGIN;
  const insetY = READOUT_HEIGHT / 2 + MARGIN;
  return {
    x: clamp(x, insetX, layout.width - insetX),
    y: clamp(y, insetY, layout.height - insetY),
  };
}

function overlapsAny(
  point: Point,
  obstacles: Point[],
  clearance: Point,
): boolean {
  'worklet';
  // The tolerance of 1 absorbs rounding in a candidate placed at the clearance.
  return obstacles.some(
    ({ x, y }) =>
      Math.abs(point.x - x) < clearance.x - 1 &&
      Math.abs(point.y - y) < clearance.y - 1,
  );
}

/** The points at which `origin`, moved along one axis, just clears an obstacle. */
function listCandidatePoints(
  origin: Point,
  obstacles: Point[],
  clearance: Point,
): Point[] {
  'worklet';
  return obstacles.flatMap(({ x, y }) => [
    { x: x + clearance.x, y: origin.y },
    { x: x - clearance.x, y: origin.y },
    { x: origin.x, y: y - clearance.y },
    { x: origin.x, y: y + clearance.y },
  ]);
}

function findReadoutCenter(
  finger: Point,
  fingers: Point[],
  readouts: Point[],
  layout: PanelLayout,
): Point {
  'worklet';
  const preferred = clampToPanel(
    { x: finger.x, y: finger.y - HEIGHT_ABOVE_FINGER },
    layout,
  );
  const coversReadout = (point: Point): boolean =>
    overlapsAny(point, readouts, READOUT_CLEARANCE);
  const coversFinger = (point: Point): boolean =>
    overlapsAny(point, fingers, FINGER_CLEARANCE);
  if (!coversReadout(preferred) && !coversFinger(preferred)) {
    return preferred;
  }

  const candidates = [
    preferred,
    ...listCandidatePoints(preferred, readouts, READOUT_CLEARANCE),
    ...listCandidatePoints(preferred, fingers, FINGER_CLEARANCE),
    ...listCandidatePoints(finger, [finger], FINGER_CLEARANCE),
  ];
  let best = preferred;
  let lowestCost = Infinity;
  for (const candidate of candidates) {
    const point = clampToPanel(candidate, layout);
    // The hand is below the finger, so a readout moves sideways before it moves down.
    const distanceCost =
      Math.hypot(point.x - preferred.x, point.y - preferred.y) +
      2 * Math.max(point.y - finger.y, 0);
    if (distanceCost < lowestCost && !coversReadout(point)) {
      const cost =
        distanceCost + (coversFinger(point) ? COVERED_BY_FINGER_COST : 0);
      if (cost < lowestCost) {
        best = point;
        lowestCost = cost;
      }
    }
  }
  return best;
}

/** Returns the center of each finger's readout, inside the panel and apart. */
export function layOutReadouts(fingers: Point[], layout: PanelLayout): Point[] {
  'worklet';
  const readouts: Point[] = [];
  for (const finger of fingers) {
    readouts.push(findReadoutCenter(finger, fingers, readouts, layout));
  }
  return readouts;
}
