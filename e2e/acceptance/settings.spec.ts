import { expect } from '@playwright/test';
import {
  computeSpread,
  measurePeak,
} from '../../__tests__/support/signalAnalysis';
import {
  captureAudio,
  captureAudioDuring,
  waitForAudio,
} from '../support/audioCapture';
import { findNotes, SILENCE_PEAK, trackPitch } from '../support/noteAnalysis';
import { test } from '../support/PreviewApp';

async function measureVibratoCents(app) {
  await app.pressNote(60);
  await waitForAudio(app.page, 600);
  const pitches = trackPitch(await captureAudio(app.page, 1000), 60);
  await app.touchscreen.lift(0);
  return (100 * computeSpread(pitches)) / 2;
}

async function measureLoopLevelDb(app) {
  await app.recordLoop(60, 400, 1100);
  return findNotes(await captureAudio(app.page, 2600))[0].levelDb;
}

test('a held note has 15 cents of vibrato by default', async ({ app }) => {
  await app.open();
  expect(Math.abs((await measureVibratoCents(app)) - 15)).toBeLessThan(1.5);
});

test('Glass without vibrato persists across a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await app.changeSettings('Glass');
  await app.setSlider('Vibrato depth', 0);
  await app.open();
  await expect(page.getByText('Glass · C3–C5')).toBeVisible();
  expect(await measureVibratoCents(app)).toBeLessThan(0.2);
});

test('a loop volume of 20% persists and plays 12 dB below the default', async ({
  app,
  page,
}) => {
  await app.open();
  const defaultLevelDb = await measureLoopLevelDb(app);
  await app.setSlider('Loop volume', 0.2);
  await app.open();
  expect((await measureLoopLevelDb(app)) - defaultLevelDb).toBeCloseTo(-12, 0);
  await app.tapAndSettle('Settings');
  await expect(page.getByText('20%')).toBeVisible();
});

test('tapping a voice plays an audition that ends by itself', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tapAndSettle('Settings');
  const audition = await captureAudioDuring(page, async () => {
    await app.tap('Hollow');
    await waitForAudio(page, 1400);
  });
  expect(measurePeak(audition)).toBeGreaterThan(0.05);
  expect(measurePeak(await captureAudio(page, 200))).toBeLessThan(SILENCE_PEAK);
});
