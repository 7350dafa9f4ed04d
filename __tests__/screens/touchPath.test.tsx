import { listRendersDuring } from '../support/renderCounts';
import { screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import {
  advanceFrame,
  advanceTime,
  pressControl,
  pressRecordButton,
  recordLoop,
  renderApp,
  createTouchAt,
} from '../support/renderApp';

jest.useFakeTimers();

const createChord = offset =>
  [50, 55, 60, 65].map((midi, id) => createTouchAt(midi + offset, id));

async function slideChord(string) {
  for (let moveIndex = 1; moveIndex <= 10; moveIndex++) {
    await string.move(...createChord(moveIndex * 0.3));
    await advanceFrame();
  }
}

test('a four-finger slide renders no component', async () => {
  const { string } = await renderApp();
  await string.press(...createChord(0));
  expect(await listRendersDuring(() => slideChord(string))).toEqual([]);
});

test('a slide during a recording renders only the ring', async () => {
  const { string } = await renderApp();
  await pressRecordButton();
  await string.press(...createChord(0));
  expect(new Set(await listRendersDuring(() => slideChord(string)))).toEqual(
    new Set(['LoopRing']),
  );
});

test('loop playback renders only the ring', async () => {
  const { audioEngine } = await renderApp();
  await recordLoop();
  const componentNames = await listRendersDuring(async () => {
    audioEngine.playbackState = {
      positionMs: 300,
      speed: 1,
      midiBySlot: [60, null, null, null],
    };
    await advanceTime(200);
  });
  expect(componentNames).toEqual(['LoopRing']);
});

// An SVG redraws only after a render, which is tested above, or an animated prop.
test('no SVG element has animated props', async () => {
  await renderApp();
  await recordLoop();
  const animatedElements = screen
    .UNSAFE_getAllByType(Svg)
    .flatMap(svg =>
      svg.findAll(
        ({ props }) =>
          'jestAnimatedProps' in props || 'jestAnimatedStyle' in props,
      ),
    );
  expect(animatedElements).toHaveLength(0);
});

test('a touch reaches the engine before the JS thread handles it', async () => {
  const { audioEngine, playHapticTick, string } = await renderApp();
  await pressControl('Snap');
  await advanceFrame();
  const pendingPress = string.press(createTouchAt(60));
  expect(audioEngine.sentMessages).toHaveLength(1);
  expect(playHapticTick).not.toHaveBeenCalled();
  await pendingPress;
});
