import LoopRecorder from '../../src/music/LoopRecorder';

const START_TIME_MS = 5000.25;

/** Each row is tMs, type, midi and an optional slot. */
function record(rows, lengthMs) {
  const recorder = new LoopRecorder(START_TIME_MS, 'glass');
  for (const [tMs, type, midi, slot = 0] of rows) {
    recorder.addMessage({ slot, type, midi, gain: 2 / 3 }, START_TIME_MS + tMs);
  }
  return recorder.createRecording(START_TIME_MS + lengthMs);
}

function listEvents(recording) {
  return recording.events.map(({ tMs, type, midi }) => [tMs, type, midi]);
}

test('times are whole milliseconds and values have three decimals', () => {
  expect(
    record(
      [
        [0, 'on', 60.12345],
        [100.6, 'off', 60.12345],
      ],
      1000.4,
    ),
  ).toEqual({
    lengthMs: 1000,
    voiceId: 'glass',
    events: [
      { tMs: 0, slot: 0, type: 'on', midi: 60.123, gain: 0.667 },
      { tMs: 101, slot: 0, type: 'off', midi: 60.123, gain: 0.667 },
    ],
  });
});

test('moves within 8 ms merge into one that has the last position', () => {
  const recording = record(
    [
      [0, 'on', 60],
      [10, 'move', 61],
      [14, 'move', 62],
      [18, 'move', 63],
      [21, 'move', 64],
    ],
    500,
  );
  expect(listEvents(recording).slice(1, -1)).toEqual([
    [10, 'move', 62],
    [18, 'move', 64],
  ]);
});

test('moves in different slots do not merge', () => {
  const recording = record(
    [
      [0, 'on', 60, 0],
      [0, 'on', 70, 1],
      [10, 'move', 61, 0],
      [10, 'move', 71, 1],
    ],
    500,
  );
  expect(recording.events.filter(({ type }) => type === 'move')).toHaveLength(
    2,
  );
});

test('a held note ends at the loop end', () => {
  expect(
    listEvents(
      record(
        [
          [0, 'on', 60],
          [50, 'move', 62],
        ],
        500,
      ),
    ).at(-1),
  ).toEqual([500, 'off', 62]);
});

test('events after the stop time are trimmed', () => {
  const recording = record(
    [
      [0, 'on', 60],
      [510, 'move', 62],
      [520, 'on', 70, 1],
    ],
    500,
  );
  expect(listEvents(recording)).toEqual([
    [0, 'on', 60],
    [500, 'off', 60],
  ]);
});

test('a touch that precedes the start is recorded at time 0', () => {
  const recording = record(
    [
      [0, 'on', 60],
      [-12, 'move', 61],
    ],
    500,
  );
  expect(listEvents(recording)[1]).toEqual([0, 'move', 61]);
});

test('a late stop gives exactly 60 s', () => {
  expect(record([[0, 'on', 60]], 60_400).lengthMs).toBe(60_000);
});

test.each([
  [249, undefined],
  [250, 250],
])('a recording of %d ms has the length %s', (durationMs, expectedLengthMs) => {
  expect(record([[0, 'on', 60]], durationMs)?.lengthMs).toBe(expectedLengthMs);
});
