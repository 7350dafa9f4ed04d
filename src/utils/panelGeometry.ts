// Low notes are on the left of a horizontal string and at the bottom of a
// vertical one. Soft is at the bottom of the first and on the left of the second.

import type { ViewStyle } from 'react-native';
import type { PanelLayout, Point, StringPosition } from '../types/string.type';
import { clamp } from './numbers';

/** The string ends this far inside the panel, clear of system edge gestures. */
const STRING_INSET = 24;

/** The cross-axis position of the string at rest. */
export const REST_ACROSS = 0.5;

export function getStringLength(layout: PanelLayout): number {
  'worklet';
  return (layout.isVertical ? layout.height : layout.width) - 2 * STRING_INSET;
}

/** Returns null for a point outside the panel. */
export function toStringPosition(
  { x, y }: Point,
  layout: PanelLayout,
): StringPosition | null {
  'worklet';
  const { width, height, isVertical } = layout;
  if (x < 0 || x > width || y < 0 || y > height) {
    return null;
  }
  const distance = (isVertical ? height - y : x) - STRING_INSET;
  return {
    along: clamp(distance / getStringLength(layout), 0, 1),
    across: isVertical ? x / width : 1 - y / height,
  };
}

export function toPanelPoint(
  { along, across }: StringPosition,
  layout: PanelLayout,
): Point {
  'worklet';
  const distance = STRING_INSET + along * getStringLength(layout);
  return layout.isVertical
    ? { x: across * layout.width, y: layout.height - distance }
    : { x: distance, y: (1 - across) * layout.height };
}

export function getPanelBreadth(layout: PanelLayout): number {
  return layout.isVertical ? layout.width : layout.height;
}

/** The cross-axis extent of a marker's line. Its label is before `start`. */
export function getMarkerLineSpan(layout: PanelLayout): {
  start: number;
  end: number;
} {
  const breadth = getPanelBreadth(layout);
  const labelBreadth = layout.isVertical ? 48 : 32;
  return { start: labelBreadth / breadth, end: 1 - 14 / breadth };
}

export function toTranslation({
  x,
  y,
}: Point): [{ translateX: number }, { translateY: number }] {
  'worklet';
  return [{ translateX: x }, { translateY: y }];
}

/** The style of a view whose center is the point that it is translated to. */
export function createCenteredStyle(
  width: number,
  height: number = width,
): ViewStyle {
  return {
    position: 'absolute',
    left: -width / 2,
    top: -height / 2,
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
