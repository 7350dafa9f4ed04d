import { screen } from '@testing-library/react-native';
import {
  advanceFrame,
  pressControl,
  renderApp,
  resizePanel,
  createTouchAt,
} from '../support/renderApp';

jest.useFakeTimers();

function listMessages(audioEngine) {
  return audioEngine.sentMessages.map(
    ({ type, slot, midi }) => `${type} ${slot} ${Number(midi.toFixed(3))}`,
  );
}

async function getReadoutText(slot) {
  await advanceFrame();
  const readout = screen.getByTestId(`pitch-readout-${slot}`, {
    includeHiddenElements: true,
  });
  return readout.props.jestAnimatedProps.value.text;
}

test('a touch, a slide and a lift send on, move and off', async () => {
  const { audioEngine, string } = await renderApp();
  await string.press(createTouchAt(60));
  await string.move(createTouchAt(60.37));
  await string.lift(0);
  expect(listMessages(audioEngine)).toEqual([
    'on 0 60',
    'move 0 60.37',
    'off 0 60.37',
  ]);
});

test('the readout shows the note and cents of its finger', async () => {
  const { string } = await renderApp();
  await string.press(createTouchAt(68.88));
  expect(await getReadoutText(0)).toBe('A4 −12¢');
});

test('the readout is empty after its finger lifts', async () => {
  const { string } = await renderApp();
  await string.press(createTouchAt(60));
  await advanceFrame();
  await string.lift(0);
  expect(await getReadoutText(0)).toBe('');
});

test.each([
  [
    [0, 1],
    ['off 0 52', 'off 1 67'],
  ],
  [
    [1, 0],
    ['off 1 67', 'off 0 52'],
  ],
])(
  'two fingers keep their own pitches and lift in the order %j',
  async (liftOrder, expectedReleases) => {
    const { audioEngine, string } = await renderApp();
    await string.press(createTouchAt(52, 0));
    await string.press(createTouchAt(64, 1));
    await string.move(createTouchAt(67, 1));
    await string.lift(liftOrder[0]);
    await string.lift(liftOrder[1]);
    expect(listMessages(audioEngine)).toEqual([
      'on 0 52',
      'on 1 64',
      'move 1 67',
      ...expectedReleases,
    ]);
  },
);

test('a fifth finger stays silent after a slot becomes free', async () => {
  const { audioEngine, string } = await renderApp();
  await string.press(
    ...[50, 52, 54, 56, 58].map((midi, id) => createTouchAt(midi, id)),
  );
  await string.lift(0);
  await string.move(createTouchAt(70, 4));
  expect(listMessages(audioEngine)).toEqual([
    'on 0 50',
    'on 1 52',
    'on 2 54',
    'on 3 56',
    'off 0 50',
  ]);
});

test('a duplicate up and a late move send nothing', async () => {
  const { audioEngine, string } = await renderApp();
  await string.press(createTouchAt(60));
  await string.lift(0);
  await string.lift(0);
  await string.move(createTouchAt(62));
  expect(listMessages(audioEngine)).toEqual(['on 0 60', 'off 0 60']);
});

test('a repeated down acts as an up and a down', async () => {
  const { audioEngine, string } = await renderApp();
  await string.press(createTouchAt(60));
  await string.press(createTouchAt(64));
  expect(listMessages(audioEngine)).toEqual(['on 0 60', 'off 0 60', 'on 0 64']);
});

test('a finger whose up event was lost is released by the next event', async () => {
  const { audioEngine, string } = await renderApp();
  await string.press(createTouchAt(60, 0), createTouchAt(64, 1));
  string.loseTouch(0);
  await string.move(createTouchAt(65, 1));
  expect(listMessages(audioEngine).slice(2)).toEqual(['off 0 60', 'move 1 65']);
});

test('a finger that leaves the panel stays silent when it returns', async () => {
  const { audioEngine, string } = await renderApp();
  await string.press(createTouchAt(60));
  await string.move({ ...createTouchAt(60), x: -1 });
  await string.move(createTouchAt(62));
  expect(listMessages(audioEngine)).toEqual(['on 0 60', 'off 0 60']);
});

test('turning Snap on retunes a held finger at once', async () => {
  const { audioEngine, string } = await renderApp();
  await string.press(createTouchAt(60.4));
  await pressControl('Snap');
  await advanceFrame();
  expect(listMessages(audioEngine)).toEqual(['on 0 60.4', 'move 0 60']);
});

test.each([
  ['a touch cancel', string => string.cancel()],
  ['a change of size', () => resizePanel({ width: 700, height: 250 })],
  ['opening Settings', () => pressControl('Settings')],
])('%s releases every finger at its pitch', async (_, interrupt) => {
  const { audioEngine, string } = await renderApp();
  await string.press(createTouchAt(60, 0), createTouchAt(64, 1));
  await interrupt(string);
  await advanceFrame();
  expect(listMessages(audioEngine).slice(2)).toEqual(['off 0 60', 'off 1 64']);
});

test('a tab press is ignored while a finger sounds', async () => {
  const { string } = await renderApp();
  await string.press(createTouchAt(60));
  await pressControl('Loops');
  expect(screen.getByLabelText('Play')).toBeSelected();
});

test('the first touch hides the hint', async () => {
  const { string } = await renderApp();
  expect(screen.getByText('Touch and slide')).toBeOnTheScreen();
  await string.press(createTouchAt(60));
  await string.lift(0);
  expect(screen.queryByText('Touch and slide')).toBeNull();
});
