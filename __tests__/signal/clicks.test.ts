import { VOICE_IDS } from '../../src/types/voice.type';
import EnginePlayer, {
  createMove,
  createNote,
  renderEvents,
} from '../support/EnginePlayer';
import {
  computeSpectrum,
  createRange,
  findMaxLevelDb,
  sliceSignal,
  type Signal,
} from '../support/signalAnalysis';

// A click is broadband, so it shows in the empty band below a high note.
const HIGH_MIDI = 108;
const EMPTY_BAND_END_HZ = 2000;
const CLICK_THRESHOLD_DB = -62;

function measureClickDb(signal: Signal): number {
  const durationMs = (1000 * signal.samples.length) / signal.sampleRateHz;
  const levelsDb = createRange(0, durationMs - 6, 1).map(timeMs =>
    findMaxLevelDb(
      computeSpectrum(sliceSignal(signal, timeMs, timeMs + 6)),
      hz => hz < EMPTY_BAND_END_HZ,
    ),
  );
  return Math.max(...levelsDb);
}

test('the measurement detects a note that is cut off', () => {
  const signal = renderEvents(createNote(HIGH_MIDI, { startMs: 10 }), 100);
  signal.samples.fill(0, 2400);

  expect(measureClickDb(signal)).toBeGreaterThan(CLICK_THRESHOLD_DB);
});

describe.each(VOICE_IDS)('%s does not click', voiceId => {
  const heldNote = createNote(HIGH_MIDI, { startMs: 10 });
  const createLoopPlayer = () =>
    new EnginePlayer().playLoop({ voiceId, lengthMs: 250, events: heldNote });

  test.each([
    [
      'on attack and release',
      createNote(HIGH_MIDI, { startMs: 10, endMs: 80 }),
    ],
    [
      'on a tap within one buffer',
      createNote(HIGH_MIDI, { startMs: 10, endMs: 10 }),
    ],
    [
      'on a retrigger',
      [...heldNote, ...createNote(HIGH_MIDI + 1, { startMs: 60 })],
    ],
    ['on a snapped move', [...heldNote, createMove(60, HIGH_MIDI + 3)]],
    ['on a jump in gain', [...heldNote, createMove(60, HIGH_MIDI, 0.1)]],
    [
      'on more taps than can release at once',
      createRange(0, 14, 1).flatMap(index =>
        createNote(HIGH_MIDI + (index % 5), {
          startMs: 10 + 10 * index,
          gain: 0.5,
        }),
      ),
    ],
  ])('%s', (_, events) => {
    const signal = renderEvents(events, 200, { voiceId });

    expect(measureClickDb(signal)).toBeLessThan(CLICK_THRESHOLD_DB);
  });

  test('on a voice change under a held note', () => {
    const player = new EnginePlayer({ voiceId })
      .sendEvents(heldNote)
      .renderUntil(60);
    player.engine.setVoice(voiceId === 'bass' ? 'lead' : 'bass');

    expect(measureClickDb(player.getSignal(120))).toBeLessThan(
      CLICK_THRESHOLD_DB,
    );
  });

  test('when the loop wraps inside a held note', () => {
    const player = new EnginePlayer()
      .renderUntil(10)
      .playLoop({ voiceId, lengthMs: 250, events: createNote(HIGH_MIDI) });

    expect(measureClickDb(player.getSignal(320))).toBeLessThan(
      CLICK_THRESHOLD_DB,
    );
  });

  test('when the loop pauses and resumes inside a note', () => {
    const player = createLoopPlayer().renderUntil(60);
    player.engine.pauseLoop();
    player.renderUntil(100).engine.playLoop(60);

    expect(measureClickDb(player.getSignal(150))).toBeLessThan(
      CLICK_THRESHOLD_DB,
    );
  });

  test('when the loop is replaced', () => {
    const player = createLoopPlayer()
      .renderUntil(60)
      .playLoop({ voiceId, lengthMs: 300, events: heldNote });

    expect(measureClickDb(player.getSignal(120))).toBeLessThan(
      CLICK_THRESHOLD_DB,
    );
  });

  test('when the loop volume jumps', () => {
    const player = createLoopPlayer().renderUntil(60);
    player.engine.setLoopVolume(0);

    expect(measureClickDb(player.getSignal(120))).toBeLessThan(
      CLICK_THRESHOLD_DB,
    );
  });
});
