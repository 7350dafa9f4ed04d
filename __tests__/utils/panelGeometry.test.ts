import { toPanelPoint, toStringPosition } from '../../src/utils/panelGeometry';

const PORTRAIT = { width: 300, height: 648, isVertical: true };
const LANDSCAPE = { width: 648, height: 300, isVertical: false };

describe.each([
  [
    'bottom left in portrait',
    PORTRAIT,
    { x: 0, y: 624 },
    { along: 0, across: 0 },
  ],
  [
    'top right in portrait',
    PORTRAIT,
    { x: 300, y: 24 },
    { along: 1, across: 1 },
  ],
  [
    'bottom left in landscape',
    LANDSCAPE,
    { x: 24, y: 300 },
    { along: 0, across: 0 },
  ],
  [
    'top right in landscape',
    LANDSCAPE,
    { x: 624, y: 0 },
    { along: 1, across: 1 },
  ],
])('%s', (_, layout, point, position) => {
  test('maps to its end of the string', () => {
    expect(toStringPosition(point, layout)).toEqual(position);
  });

  test('is drawn where it is touched', () => {
    expect(toPanelPoint(position, layout)).toEqual(point);
  });
});

test('a touch in the margin plays the end note', () => {
  expect(toStringPosition({ x: 640, y: 150 }, LANDSCAPE).along).toBe(1);
});

test.each([
  { x: -1, y: 150 },
  { x: 649, y: 150 },
  { x: 300, y: -1 },
  { x: 300, y: 301 },
])('the point %j is outside the panel', point => {
  expect(toStringPosition(point, LANDSCAPE)).toBeNull();
});
