import { VOICE_IDS } from '../../src/types/voice.type';
import { createNote, renderEvents } from '../support/EnginePlayer';
import {
  computeSpread,
  convertGainToDb,
  createRange,
  findOnsetMs,
  measurePeak,
  measureRmsDb,
  sliceSignal,
} from '../support/signalAnalysis';

describe.each(VOICE_IDS)('%s', voiceId => {
  test.each([32, 96, 100, 241])(
    'sounds within 1.5 ms of the next %d-frame buffer',
    bufferFrameCount => {
      const startMs = (1000 * bufferFrameCount) / 44_100;
      const signal = renderEvents(createNote(60, { startMs }), 20, {
        voiceId,
        bufferFrameCount,
        sampleRateHz: 44_100,
      });

      expect(findOnsetMs(signal) - startMs).toBeLessThanOrEqual(1.5);
    },
  );

  test('reaches half of its sustained level within 8 ms', () => {
    // The longest wait: the `on` arrives one frame into a block.
    const startMs = (1000 * 33) / 44_100;
    const signal = renderEvents(createNote(84, { startMs }), 3000, {
      voiceId,
      bufferFrameCount: 33,
      sampleRateHz: 44_100,
    });
    const sustainedPeak = measurePeak(sliceSignal(signal, 2000));

    const halfLevelMs = findOnsetMs(signal, sustainedPeak / 2);

    expect(halfLevelMs - startMs).toBeLessThanOrEqual(8);
  });

  const releaseLimitMs = voiceId === 'glass' ? 800 : 300;
  test.each([0, 1000])(
    `falls under -80 dBFS within ${releaseLimitMs} ms of an off at %d ms`,
    endMs => {
      const signal = renderEvents(createNote(48, { endMs }), 2000, { voiceId });

      const tail = sliceSignal(signal, endMs + releaseLimitMs);

      expect(convertGainToDb(measurePeak(tail))).toBeLessThanOrEqual(-80);
    },
  );

  test('sounds a tap whose on and off arrive within one buffer', () => {
    const signal = renderEvents(createNote(60, { endMs: 0 }), 50, { voiceId });

    expect(measureRmsDb(signal)).toBeGreaterThan(-24);
  });
});

test('a repeated Glass note has the same level at any phase of the previous tail', () => {
  const levelsDb = createRange(100, 114, 2).map(startMs => {
    const events = [
      ...createNote(60, { endMs: 90 }),
      ...createNote(60, { startMs }),
    ];
    const signal = renderEvents(events, 200, { voiceId: 'glass' });
    return measureRmsDb(sliceSignal(signal, startMs + 20, startMs + 70));
  });

  expect(computeSpread(levelsDb)).toBeLessThan(0.5);
});

test('Glass has the longest release', () => {
  const audibleVoiceIds = VOICE_IDS.filter(voiceId => {
    const signal = renderEvents(createNote(60, { endMs: 100 }), 600, {
      voiceId,
    });
    return measurePeak(sliceSignal(signal, 500)) > 0;
  });

  expect(audibleVoiceIds).toEqual(['glass']);
});
