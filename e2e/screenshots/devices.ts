import type { Page } from '@playwright/test';
import { test, type PreviewApp } from '../support/PreviewApp';

const DEVICES = [
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 568, height: 320, insets: {} },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
  { width: 640, height: 360, insets: {}, fontScale: 2 },
];

/**
 * A browser has no system text size. This scales each text as a phone does,
 * with the `maxFontSizeMultiplier` that it finds in the React tree.
 */
async function applyFontScale(page: Page, fontScale: number) {
  await page.evaluate(scale => {
    for (const element of document.querySelectorAll(
      '[dir="auto"], h1, input',
    )) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      let maxScale = scale;
      for (
        let fiber = element[fiberKey], depth = 0;
        depth < 6;
        fiber = fiber.return, depth++
      ) {
        const { allowFontScaling, maxFontSizeMultiplier } =
          fiber.memoizedProps ?? {};
        maxScale = Math.min(
          maxScale,
          allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale),
        );
      }
      element.style.fontSize = element.style.lineHeight = '';
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * maxScale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * maxScale}px`;
    }
  }, fontScale);
}

type CaptureScreen = (stateName: string) => Promise<void>;

/** Runs `visitStates` on each device and writes `build/screenshots/DEVICE/STATE.png`. */
export function captureOnEachDevice(
  title: string,
  visitStates: (app: PreviewApp, captureScreen: CaptureScreen) => Promise<void>,
) {
  for (const { width, height, insets, fontScale } of DEVICES) {
    const deviceName = `${width}x${height}${fontScale ? '-large-text' : ''}`;
    test(`${title} on ${deviceName}`, async ({ app, page }) => {
      await page.setViewportSize({ width, height });
      if (fontScale) {
        await page.route('**/assets/index-*.js', async route => {
          const response = await route.fetch();
          const body = (await response.text()).replaceAll(
            'fontScale:1',
            `fontScale:${fontScale}`,
          );
          await route.fulfill({ response, body });
        });
      }
      await app.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await visitStates(app, async stateName => {
        await page.waitForTimeout(300);
        if (fontScale) {
          await applyFontScale(page, fontScale);
          await page.waitForTimeout(100);
        }
        await page.screenshot({
          path: `build/screenshots/${deviceName}/${stateName}.png`,
        });
      });
    });
  }
}
