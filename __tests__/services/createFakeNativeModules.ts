import type { NativeAudioModules } from '../../src/services/createNativeStreamControl';
import { createEmitter, type Emitter } from '../../src/utils/createEmitter';

function toNativeEvent<Value>(emitter: Emitter<Value>) {
  return (listener: (value: Value) => void) => ({
    remove: emitter.subscribe(listener),
  });
}

/** Stand-ins for the two native audio modules. Every call succeeds. */
export function createFakeNativeModules() {
  /** The lifecycle calls that succeeded, across both modules, in order. */
  const calls: string[] = [];
  const createAsyncMethod = (name: string) =>
    jest.fn(async () => {
      calls.push(name);
    });

  const events = {
    streamOpen: createEmitter(),
    restartFailure: createEmitter<string>(),
    focusLoss: createEmitter(),
    headphonesRemoved: createEmitter(),
    outputDeviceChange: createEmitter(),
  };

  const hostFunctions = {
    sendMessage: jest.fn(),
    readMonotonicClock: jest.fn<number, []>(),
    readLoopPlaybackState: jest.fn<number[], []>(),
  };

  const modules = {
    engineModule: {
      startStream: createAsyncMethod('startStream'),
      stopStream: createAsyncMethod('stopStream'),
      restartStream: jest.fn(),
      onStreamOpen: toNativeEvent(events.streamOpen),
      onRestartFailure: toNativeEvent(events.restartFailure),
      createMessageSender: () => hostFunctions.sendMessage,
      createMonotonicClock: () => hostFunctions.readMonotonicClock,
      createLoopPlaybackStateReader: () => hostFunctions.readLoopPlaybackState,
      setVoice: jest.fn(),
      auditionVoice: jest.fn(),
      setVibrato: jest.fn(),
      setLoopVolume: jest.fn(),
      loadLoop: jest.fn(),
      playLoop: jest.fn(),
      pauseLoop: jest.fn(),
      clearLoop: jest.fn(),
      setLoopSpeed: jest.fn(),
    },
    sessionModule: {
      activate: createAsyncMethod('activate'),
      deactivate: jest.fn(() => {
        calls.push('deactivate');
      }),
      isBluetoothOutput: jest.fn(() => false),
      onFocusLoss: toNativeEvent(events.focusLoss),
      onHeadphonesRemoved: toNativeEvent(events.headphonesRemoved),
      onOutputDeviceChange: toNativeEvent(events.outputDeviceChange),
    },
  } satisfies NativeAudioModules;

  return { ...modules, hostFunctions, events, calls };
}
