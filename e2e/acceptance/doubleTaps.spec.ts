// Each test taps a second time on what the first tap has revealed.

import { expect } from '@playwright/test';
import { test } from '../support/PreviewApp';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function tapTwice(page, firstPoint, secondPoint) {
  await page.touchscreen.tap(firstPoint.x, firstPoint.y);
  await page.waitForTimeout(60);
  await page.touchscreen.tap(secondPoint.x, secondPoint.y);
  await page.waitForTimeout(700);
}

/** Returns the centers of the swiped row's Delete and of the dialog's Delete. */
async function openDeleteDialog(app) {
  await app.open('?loopCount=8');
  await app.tapAndSettle('Loops');
  await app.swipeRow(0);
  const rowButton = await getCenter(
    app.page.getByLabel('Delete', { exact: true }),
  );
  await app.tapAndSettle('Delete');
  return {
    rowButton,
    dialogButton: await getCenter(
      app.page.getByRole('dialog').getByLabel('Delete'),
    ),
  };
}

test('a double tap does not confirm a deletion', async ({ app, page }) => {
  const { rowButton, dialogButton } = await openDeleteDialog(app);
  await app.tapAndSettle('Cancel');
  await app.swipeRow(0);
  await tapTwice(page, rowButton, dialogButton);
  await expect(page.getByText('Delete “Intro”?')).toBeVisible();
});

test("a double tap on a dialog's button does not open the row beneath", async ({
  app,
  page,
}) => {
  const { dialogButton } = await openDeleteDialog(app);
  await tapTwice(page, dialogButton, dialogButton);
  await expect(page.getByText('7 saved')).toBeVisible();
  await expect(page.getByTestId('loop-progress')).toHaveAttribute(
    'aria-label',
    'No loop',
  );
});

test('a double tap on a saved loop does not press Record', async ({
  app,
  page,
}) => {
  await app.open('?loopCount=1');
  const recordButton = await getCenter(
    page.getByLabel('Record', { exact: true }),
  );
  await app.tapAndSettle('Loops');
  await tapTwice(
    page,
    await getCenter(page.getByTestId('loop-row')),
    recordButton,
  );
  await expect(page.getByLabel('Pause loop')).toBeVisible();
});

test('a double tap on the gear leaves Settings open', async ({ app, page }) => {
  await app.open();
  const gear = await getCenter(page.getByLabel('Settings'));
  await tapTwice(page, gear, gear);
  await expect(page.getByLabel('Close settings')).toBeVisible();
});
