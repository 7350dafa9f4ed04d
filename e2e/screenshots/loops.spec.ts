import { captureOnEachDevice } from './devices';

const LONGEST_NAME = 'bassline_idea_2027_01_10_final_take_WMWM';

captureOnEachDevice('saving', async (app, captureScreen) => {
  await app.open('?storage=full');
  await app.tap('Loops');
  await captureScreen('loops-empty');
  await app.tapAndSettle('Play');
  await app.recordLoop(60, 400, 100);
  await app.tap('Save loop');
  await captureScreen('dialog-save');
  await app.page.getByTestId('loop-name-input').fill(`${LONGEST_NAME}!`);
  await captureScreen('dialog-save-too-long');
  await app.page.getByTestId('loop-name-input').fill('Riff');
  await app.tap('Save');
  await captureScreen('toast-save-failed');
});

captureOnEachDevice('the library', async (app, captureScreen) => {
  await app.open('?loopCount=1000');
  await app.tapAndSettle('Loops');
  await captureScreen('loops-long-list');
  await app.tap('Options for Intro');
  await captureScreen('dialog-menu');
  await app.tapAndSettle('Rename');
  await app.page.getByTestId('loop-name-input').fill(LONGEST_NAME);
  await captureScreen('dialog-rename');
  await app.tapAndSettle('Save');
  await app.page.getByTestId('loop-row').first().tap();
  await captureScreen('play-loaded-loop');
  await app.tapAndSettle('Loops');
  await app.swipeRow(1);
  await captureScreen('loops-loaded-and-swiped');
  await app.tap(`Options for ${LONGEST_NAME}`);
  await app.page.waitForTimeout(500);
  await app.tap('Delete');
  await captureScreen('dialog-delete');
});

captureOnEachDevice('unreadable storage', async (app, captureScreen) => {
  await app.open('?storage=unreadable');
  await app.tap('Loops');
  await captureScreen('loops-read-failed');
});
