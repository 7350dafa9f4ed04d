import {
  expect,
  test as baseTest,
  type CDPSession,
  type Page,
} from '@playwright/test';
import { enableAudioCapture } from './audioCapture';
import Touchscreen from './Touchscreen';

const STRING_INSET = 24;
const BUTTON_POINTER_ID = 9;
const SLIDER_THUMB_SIZE = 20;
const TRANSITION_MS = 350;

/** Runs in the page. */
function isTouchTarget(element: Element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(
    document.elementFromPoint(x + width / 2, y + height / 2),
  );
}

/** Operates the preview as a player does. */
export class PreviewApp {
  readonly touchscreen: Touchscreen;
  /** The errors and warnings that the page has logged. */
  consoleProblems: string[] = [];
  /** The range that `getTouchAt` assumes. */
  range = { lowestMidi: 48, octaveCount: 2 };

  constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {
    this.touchscreen = new Touchscreen(session);
  }

  async open(query = '') {
    await this.page.goto(`/${query}`);
    await expect(this.getReadout(0)).toBeAttached();
  }

  /** `across` runs from 0 (soft) to 1 (loud). */
  async getTouchAt(midi: number, id = 0, across = 0.5) {
    const { x, y, width, height } = await this.page
      .getByTestId('string-surface')
      .boundingBox();
    const along =
      (midi - this.range.lowestMidi) / (12 * this.range.octaveCount);
    const viewport = this.page.viewportSize();
    if (viewport.width > viewport.height) {
      const distance = STRING_INSET + along * (width - 2 * STRING_INSET);
      return { id, x: x + distance, y: y + (1 - across) * height };
    }
    const distance = STRING_INSET + along * (height - 2 * STRING_INSET);
    return { id, x: x + across * width, y: y + height - distance };
  }

  async pressNote(midi: number, id = 0, across = 0.5) {
    await this.touchscreen.press(await this.getTouchAt(midi, id, across));
  }

  async playNote(midi: number, durationMs: number) {
    await this.pressNote(midi);
    await this.page.waitForTimeout(durationMs);
    await this.touchscreen.lift(0);
  }

  /** Taps with one more finger, so that the others stay on the string. */
  async tap(label: string, holdDurationMs = 0) {
    const control = this.page.getByLabel(label, { exact: true }).last();
    await control.scrollIntoViewIfNeeded();
    // New content ignores touches for one double-tap interval.
    await expect
      .poll(() => control.evaluate(isTouchTarget), { intervals: [30] })
      .toBe(true);
    const { x, y, width, height } = await control.boundingBox();
    await this.touchscreen.press({
      id: BUTTON_POINTER_ID,
      x: x + width / 2,
      y: y + height / 2,
    });
    await this.page.waitForTimeout(holdDurationMs);
    await this.touchscreen.lift(BUTTON_POINTER_ID);
  }

  /** Taps a control that opens or closes a dialog, the sheet or a tab. */
  async tapAndSettle(label: string) {
    await this.tap(label);
    await this.page.waitForTimeout(TRANSITION_MS);
  }

  /** Taps each of `labels` in the Settings sheet, and closes it. */
  async changeSettings(...labels: string[]) {
    await this.tapAndSettle('Settings');
    for (const label of labels) {
      await this.tap(label);
    }
    await this.closeSettings();
  }

  /** Drags a slider in the Settings sheet to `fraction` of its range. */
  async setSlider(label: string, fraction: number) {
    await this.tapAndSettle('Settings');
    const { x, y, width, height } = await this.page
      .getByLabel(label)
      .boundingBox();
    const start = { id: 0, x: x + width / 2, y: y + height / 2 };
    await this.touchscreen.press(start);
    const travel = width - SLIDER_THUMB_SIZE;
    await this.touchscreen.move({
      ...start,
      x: start.x + (fraction - 0.5) * travel,
    });
    await this.touchscreen.lift(0);
    await this.closeSettings();
  }

  async closeSettings() {
    await this.tap('Close settings');
    await expect(this.page.getByLabel('Close settings')).toBeHidden();
  }

  /** Records one note followed by a rest, and leaves the loop playing. */
  async recordLoop(midi: number, noteMs: number, restMs: number) {
    await this.tap('Record');
    await this.playNote(midi, noteMs);
    await this.page.waitForTimeout(restMs);
    await this.tap('Stop');
  }

  async saveLoop(name: string) {
    await this.tapAndSettle('Save loop');
    await this.page.getByTestId('loop-name-input').fill(name);
    await this.tap('Save');
    await expect(this.page.getByTestId('loop-name-input')).toBeHidden();
  }

  async swipeRow(rowIndex: number) {
    const { x, y, width, height } = await this.page
      .getByTestId('loop-row')
      .nth(rowIndex)
      .boundingBox();
    const start = { id: 0, x: x + width - 10, y: y + height / 2 };
    await this.touchscreen.press(start);
    for (let distance = 20; distance <= 180; distance += 20) {
      await this.touchscreen.move({ ...start, x: start.x - distance });
    }
    await this.touchscreen.lift(0);
    await this.page.waitForTimeout(TRANSITION_MS);
  }

  getReadout(slot: number) {
    return this.page.getByTestId(`pitch-readout-${slot}`);
  }
}

/** Provides `app`, and fails a test whose page logs an error or a warning. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page, context }, runTest) => {
    const app = new PreviewApp(page, await context.newCDPSession(page));
    page.on('pageerror', error => app.consoleProblems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        app.consoleProblems.push(message.text());
      }
    });
    await enableAudioCapture(page);
    await runTest(app);
    expect(app.consoleProblems).toEqual([]);
  },
});
