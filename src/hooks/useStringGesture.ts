import {
  useManualGesture,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import type { Pointer } from '../music/fingerTracking';
import type { PanelLayout } from '../types/string.type';
import { endGestureAfterLastTouch } from '../utils/endGestureAfterLastTouch';
import { toStringPosition } from '../utils/panelGeometry';
import type { FingerController } from './createFingerController';

function getChangedPointers(
  event: GestureTouchEvent,
  layout: PanelLayout,
): Pointer[] {
  'worklet';
  return event.changedTouches.map(touch => ({
    id: touch.id,
    position: toStringPosition(touch, layout),
  }));
}

function getUnchangedPointerIds(event: GestureTouchEvent): number[] {
  'worklet';
  return event.allTouches
    .map(touch => touch.id)
    .filter(id => event.changedTouches.every(touch => touch.id !== id));
}

/**
 * Passes raw touches to the controller on the UI thread. The gesture never
 * activates, because activation would cancel presses on the buttons.
 */
export function useStringGesture(
  { press, move, releaseAllExcept }: FingerController,
  layout: PanelLayout,
): ManualGesture {
  return useManualGesture({
    testID: 'string-gesture',
    onTouchesDown: event => {
      'worklet';
      // Pointer ids are reused, so a repeated down is an up and then a down.
      releaseAllExcept(getUnchangedPointerIds(event));
      press(getChangedPointers(event, layout));
    },
    onTouchesMove: event => {
      'worklet';
      releaseAllExcept(event.allTouches.map(touch => touch.id));
      move(getChangedPointers(event, layout));
    },
    onTouchesUp: event => {
      'worklet';
      releaseAllExcept(getUnchangedPointerIds(event));
      endGestureAfterLastTouch(event);
    },
    onTouchesCancel: () => {
      'worklet';
      releaseAllExcept([]);
    },
  });
}
