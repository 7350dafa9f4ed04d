import { expect } from '@playwright/test';
import { captureAudio } from '../support/audioCapture';
import { findNotes } from '../support/noteAnalysis';
import { test } from '../support/PreviewApp';

const EMPTY_MESSAGE = 'No saved loops yet — record one on the Play tab.';

async function openLoopsTab(app, query = '') {
  await app.open(query);
  await app.tapAndSettle('Loops');
}

async function saveFirstLoop(app, name) {
  await app.open();
  await app.recordLoop(64, 400, 600);
  await app.saveLoop(name);
  await app.tapAndSettle('Loops');
}

test('a fresh install has no saved loops', async ({ app, page }) => {
  await openLoopsTab(app);
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(page.getByTestId('loop-row')).toHaveCount(0);
});

test('a saved and renamed loop plays after a restart', async ({
  app,
  page,
}) => {
  await saveFirstLoop(app, 'Riff');
  await app.tapAndSettle('Options for Riff');
  await app.tapAndSettle('Rename');
  await page.getByTestId('loop-name-input').fill('Intro');
  await app.tap('Save');
  await expect(page.getByTestId('loop-row')).toContainText('Intro');

  await openLoopsTab(app);
  await page.getByTestId('loop-row').filter({ hasText: 'Intro' }).tap();
  await expect(page.getByLabel('Pause loop')).toBeVisible();
  expect(findNotes(await captureAudio(page, 2500))[0].midi).toBeCloseTo(64, 1);
});

test('a deleted loop is still absent after a restart', async ({
  app,
  page,
}) => {
  await saveFirstLoop(app, 'Intro');
  await app.swipeRow(0);
  await app.tapAndSettle('Delete');
  await expect(page.getByText('Delete “Intro”?')).toBeVisible();
  await app.tap('Delete');
  await expect(page.getByTestId('loop-row')).toHaveCount(0);

  await openLoopsTab(app);
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a long press on a row offers Rename and Delete', async ({
  app,
  page,
}) => {
  await openLoopsTab(app, '?loopCount=1');
  await app.tap(
    await page.getByTestId('loop-row').getAttribute('aria-label'),
    700,
  );
  await expect(page.getByRole('button', { name: 'Rename' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
});

test('a dialog holds the keyboard focus', async ({ app, page }) => {
  await openLoopsTab(app, '?loopCount=1');
  await app.tapAndSettle('Options for Intro');
  for (let pressCount = 0; pressCount < 6; pressCount++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});
