import type OfflineAudioEngine from '../../dev/wasm/OfflineAudioEngine';
import type { LoopEvent, Recording } from '../../src/types/loop.type';
import EnginePlayer, { createNote } from '../support/EnginePlayer';

const SILENT_SLOTS = [null, null, null, null];
const recording: Recording = {
  voiceId: 'buzzy',
  lengthMs: 1000,
  events: createNote(60, { slot: 2 }),
};

/** Plays at 2× until position 400. */
function createPlayingEngine(): OfflineAudioEngine {
  const player = new EnginePlayer();
  player.engine.setLoopSpeed(2);
  return player.playLoop(recording).renderUntil(200).engine;
}

test('a playing loop reports recorded time, speed and transposed pitches', () => {
  expect(createPlayingEngine().getLoopPlaybackState()).toEqual({
    positionMs: 400,
    speed: 2,
    midiBySlot: [null, null, 72, null],
  });
});

describe('before the next buffer', () => {
  test('loadLoop reports position 0, the requested speed and no notes', () => {
    const engine = createPlayingEngine();
    engine.setLoopSpeed(1);
    engine.loadLoop(recording);

    expect(engine.getLoopPlaybackState()).toEqual({
      positionMs: 0,
      speed: 1,
      midiBySlot: SILENT_SLOTS,
    });
  });

  test('pauseLoop reports the same position and no notes', () => {
    const engine = createPlayingEngine();
    engine.pauseLoop();

    expect(engine.getLoopPlaybackState()).toEqual({
      positionMs: 400,
      speed: 2,
      midiBySlot: SILENT_SLOTS,
    });
  });

  test('clearLoop reports the initial state', () => {
    const engine = createPlayingEngine();
    engine.clearLoop();

    expect(engine.getLoopPlaybackState()).toEqual({
      positionMs: 0,
      speed: 1,
      midiBySlot: SILENT_SLOTS,
    });
  });

  test('playLoop reports its position, wrapped at lengthMs', () => {
    const engine = createPlayingEngine();
    engine.playLoop(2250);

    expect(engine.getLoopPlaybackState().positionMs).toBe(250);
  });
});

test('a paused loop keeps its position while the stream runs', () => {
  const engine = createPlayingEngine();
  engine.pauseLoop();
  engine.renderFrames(4800);

  expect(engine.getLoopPlaybackState().positionMs).toBe(400);
});

describe('a requested speed', () => {
  test('stays pending when playback resumes inside a cycle', () => {
    const engine = createPlayingEngine();
    engine.pauseLoop();
    engine.setLoopSpeed(1);
    engine.playLoop(400);

    expect(engine.getLoopPlaybackState().speed).toBe(2);
  });

  test('applies when playback restarts from 0', () => {
    const engine = createPlayingEngine();
    engine.setLoopSpeed(1);
    engine.playLoop(0);

    expect(engine.getLoopPlaybackState().speed).toBe(1);
  });

  test('applies to the first play after a load, at any position', () => {
    const engine = createPlayingEngine();
    engine.loadLoop(recording);
    engine.setLoopSpeed(1);
    engine.playLoop(15);

    expect(engine.getLoopPlaybackState().speed).toBe(1);
  });
});

describe('a malformed loop', () => {
  const createLoopEndingWith = (fields: Partial<LoopEvent>): Recording => {
    const [event] = createNote(60, { startMs: 500 });
    return { ...recording, events: [event, { ...event, ...fields }] };
  };

  test.each([
    [{ tMs: 499 }, /^event 1 \(tMs 499, .*previous event/],
    [{ tMs: 1001 }, /^event 1 \(tMs 1001, .*from 0 to lengthMs/],
    [{ slot: 4 }, /^event 1 .*slot 4, .*slot must be/],
    [{ midi: NaN }, /^event 1 .*midi must be finite/],
    [{ gain: Infinity }, /^event 1 .*gain must be finite/],
  ])(
    'with %o is refused with an error that names the event',
    (fields, expectedMessage) => {
      expect(() =>
        createPlayingEngine().loadLoop(createLoopEndingWith(fields)),
      ).toThrow(expectedMessage);
    },
  );

  test('leaves the current loop playing', () => {
    const engine = createPlayingEngine();

    expect(() => engine.loadLoop(createLoopEndingWith({ slot: -1 }))).toThrow();

    engine.renderFrames(4800);
    expect(engine.getLoopPlaybackState()).toMatchObject({
      positionMs: 600,
      midiBySlot: [null, null, 72, null],
    });
  });
});
