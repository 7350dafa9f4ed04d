import { captureOnEachDevice } from './devices';

captureOnEachDevice('fingers', async (app, captureScreen) => {
  async function captureFingers(stateName, fingers) {
    for (const [id, [midi, across]] of fingers.entries()) {
      await app.pressNote(midi, id, across);
    }
    await captureScreen(stateName);
    await app.touchscreen.liftAll();
  }

  await app.open();
  await captureScreen('play-launch');
  await captureFingers('play-1-finger', [[64.88, 0.68]]);
  await captureFingers('play-2-fingers-close', [
    [60, 0.45],
    [61.3, 0.55],
  ]);
  await captureFingers('play-3-fingers-high-end', [
    [72, 0.5],
    [70.5, 0.8],
    [69, 0.25],
  ]);
  await captureFingers('play-4-fingers', [
    [52.03, 0.38],
    [57.21, 0.6],
    [63.98, 0.42],
    [68.88, 0.62],
  ]);
  await captureFingers('play-4-fingers-close', [
    [58, 0.45],
    [59.2, 0.55],
    [60.4, 0.42],
    [61.7, 0.58],
  ]);
  await captureFingers('play-4-fingers-corners', [
    [48, 0.06],
    [48, 0.94],
    [72, 0.06],
    [72, 0.94],
  ]);
});

captureOnEachDevice('scales and ranges', async (app, captureScreen) => {
  await app.open();
  await app.playNote(60, 50);
  await app.changeSettings('1 octave', 'Lowest note up');
  await captureScreen('play-1-octave');
  await app.changeSettings('3 octaves');
  await captureScreen('play-3-octaves');
  await app.tap('Snap');
  await app.changeSettings('Theremin', 'Major pentatonic', 'Root note up');
  await captureScreen('play-major-pentatonic');
  await app.changeSettings(
    'Glass',
    '2 octaves',
    'Lowest note down',
    'Minor pentatonic',
    ...Array(4).fill('Root note down'),
  );
  await app.pressNote(57.2, 0, 0.38);
  await app.pressNote(64.3, 1, 0.66);
  await captureScreen('play-minor-pentatonic');
});

captureOnEachDevice('looper', async (app, captureScreen) => {
  await app.open();
  await app.tap('Record');
  await captureScreen('looper-waiting');
  await app.tap('Stop');
  await captureScreen('toast-too-short');
  await app.tap('Record');
  await app.pressNote(55, 0, 0.4);
  await app.pressNote(67, 1, 0.65);
  await app.page.waitForTimeout(3000);
  await captureScreen('looper-recording');
  await app.tap('Stop');
  await app.touchscreen.liftAll();
  await captureScreen('looper-playing');
  await app.tap('Loop speed');
  await captureScreen('looper-pending-speed');
  await app.page.getByText('2×', { exact: true }).waitFor();
  await captureScreen('looper-double-speed');
  await app.tap('Pause loop');
  await captureScreen('looper-paused');
  await app.tap('Clear loop');
  await captureScreen('dialog-discard');
});

captureOnEachDevice('Settings and the banner', async (app, captureScreen) => {
  await app.open('?audio=unavailable');
  await captureScreen('banner-audio');
  await app.tapAndSettle('Settings');
  await captureScreen('settings-top');
  await app.page.getByLabel('Root note up').scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
});

captureOnEachDevice('Bluetooth and recovery', async (app, captureScreen) => {
  await app.open('?audio=bluetooth');
  await captureScreen('toast-bluetooth');
  // The Settings sheet formats the vibrato rate with this method.
  await app.page.evaluate(() => delete Number.prototype.toFixed);
  await app.tap('Settings');
  await app.page.getByText('A string snapped').waitFor();
  await captureScreen('recovery');
  app.consoleProblems = app.consoleProblems.filter(
    text => !text.includes('toFixed'),
  );
});
