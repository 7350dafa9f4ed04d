import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceFrame,
  advanceTime,
  pressControl,
  pressRecordButton,
  recordLoop,
  renderApp,
  resizePanel,
  createTouchAt,
} from '../support/renderApp';
import { TouchSimulator } from '../support/touches';

jest.useFakeTimers();

const getRing = () => screen.getByTestId('loop-progress');

test('an empty looper disables Play, Clear and Save', async () => {
  await renderApp();
  for (const label of ['Play loop', 'Clear loop', 'Save loop']) {
    expect(screen.getByLabelText(label)).toBeDisabled();
  }
});

test('Record prompts for a touch until the first note', async () => {
  const { string } = await renderApp();
  await pressRecordButton();
  expect(
    screen.getByText('Touch the string to start recording'),
  ).toBeOnTheScreen();
  await string.press(createTouchAt(60));
  expect(screen.queryByText('Touch the string to start recording')).toBeNull();
});

test('Stop acts on touch down', async () => {
  const { audioEngine, string } = await renderApp();
  await pressRecordButton();
  await string.press(createTouchAt(60));
  await advanceTime(500);
  await new TouchSimulator('record-gesture').press({ id: 0, x: 22, y: 22 });
  expect(audioEngine.recording.lengthMs).toBe(500);
});

test('a screen reader can activate Record', async () => {
  await renderApp();
  fireEvent(screen.getByLabelText('Record'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
});

test('Stop leaves a held live note sounding', async () => {
  const { audioEngine, string } = await renderApp();
  await pressRecordButton();
  await string.press(createTouchAt(60));
  await advanceTime(500);
  await pressRecordButton();
  await advanceFrame();
  expect(audioEngine.sentMessages.map(({ type }) => type)).toEqual(['on']);
});

test('the recording has the snapped pitches and no fifth finger', async () => {
  const { audioEngine, string } = await renderApp();
  await pressControl('Snap');
  await advanceFrame();
  await pressRecordButton();
  await string.press(
    ...[50.3, 52.3, 54.3, 56.3, 58.3].map((midi, id) =>
      createTouchAt(midi, id),
    ),
  );
  await advanceTime(500);
  await pressRecordButton();
  const onsets = audioEngine.recording.events.filter(
    ({ type }) => type === 'on',
  );
  expect(onsets.map(({ midi }) => midi)).toEqual([50, 52, 54, 56]);
});

test.each([
  ['a touch cancel', string => string.cancel()],
  ['a rotation', () => resizePanel({ width: 700, height: 250 })],
])(
  '%s records four offs, and the recording continues',
  async (_, interrupt) => {
    const { audioEngine, string } = await renderApp();
    await pressRecordButton();
    await string.press(
      ...[50, 52, 54, 56].map((midi, id) => createTouchAt(midi, id)),
    );
    await advanceTime(300);
    await interrupt(string);
    await advanceTime(700);
    await pressRecordButton();
    const releases = audioEngine.recording.events.filter(
      ({ type, tMs }) => type === 'off' && tMs < 400,
    );
    expect(releases.map(({ midi }) => midi)).toEqual([50, 52, 54, 56]);
    expect(audioEngine.recording.lengthMs).toBeGreaterThanOrEqual(1000);
  },
);

test.each([
  ['Loops', true],
  ['Settings', false],
])(
  'opening %s during a recording ends it: %s',
  async (label, isEndExpected) => {
    const { audioEngine, string } = await renderApp();
    await pressRecordButton();
    await string.press(createTouchAt(60));
    await string.lift(0);
    await advanceTime(500);
    await pressControl(label);
    expect(audioEngine.isLoopPlaying).toBe(isEndExpected);
  },
);

test('a speed change is pending until the audio clock reports it', async () => {
  const { audioEngine } = await renderApp();
  await recordLoop(1000);
  await pressControl('Loop speed');
  await advanceTime(200);
  expect(screen.getByLabelText('Loop speed')).toHaveTextContent('1→2×');
  audioEngine.playbackState.speed = 2;
  await advanceTime(200);
  expect(screen.getByLabelText('Loop speed')).toHaveTextContent('2×');
});

test('the ring shows the effective length', async () => {
  const { audioEngine } = await renderApp();
  await recordLoop(1000);
  audioEngine.playbackState.speed = 2;
  await advanceTime(200);
  expect(getRing()).toHaveTextContent('0.5s');
});

test('the ring follows the audio clock, not the wall clock', async () => {
  const { audioEngine } = await renderApp();
  await recordLoop(1000);
  audioEngine.playbackState.positionMs = 250;
  await advanceTime(700);
  expect(getRing().findByProps({ animated: false }).props.progress).toBe(0.25);
});

test.each([
  [60, 'loop-note-1'],
  [84, 'loop-arrow-1'],
])('a loop note at MIDI %d shows %s', async (midi, testId) => {
  const { audioEngine } = await renderApp();
  await recordLoop();
  audioEngine.playbackState.midiBySlot = [null, midi, null, null];
  await advanceTime(200);
  expect(
    screen.getByTestId(testId, { includeHiddenElements: true }),
  ).toHaveAnimatedStyle({ opacity: 1 });
});

describe.each([
  ['Clear', () => pressControl('Clear loop'), 'No loop'],
  ['Record', pressRecordButton, 'Recording a loop'],
])('%s with an unsaved loop', (_, pressButton, expectedRingLabel) => {
  test('keeps the loop on Cancel', async () => {
    const { audioEngine } = await renderApp();
    await recordLoop();
    await pressButton();
    await pressControl('Cancel');
    expect(audioEngine.isLoopPlaying).toBe(true);
  });

  test('discards the loop on Delete', async () => {
    const { audioEngine } = await renderApp();
    await recordLoop();
    await pressButton();
    await pressControl('Delete');
    expect(audioEngine.recording).toBeNull();
    expect(getRing()).toHaveAccessibleName(expectedRingLabel);
  });
});

test('a dialog releases the live fingers', async () => {
  const { audioEngine, string } = await renderApp();
  await recordLoop();
  await string.press(createTouchAt(67));
  await pressControl('Clear loop');
  await advanceFrame();
  expect(audioEngine.sentMessages.at(-1)).toMatchObject({
    type: 'off',
    midi: 67,
  });
});

test('the screen stays awake only while the looper runs', async () => {
  const { setKeepAwake } = await renderApp();
  await recordLoop();
  expect(setKeepAwake).toHaveBeenLastCalledWith(true);
  await pressControl('Pause loop');
  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});
