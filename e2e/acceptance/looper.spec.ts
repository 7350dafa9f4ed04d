import { expect } from '@playwright/test';
import {
  convertMidiToHz,
  measurePeak,
  measureToneDb,
} from '../../__tests__/support/signalAnalysis';
import {
  captureAudio,
  captureAudioDuring,
  waitForAudio,
} from '../support/audioCapture';
import {
  findNotes,
  listDifferences,
  SILENCE_PEAK,
} from '../support/noteAnalysis';
import { test } from '../support/PreviewApp';

async function getRingSeconds(page) {
  return parseFloat(await page.getByTestId('loop-progress').textContent());
}

/** Expects one note per cycle, at `midi`, with the period that the ring shows. */
async function expectRepetition(page, notes, midi) {
  const periodMs = 1000 * (await getRingSeconds(page));
  expect(notes.length).toBeGreaterThanOrEqual(2);
  for (const note of notes) {
    expect(note.midi).toBeCloseTo(midi, 1);
  }
  for (const intervalMs of listDifferences(notes.map(note => note.onsetMs))) {
    expect(Math.abs(intervalMs - periodMs)).toBeLessThanOrEqual(70);
  }
}

test('a 4 s recording plays and repeats', async ({ app, page }) => {
  await app.open();
  await app.recordLoop(57, 1000, 2900);
  await expect(page.getByLabel('Pause loop')).toBeVisible();
  expect(await getRingSeconds(page)).toBeGreaterThanOrEqual(3.9);
  expect(await getRingSeconds(page)).toBeLessThan(5);
  await expectRepetition(page, findNotes(await captureAudio(page, 10_000)), 57);
});

test('2× halves the loop and raises it an octave from the next cycle', async ({
  app,
  page,
}) => {
  await app.open();
  await app.recordLoop(57, 2000, 1900);
  const normalSeconds = await getRingSeconds(page);

  await app.tap('Loop speed');
  await expect(page.getByLabel('Loop speed')).toHaveText('1→2×');
  expect(
    measureToneDb(await captureAudio(page, 200), convertMidiToHz(57)),
  ).toBeGreaterThan(-45);

  await expect(page.getByLabel('Loop speed')).toHaveText('2×');
  expect(
    Math.abs((await getRingSeconds(page)) - normalSeconds / 2),
  ).toBeLessThan(0.11);
  await expectRepetition(page, findNotes(await captureAudio(page, 5500)), 69);
});

test('two live fingers sound together with the loop', async ({ app, page }) => {
  await app.open();
  await app.setSlider('Vibrato depth', 0);
  await app.recordLoop(52, 2500, 0);
  await app.pressNote(57, 0);
  await app.pressNote(61, 1);
  const signal = await captureAudio(page, 700);
  for (const midi of [52, 57, 61]) {
    expect(measureToneDb(signal, convertMidiToHz(midi))).toBeGreaterThan(-45);
  }
});

test('the looper controls work while a finger is on the string', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pressNote(60);
  await app.tap('Record');
  await page.waitForTimeout(500);
  await app.tap('Stop');
  await app.tap('Pause loop');
  await app.tap('Loop speed');
  await app.tap('Play loop');
  await expect(page.getByLabel('Loop speed')).toHaveText('2×');
  await expect(app.getReadout(0)).toHaveValue('C4 +0¢');
});

test('a paused loop is silent', async ({ app, page }) => {
  await app.open();
  await app.recordLoop(60, 1000, 0);
  await app.tap('Pause loop');
  await waitForAudio(page, 300);
  expect(measurePeak(await captureAudio(page, 1200))).toBeLessThan(
    SILENCE_PEAK,
  );
});

test('Record and Stop within 0.1 s give "Loop too short"', async ({
  app,
  page,
}) => {
  await app.open();
  const signal = await captureAudioDuring(page, async () => {
    await app.tap('Record');
    await app.tap('Stop');
    await expect(page.getByText('Loop too short')).toBeVisible();
    await waitForAudio(page, 300);
  });
  await expect(page.getByTestId('loop-progress')).toHaveAccessibleName(
    'No loop',
  );
  expect(measurePeak(signal)).toBe(0);
});
