import { screen } from '@testing-library/react-native';
import { GRADIENTS } from '../../src/constants/colors';
import {
  advanceFrame,
  pressControl,
  recordLoop,
  renderApp,
  createTouchAt,
} from '../support/renderApp';

jest.useFakeTimers();

/** Records a loop, holds a note, and then fails to render the Settings sheet. */
async function causeRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({
    GradientView: ({ colors }) => {
      if (colors === GRADIENTS.sheet) {
        throw new Error('render failed');
      }
      return null;
    },
  });
  await recordLoop();
  await app.string.press(createTouchAt(60));
  await pressControl('Settings');
  await advanceFrame();
  return app;
}

test('a render error shows the recovery screen', async () => {
  await causeRenderError();
  expect(screen.getByText('A string snapped')).toBeOnTheScreen();
});

test('a render error stops the audio and releases the finger', async () => {
  const { audioEngine } = await causeRenderError();
  expect(audioEngine).toMatchObject({ isRunning: false, isLoopPlaying: false });
  expect(audioEngine.sentMessages.at(-1).type).toBe('off');
});

test('recovery restarts the audio and keeps the unsaved loop', async () => {
  const { audioEngine } = await causeRenderError();
  await pressControl('Back to playing');
  expect(audioEngine.isRunning).toBe(true);
  expect(screen.getByLabelText('Save loop')).toBeEnabled();
});
