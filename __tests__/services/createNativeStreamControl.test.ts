import { createNativeStreamControl } from '../../src/services/createNativeStreamControl';
import { createFakeNativeModules } from './createFakeNativeModules';

function setUpControl() {
  const native = createFakeNativeModules();
  return { ...native, control: createNativeStreamControl(native) };
}

/** `calls` starts empty, with the stream already open. */
async function setUpRunningControl() {
  const context = setUpControl();
  await context.control.start();
  context.calls.length = 0;
  return context;
}

function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

describe('start', () => {
  test('activates the session before it opens the stream', async () => {
    const { control, calls } = setUpControl();

    await control.start();

    expect(calls).toEqual(['activate', 'startStream']);
  });

  test('makes no native call while the stream runs', async () => {
    const { control, calls } = await setUpRunningControl();

    await control.start();

    expect(calls).toEqual([]);
  });

  test('opens one stream for overlapping calls', async () => {
    const { control, calls } = setUpControl();

    await Promise.all([control.start(), control.start()]);

    expect(calls).toEqual(['activate', 'startStream']);
  });

  test('rejects and opens no stream when the session is refused', async () => {
    const { control, sessionModule, calls } = setUpControl();
    sessionModule.activate.mockRejectedValueOnce(new Error('focus refused'));

    await expect(control.start()).rejects.toThrow('focus refused');

    expect(calls).toEqual([]);
  });

  test('rejects and releases the session when the stream fails', async () => {
    const { control, engineModule, calls } = setUpControl();
    engineModule.startStream.mockRejectedValueOnce(new Error('open failed'));

    await expect(control.start()).rejects.toThrow('open failed');

    expect(calls).toEqual(['activate', 'deactivate']);
  });

  test('succeeds after a failed start', async () => {
    const { control, sessionModule, calls } = setUpControl();
    sessionModule.activate.mockRejectedValueOnce(new Error('focus refused'));

    await Promise.allSettled([control.start(), control.start()]);

    expect(calls).toEqual(['activate', 'startStream']);
  });

  test('reopens the stream after a failed restart', async () => {
    const { control, events, calls } = await setUpRunningControl();
    events.restartFailure.emit('open failed');

    await control.start();

    expect(calls).toEqual(['activate', 'startStream']);
  });

  test('activates the session again directly after stop', async () => {
    const { control, calls } = await setUpRunningControl();

    control.stop();
    await control.start();

    expect(calls).toEqual([
      'stopStream',
      'deactivate',
      'activate',
      'startStream',
    ]);
  });
});

describe('stop', () => {
  test('keeps the session active until the stream has closed', async () => {
    const { control, engineModule, calls } = await setUpRunningControl();
    engineModule.stopStream.mockImplementationOnce(async () => {
      await flushPromises();
      calls.push('stream closed');
    });

    control.stop();
    await control.start();

    expect(calls.slice(0, 2)).toEqual(['stream closed', 'deactivate']);
  });

  test('cancels a start that has not begun', async () => {
    const { control, sessionModule } = setUpControl();

    control.start();
    control.stop();
    await flushPromises();

    expect(sessionModule.activate).not.toHaveBeenCalled();
  });

  test('closes a stream that was still opening', async () => {
    const { control, sessionModule, calls } = setUpControl();
    sessionModule.activate.mockImplementationOnce(async () => control.stop());

    await control.start();
    await flushPromises();

    expect(calls).toEqual(['startStream', 'stopStream', 'deactivate']);
  });
});

describe('events', () => {
  test.each([
    ['focusLoss', 'audioFocusLoss'],
    ['headphonesRemoved', 'headphonesRemoved'],
  ] as const)('%s is the interruption %s', (eventName, expectedCause) => {
    const { control, events } = setUpControl();
    const listener = jest.fn();
    control.onInterruption(listener);

    events[eventName].emit();

    expect(listener.mock.calls).toEqual([[expectedCause]]);
  });

  test('an output device change restarts the stream', async () => {
    const { events, engineModule } = await setUpRunningControl();

    events.outputDeviceChange.emit();

    expect(engineModule.restartStream).toHaveBeenCalledTimes(1);
  });

  test('each opened stream reports its route', () => {
    const { control, events, sessionModule } = setUpControl();
    const listener = jest.fn();
    control.onRouteChange(listener);

    events.streamOpen.emit();
    sessionModule.isBluetoothOutput.mockReturnValue(true);
    events.streamOpen.emit();

    expect(listener.mock.calls).toEqual([
      [{ isBluetooth: false }],
      [{ isBluetooth: true }],
    ]);
  });

  test('a failed restart is an output failure', async () => {
    const { control, events } = await setUpRunningControl();
    const listener = jest.fn();
    control.onOutputFailure(listener);

    events.restartFailure.emit('open failed');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a restart that fails after stop is not reported', async () => {
    const { control, events } = await setUpRunningControl();
    const listener = jest.fn();
    control.onOutputFailure(listener);

    control.stop();
    events.restartFailure.emit('open failed');

    expect(listener).not.toHaveBeenCalled();
  });
});
