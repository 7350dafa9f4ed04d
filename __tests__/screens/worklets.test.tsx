// Jest and browsers run worklets as ordinary functions. On a phone, a worklet
// that calls a function that is neither a worklet nor a host function throws.

import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createNativeAudioEngine } from '../../src/services/createNativeAudioEngine';
import { createFakeNativeModules } from '../services/createFakeNativeModules';
import { pressControl, recordLoop, renderApp } from '../support/renderApp';
import {
  collectWorklets,
  findUncallableFunctions,
} from '../support/workletInspection';

jest.useFakeTimers();

function createPhoneEngine() {
  const modules = createFakeNativeModules();
  modules.hostFunctions.readMonotonicClock.mockImplementation(Date.now);
  modules.hostFunctions.readLoopPlaybackState.mockReturnValue([
    0, 1, 60, -1, -1, -1,
  ]);
  return {
    audioEngine: createNativeAudioEngine(modules),
    hostFunctions: Object.values(modules.hostFunctions),
  };
}

test.each(['string-gesture', 'record-gesture'])(
  'the callbacks of %s call only worklets and host functions',
  async testId => {
    const { audioEngine, hostFunctions } = createPhoneEngine();
    await renderApp({ audioEngine });
    const { onTouchesDown, onTouchesMove, onTouchesUp, onTouchesCancel } =
      getByGestureTestId(testId).config;
    const callbacks = {
      onTouchesDown,
      onTouchesMove,
      onTouchesUp,
      onTouchesCancel,
    };
    expect(onTouchesDown).toBeDefined();
    expect(findUncallableFunctions(callbacks, hostFunctions, testId)).toEqual(
      [],
    );
  },
);

test('every worklet on every screen calls only worklets and host functions', async () => {
  const { audioEngine, hostFunctions } = createPhoneEngine();
  const worklets = await collectWorklets(async () => {
    await renderApp({ audioEngine });
    await recordLoop();
    await pressControl('Save loop');
    await pressControl('Save');
    await pressControl('Loops');
    await pressControl('Play');
    await pressControl('Settings');
  });
  expect(worklets.length).toBeGreaterThan(50);
  expect(
    worklets.flatMap(worklet =>
      findUncallableFunctions(worklet, hostFunctions),
    ),
  ).toEqual([]);
});

test('the check finds an ordinary function behind two worklets', () => {
  const ordinaryFunction = () => 1;
  const innerWorklet = () => {
    'worklet';
    return ordinaryFunction();
  };
  const outerWorklet = () => {
    'worklet';
    return innerWorklet();
  };
  expect(findUncallableFunctions(outerWorklet, [], 'outerWorklet')).toEqual([
    'outerWorklet > innerWorklet > ordinaryFunction',
  ]);
});
