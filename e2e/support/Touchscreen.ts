import type { CDPSession } from '@playwright/test';

export interface TouchPoint {
  id: number;
  x: number;
  y: number;
}

/** Real multi-touch through the DevTools protocol. */
export default class Touchscreen {
  private readonly pointById = new Map<number, TouchPoint>();

  constructor(private readonly session: CDPSession) {}

  async press(point: TouchPoint) {
    this.pointById.set(point.id, point);
    await this.dispatchEvent('touchStart', [...this.pointById.values()]);
  }

  async move(...points: TouchPoint[]) {
    points.forEach(point => this.pointById.set(point.id, point));
    await this.dispatchEvent('touchMove', [...this.pointById.values()]);
  }

  /** `touchEnd` lifts the points that it lists. */
  async lift(id: number) {
    await this.dispatchEvent('touchEnd', [this.pointById.get(id)]);
    this.pointById.delete(id);
  }

  async liftAll() {
    for (const id of [...this.pointById.keys()]) {
      await this.lift(id);
    }
  }

  private async dispatchEvent(type, touchPoints) {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
