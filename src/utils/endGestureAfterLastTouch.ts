import {
  GestureStateManager,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';

/** Call it from `onTouchesUp`: a manual gesture never ends by itself. */
export function endGestureAfterLastTouch(event: GestureTouchEvent): void {
  'worklet';
  if (event.numberOfTouches === 0) {
    GestureStateManager.fail(event.handlerTag);
  }
}
