import { expect } from '@playwright/test';
import { test } from '../support/PreviewApp';

for (const [reducedMotion, isStillExpected] of [
  ['reduce', true],
  ['no-preference', false],
]) {
  test(`with the motion preference "${reducedMotion}", the hint is still: ${isStillExpected}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open();
    await page.waitForTimeout(300);
    const firstFrame = await page.screenshot();
    await page.waitForTimeout(400);
    expect(firstFrame.equals(await page.screenshot())).toBe(isStillExpected);
  });
}
