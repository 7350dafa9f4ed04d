import { createNativeAudioEngine } from '../../src/services/createNativeAudioEngine';
import { createFakeNativeModules } from './createFakeNativeModules';

function setUpEngine() {
  const native = createFakeNativeModules();
  return { ...native, engine: createNativeAudioEngine(native) };
}

test('send passes four numbers to the host function', () => {
  const { engine, hostFunctions } = setUpEngine();

  engine.send({ slot: 3, type: 'move', midi: 60.25, gain: 0.5 });

  expect(hostFunctions.sendMessage).toHaveBeenCalledWith(3, 1, 60.25, 0.5);
});

test('getMonotonicTimeMs reads the native clock', () => {
  const { engine, hostFunctions } = setUpEngine();
  hostFunctions.readMonotonicClock.mockReturnValue(1234.5);

  expect(engine.getMonotonicTimeMs()).toBe(1234.5);
});

test('getLoopPlaybackState decodes the native numbers', () => {
  const { engine, hostFunctions } = setUpEngine();
  hostFunctions.readLoopPlaybackState.mockReturnValue([250, 2, 72, -1, 76, -1]);

  expect(engine.getLoopPlaybackState()).toEqual({
    positionMs: 250,
    speed: 2,
    midiBySlot: [72, null, 76, null],
  });
});

test.each(['setVoice', 'auditionVoice'] as const)(
  '%s passes the index of the voice',
  methodName => {
    const { engine, engineModule } = setUpEngine();

    engine[methodName]('glass');

    expect(engineModule[methodName]).toHaveBeenCalledWith(5);
  },
);

test('setVibrato passes the depth, then the rate', () => {
  const { engine, engineModule } = setUpEngine();

  engine.setVibrato(15, 5.5);

  expect(engineModule.setVibrato).toHaveBeenCalledWith(15, 5.5);
});

test('loadLoop passes the encoded events, the length and the voice', () => {
  const { engine, engineModule } = setUpEngine();

  engine.loadLoop({
    lengthMs: 500,
    voiceId: 'hollow',
    events: [
      { tMs: 0, slot: 1, type: 'on', midi: 60, gain: 0.8 },
      { tMs: 400, slot: 1, type: 'off', midi: 62, gain: 0.7 },
    ],
  });

  expect(engineModule.loadLoop).toHaveBeenCalledWith(
    [0, 1, 0, 60, 0.8, 400, 1, 2, 62, 0.7],
    500,
    2,
  );
});
