import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export interface Touch {
  id: number;
  x: number;
  y: number;
}

const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

/** Sends raw touch events to a gesture, which the library's utilities cannot do. */
export class TouchSimulator {
  private readonly touchById = new Map<number, Touch>();

  constructor(private readonly gestureTestId: string) {}

  get touchIds() {
    return [...this.touchById.keys()];
  }

  async press(...touches: Touch[]) {
    touches.forEach(touch => this.touchById.set(touch.id, touch));
    await this.dispatchEvent('down', touches);
  }

  async move(...touches: Touch[]) {
    touches.forEach(touch => this.touchById.set(touch.id, touch));
    await this.dispatchEvent('move', touches);
  }

  async lift(id: number) {
    const touch = this.touchById.get(id) ?? { id, x: 0, y: 0 };
    this.touchById.set(id, touch);
    await this.dispatchEvent('up', [touch]);
    this.touchById.delete(id);
  }

  async cancel() {
    await this.dispatchEvent('cancel', [...this.touchById.values()]);
    this.touchById.clear();
  }

  /** Simulates an up event that the platform never delivered. */
  loseTouch(id: number) {
    this.touchById.delete(id);
  }

  private async dispatchEvent(
    type: keyof typeof EVENT_TYPES,
    changedTouches: Touch[],
  ) {
    const gesture = getByGestureTestId(this.gestureTestId);
    const allTouches = [...this.touchById.values()];
    await act(async () => {
      gesture.detectorCallbacks.jsEventHandler({
        handlerTag: gesture.handlerTag,
        eventType: EVENT_TYPES[type],
        state: State.BEGAN,
        numberOfTouches: allTouches.length - (type === 'up' ? 1 : 0),
        changedTouches,
        allTouches,
      });
    });
  }
}
