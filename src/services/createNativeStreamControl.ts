import type { Spec as EngineModule } from '../specs/NativeAudioEngineCxx';
import type { Spec as SessionModule } from '../specs/NativeAudioSession';
import { createEmitter } from '../utils/createEmitter';
import type { AudioEngine, AudioRoute, InterruptionCause } from './AudioEngine';

export interface NativeAudioModules {
  engineModule: EngineModule;
  sessionModule: SessionModule;
}

type StreamControl = Pick<
  AudioEngine,
  'start' | 'stop' | 'onInterruption' | 'onRouteChange' | 'onOutputFailure'
>;

/** Keeps the audio session active around the stream and relays their events. */
export function createNativeStreamControl({
  engineModule,
  sessionModule,
}: NativeAudioModules): StreamControl {
  const interruptions = createEmitter<InterruptionCause>();
  const routeChanges = createEmitter<AudioRoute>();
  const outputFailures = createEmitter<void>();

  // True when the most recent call was `start`, false when it was `stop`.
  let isRequested = false;
  let isRunning = false;
  let lastOperation: Promise<void> = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function openStream(): Promise<void> {
    if (isRunning || !isRequested) {
      return;
    }
    await sessionModule.activate();
    try {
      await engineModule.startStream();
    } catch (error) {
      sessionModule.deactivate();
      throw error;
    }
    isRunning = true;
  }

  // Runs even when a `start` follows: after a focus loss, the session has to
  // be activated again.
  async function closeStream(): Promise<void> {
    await engineModule.stopStream();
    isRunning = false;
    sessionModule.deactivate();
  }

  sessionModule.onFocusLoss(() => interruptions.emit('audioFocusLoss'));
  sessionModule.onHeadphonesRemoved(() =>
    interruptions.emit('headphonesRemoved'),
  );
  sessionModule.onOutputDeviceChange(() => engineModule.restartStream());

  engineModule.onStreamOpen(() =>
    routeChanges.emit({ isBluetooth: sessionModule.isBluetoothOutput() }),
  );
  engineModule.onRestartFailure(() => {
    isRunning = false;
    if (isRequested) {
      outputFailures.emit();
    }
  });

  return {
    start: () => {
      isRequested = true;
      return enqueueOperation(openStream);
    },
    stop: () => {
      isRequested = false;
      enqueueOperation(closeStream);
    },
    onInterruption: interruptions.subscribe,
    onRouteChange: routeChanges.subscribe,
    onOutputFailure: outputFailures.subscribe,
  };
}
