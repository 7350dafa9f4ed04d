import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import FakeAudioEngine from '../../dev/FakeAudioEngine';
import {
  advanceFrame,
  advanceTime,
  emitAppState,
  pressControl,
  recordLoop,
  renderApp,
  createTouchAt,
} from '../support/renderApp';

jest.useFakeTimers();

const BANNER_TEXT = 'Audio unavailable — tap to retry';

async function renderWithFailingAudio() {
  const audioEngine = new FakeAudioEngine();
  audioEngine.shouldFailOnStart = true;
  return renderApp({ audioEngine });
}

describe.each([
  [
    'a call',
    engine => act(async () => engine.emitInterruption('audioFocusLoss')),
    false,
  ],
  ['the background', () => emitAppState('background'), false],
  [
    'removing headphones',
    engine => act(async () => engine.emitInterruption('headphonesRemoved')),
    true,
  ],
])('%s', (_, interrupt, isStreamKept) => {
  test('releases the live fingers', async () => {
    const { audioEngine, string } = await renderApp();
    await string.press(createTouchAt(60));
    await interrupt(audioEngine);
    await advanceFrame();
    expect(audioEngine.sentMessages.at(-1).type).toBe('off');
  });

  test('pauses the looper, also after the app is active again', async () => {
    const { audioEngine } = await renderApp();
    await recordLoop();
    await interrupt(audioEngine);
    await emitAppState('active');
    expect(audioEngine).toMatchObject({
      isRunning: true,
      isLoopPlaying: false,
    });
    expect(screen.getByLabelText('Play loop')).toBeEnabled();
  });

  test(`${isStreamKept ? 'keeps' : 'stops'} the stream`, async () => {
    const { audioEngine } = await renderApp();
    await interrupt(audioEngine);
    expect(audioEngine.isRunning).toBe(isStreamKept);
  });
});

test.each([
  ['a touch', string => string.press(createTouchAt(60))],
  ['Play', () => pressControl('Play loop')],
])('%s reopens the stream after a call', async (_, resume) => {
  const { audioEngine, string } = await renderApp();
  await recordLoop();
  await act(async () => audioEngine.emitInterruption('audioFocusLoss'));
  await resume(string);
  expect(audioEngine.isRunning).toBe(true);
});

test('an inactive app releases the fingers and keeps the loop playing', async () => {
  const { audioEngine, string } = await renderApp();
  await recordLoop();
  await string.press(createTouchAt(60));
  await emitAppState('inactive');
  await advanceFrame();
  expect(audioEngine.sentMessages.at(-1).type).toBe('off');
  expect(audioEngine.isLoopPlaying).toBe(true);
});

test('connecting headphones keeps the loop playing', async () => {
  const { audioEngine } = await renderApp();
  await recordLoop();
  await act(async () => audioEngine.emitRouteChange({ isBluetooth: false }));
  expect(audioEngine.isLoopPlaying).toBe(true);
});

test('a failed start announces the banner', async () => {
  await renderWithFailingAudio();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    BANNER_TEXT,
  );
});

test('a loop whose stream cannot open is paused', async () => {
  await renderWithFailingAudio();
  await recordLoop();
  expect(screen.getByLabelText('Play loop')).toBeEnabled();
});

test('a failed retry keeps the banner', async () => {
  await renderWithFailingAudio();
  await pressControl(BANNER_TEXT);
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('a successful retry removes the banner', async () => {
  const { audioEngine } = await renderWithFailingAudio();
  audioEngine.shouldFailOnStart = false;
  await pressControl(BANNER_TEXT);
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('a failed restart shows the banner and keeps the loop', async () => {
  const { audioEngine } = await renderApp();
  await recordLoop();
  await act(async () => audioEngine.emitOutputFailure());
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('Play loop')).toBeEnabled();
});

test('one toast explains the Bluetooth delay', async () => {
  const { audioEngine } = await renderApp();
  await act(async () => audioEngine.emitRouteChange({ isBluetooth: true }));
  expect(screen.getByText(/^Bluetooth delays the sound/)).toBeOnTheScreen();
  await advanceTime(8000);
  await act(async () => audioEngine.emitRouteChange({ isBluetooth: true }));
  expect(screen.queryByText(/^Bluetooth delays the sound/)).toBeNull();
});
