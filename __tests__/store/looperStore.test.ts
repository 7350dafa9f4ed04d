import { createAppStores } from '../../src/store/appStores';
import { createFakeServices } from '../support/fakeServices';

jest.useFakeTimers();

const NOTE_ON = { slot: 0, type: 'on', midi: 60, gain: 1 };

function setUpStores() {
  const services = createFakeServices();
  const stores = createAppStores(services);
  return { ...services, ...stores, ...stores.looper.getState() };
}

/** Starts a recording whose first note is now. */
function setUpRecording() {
  const context = setUpStores();
  context.startRecording(Date.now());
  context.recordMessages([NOTE_ON], Date.now());
  return context;
}

function setUpPlayingLoop() {
  const context = setUpRecording();
  jest.advanceTimersByTime(1000);
  context.stopRecording(Date.now());
  return context;
}

test('the length counts from the first note, not from Record', () => {
  const { audioEngine, startRecording, recordMessages, stopRecording } =
    setUpStores();
  startRecording(Date.now());
  jest.advanceTimersByTime(70_000);
  recordMessages([NOTE_ON], Date.now());
  jest.advanceTimersByTime(4000);
  stopRecording(Date.now());
  expect(audioEngine.recording.lengthMs).toBe(4000);
});

test('a finger that is already down gives an on at time 0', () => {
  const { audioEngine, activeVoices, startRecording, stopRecording } =
    setUpStores();
  activeVoices.getState().setFingers([{ slot: 2, outputMidi: 64, gain: 0.5 }]);
  startRecording(Date.now());
  stopRecording(Date.now() + 500);
  expect(audioEngine.recording.events[0]).toEqual({
    tMs: 0,
    slot: 2,
    type: 'on',
    midi: 64,
    gain: 0.5,
  });
});

test('Stop plays the loop and marks it dirty', () => {
  const { audioEngine, looper } = setUpPlayingLoop();
  expect(looper.getState()).toMatchObject({ status: 'playing', dirty: true });
  expect(audioEngine.isLoopPlaying).toBe(true);
});

test.each([
  [1, 120],
  [2, 240],
])(
  'at %d×, a Stop that is handled 120 ms late starts playback at %d ms',
  (loopSpeed, expectedPositionMs) => {
    const { audioEngine, settings, stopRecording } = setUpRecording();
    settings.getState().updateSettings({ loopSpeed });
    jest.advanceTimersByTime(1120);
    stopRecording(Date.now() - 120);
    expect(audioEngine.recording.lengthMs).toBe(1000);
    expect(audioEngine.playbackState.positionMs).toBe(expectedPositionMs);
  },
);

test('a recording stops by itself at exactly 60 s', () => {
  const { looper } = setUpRecording();
  jest.advanceTimersByTime(60_000);
  expect(looper.getState()).toMatchObject({
    status: 'playing',
    recording: { lengthMs: 60_000 },
  });
});

test('the 60 s limit of an earlier recording does not stop a later one', () => {
  const { looper, startRecording, recordMessages } = setUpPlayingLoop();
  startRecording(Date.now());
  recordMessages([NOTE_ON], Date.now());
  jest.advanceTimersByTime(59_999);
  expect(looper.getState().status).toBe('recording');
});

test('a recording with no events is discarded with a toast', () => {
  const { looper, toast, startRecording, stopRecording } = setUpStores();
  startRecording(Date.now());
  stopRecording(Date.now() + 5000);
  expect(looper.getState().status).toBe('empty');
  expect(toast.getState().toast.messageKey).toBe('loopTooShort');
});

test('the loop keeps the voice of its first event', () => {
  const { audioEngine, settings, stopRecording } = setUpRecording();
  settings.getState().updateSettings({ voiceId: 'glass' });
  stopRecording(Date.now() + 500);
  expect(audioEngine.recording.voiceId).toBe('buzzy');
});

test('Record sets the speed to 1×', () => {
  const { settings, startRecording } = setUpPlayingLoop();
  settings.getState().updateSettings({ loopSpeed: 2 });
  startRecording(Date.now());
  expect(settings.getState().settings.loopSpeed).toBe(1);
});

test('Play resumes at the position of the pause', () => {
  const { audioEngine, pauseLoop, playLoop } = setUpPlayingLoop();
  audioEngine.playbackState.positionMs = 640;
  pauseLoop();
  audioEngine.playbackState.positionMs = 0;
  playLoop();
  expect(audioEngine.playbackState.positionMs).toBe(640);
});

test('an interruption keeps the recording, paused', () => {
  const { audioEngine, looper, interruptLoop } = setUpRecording();
  jest.advanceTimersByTime(800);
  interruptLoop();
  expect(looper.getState()).toMatchObject({
    status: 'paused',
    dirty: true,
    recording: { lengthMs: 800 },
  });
  expect(audioEngine.isLoopPlaying).toBe(false);
});

test('an interruption discards a recording that is too short', () => {
  const { looper, interruptLoop } = setUpRecording();
  jest.advanceTimersByTime(100);
  interruptLoop();
  expect(looper.getState().status).toBe('empty');
});

test('a loop that the engine refuses leaves the current loop', () => {
  const { audioEngine, looper, loadLoop } = setUpPlayingLoop();
  const stateBefore = looper.getState();
  jest.spyOn(audioEngine, 'loadLoop').mockImplementation(() => {
    throw new Error('event 0 is malformed');
  });
  expect(() =>
    loadLoop({ id: 'id', lengthMs: 500, voiceId: 'lead', events: [] }),
  ).toThrow('event 0');
  expect(looper.getState()).toBe(stateBefore);
});

test('the write of a replaced recording does not clear dirty', () => {
  const { looper, markSaved } = setUpPlayingLoop();
  markSaved({ ...looper.getState().recording }, 'id');
  expect(looper.getState().dirty).toBe(true);
});
