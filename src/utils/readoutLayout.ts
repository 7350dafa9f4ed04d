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
const COVERED_BY_FINGER_COST = 200;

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
function listDetours(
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
  const getCost = (point: Point): number => {
    if (overlapsAny(point, readouts, READOUT_CLEARANCE)) {
      return Infinity;
    }
    const isCovered = overlapsAny(point, fingers, FINGER_CLEARANCE);
    // The hand is below the finger, so a readout moves sideways before it moves down.
    const distanceDown = Math.max(point.y - finger.y, 0);
    return (
      Math.hypot(point.x - preferred.x, point.y - preferred.y) +
      2 * distanceDown +
      (isCovered ? COVERED_BY_FINGER_COST : 0)
    );
  };

  let best = preferred;
  let lowestCost = getCost(preferred);
  if (lowestCost === 0) {
    return preferred;
  }
  for (const detour of [
    ...listDetours(preferred, readouts, READOUT_CLEARANCE),
    ...listDetours(preferred, fingers, FINGER_CLEARANCE),
  ]) {
    const candidate = clampToPanel(detour, layout);
    const cost = getCost(candidate);
    if (cost < lowestCost) {
      best = candidate;
      lowestCost = cost;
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
