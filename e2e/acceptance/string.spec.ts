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
  trackPitch,
} from '../support/noteAnalysis';
import { test } from '../support/PreviewApp';

const NOTE_NAMES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');

function parseReadout(text) {
  const [, name, octave, sign, cents] = text.match(/^(\D+)(\d) ([+−])(\d+)¢$/);
  return (
    12 * (Number(octave) + 1) +
    NOTE_NAMES.indexOf(name) +
    (sign === '+' ? cents : -cents) / 100
  );
}

async function expectTouchToPlay(app, touchedMidi, expectedReadout) {
  const signal = await captureAudioDuring(app.page, async () => {
    await waitForAudio(app.page, 50);
    await app.pressNote(touchedMidi);
    await waitForAudio(app.page, 600);
  });
  await expect(app.getReadout(0)).toHaveValue(expectedReadout);
  const [note] = findNotes(signal);
  expect(Math.abs(note.midi - parseReadout(expectedReadout))).toBeLessThan(
    0.05,
  );
}

for (const [orientation, viewport] of Object.entries({
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
})) {
  test(`the middle of the string plays C4 in ${orientation}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.open();
    await expectTouchToPlay(app, 60, 'C4 +0¢');
  });
}

test('the middle of three octaves from B2 plays F4', async ({ app }) => {
  await app.open();
  await app.changeSettings('3 octaves', 'Lowest note down');
  app.range = { lowestMidi: 47, octaveCount: 3 };
  await expectTouchToPlay(app, 65, 'F4 +0¢');
});

test('the middle of one octave from D3 plays G♯3', async ({ app }) => {
  await app.open();
  await app.changeSettings('1 octave', 'Lowest note up', 'Lowest note up');
  app.range = { lowestMidi: 50, octaveCount: 1 };
  await expectTouchToPlay(app, 56, 'G♯3 +0¢');
});

for (const { scale, settings, touchedMidi, readout } of [
  {
    scale: 'the chromatic scale',
    settings: [],
    touchedMidi: 60.4,
    readout: 'C4 +0¢',
  },
  {
    scale: 'C♯ major pentatonic',
    settings: ['Major pentatonic', 'Root note up'],
    touchedMidi: 66.4,
    readout: 'F4 +0¢',
  },
  {
    scale: 'B minor pentatonic',
    settings: ['Minor pentatonic', 'Root note down'],
    touchedMidi: 60.4,
    readout: 'B3 +0¢',
  },
]) {
  test(`Snap to ${scale} plays MIDI ${touchedMidi} as ${readout}`, async ({
    app,
  }) => {
    await app.open();
    await app.tap('Snap');
    await app.changeSettings(...settings);
    await expectTouchToPlay(app, touchedMidi, readout);
  });
}

test('a slide from end to end is one continuous glide', async ({
  app,
  page,
}) => {
  const STEP_COUNT = 160;
  await app.open();
  await app.setSlider('Vibrato depth', 0);
  const start = await app.getTouchAt(48);
  const end = await app.getTouchAt(72);
  await app.touchscreen.press(start);
  await waitForAudio(page, 200);

  const readoutPitches = [];
  const signal = await captureAudioDuring(page, async () => {
    await waitForAudio(page, 150);
    for (let step = 1; step <= STEP_COUNT; step++) {
      await app.touchscreen.move({
        ...start,
        y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
      });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      readoutPitches.push(parseReadout(await app.getReadout(0).inputValue()));
    }
    await waitForAudio(page, 300);
  });

  // One step is 0.15 semitone, and a reading can lag by a frame.
  for (const pitches of [readoutPitches, trackPitch(signal, 48)]) {
    expect(pitches[0]).toBeCloseTo(48, 0);
    expect(pitches.at(-1)).toBeCloseTo(72, 0);
    expect(Math.min(...listDifferences(pitches))).toBeGreaterThan(-0.02);
    expect(Math.max(...listDifferences(pitches))).toBeLessThan(0.32);
  }
});

test('five fingers give four dots and four tones', async ({ app, page }) => {
  const notes = [50, 53, 56, 59, 60.5];
  await app.open();
  await app.setSlider('Vibrato depth', 0);
  for (const [id, midi] of notes.entries()) {
    await app.pressNote(midi, id, 0.2 + 0.15 * id);
  }

  const signal = await captureAudio(page, 1000);
  const isAudible = notes.map(
    midi => measureToneDb(signal, convertMidiToHz(midi)) > -55,
  );
  expect(isAudible).toEqual([true, true, true, true, false]);
  for (const [slot, readout] of [
    'D3 +0¢',
    'F3 +0¢',
    'G♯3 +0¢',
    'B3 +0¢',
  ].entries()) {
    await expect(app.getReadout(slot)).toHaveValue(readout);
    await expect(page.getByTestId(`finger-dot-${slot}`)).toHaveCSS(
      'opacity',
      '1',
    );
  }
});

test('lifting the fingers removes the dots and ends the sound', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pressNote(55, 0);
  await app.pressNote(64, 1);
  await app.touchscreen.liftAll();
  await expect(page.getByTestId('finger-dot-0')).toHaveCSS('opacity', '0');
  await expect(page.getByTestId('finger-dot-1')).toHaveCSS('opacity', '0');
  await waitForAudio(page, 300);
  expect(measurePeak(await captureAudio(page, 200))).toBeLessThan(SILENCE_PEAK);
});

test('the banner retries the audio', async ({ app }) => {
  await app.open('?audio=unavailable');
  await app.tap('Audio unavailable — tap to retry');
  await expectTouchToPlay(app, 60, 'C4 +0¢');
});

for (const viewport of [
  { width: 640, height: 360 },
  { width: 568, height: 320 },
]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test('the string has at least 60% of the height', async ({ app, page }) => {
      await app.open();
      const { height } = await page.getByTestId('string-surface').boundingBox();
      expect(height / viewport.height).toBeGreaterThanOrEqual(0.6);
    });

    test('every control is at least 44 dp', async ({ app, page }) => {
      await app.open();
      await app.tapAndSettle('Settings');
      const sizes = await page
        .locator(
          '[role=button], [role=tab], [role=radio], [role=switch], [role=slider]',
        )
        .evaluateAll(controls =>
          controls.map(control =>
            Math.min(control.offsetWidth, control.offsetHeight),
          ),
        );
      expect(sizes.length).toBeGreaterThan(25);
      expect(Math.min(...sizes)).toBeGreaterThanOrEqual(44);
    });
  });
}
