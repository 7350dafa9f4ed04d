import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import {
  moveFingers,
  pressFingers,
  releaseFingers,
} from '../../src/music/fingerTracking';

function createPointer(id, along = 0.5) {
  return { id, position: { along, across: 1 } };
}

test('a new finger takes the first free slot', () => {
  const pressed = pressFingers(
    [],
    [7, 8, 9].map(id => createPointer(id)),
    DEFAULT_SETTINGS,
    0,
  );
  const { fingers } = releaseFingers(pressed.fingers, [7, 9]);
  const { messages } = pressFingers(
    fingers,
    [createPointer(3)],
    DEFAULT_SETTINGS,
    0,
  );
  expect(messages).toEqual([{ slot: 1, type: 'on', midi: 60, gain: 1 }]);
});

test('a pointer that lands outside the panel takes no slot', () => {
  const update = pressFingers(
    [],
    [{ id: 0, position: null }],
    DEFAULT_SETTINGS,
    0,
  );
  expect(update).toEqual({ fingers: [], messages: [] });
});

test('a move within one snapped note sends no message', () => {
  const tuning = { ...DEFAULT_SETTINGS, snapEnabled: true };
  const { fingers } = pressFingers([], [createPointer(0)], tuning, 0);
  expect(
    moveFingers(fingers, [createPointer(0, 0.51)], tuning).messages,
  ).toEqual([]);
});

test('a stationary finger follows a change of range', () => {
  const { fingers } = pressFingers([], [createPointer(0)], DEFAULT_SETTINGS, 0);
  const { messages } = moveFingers(fingers, [], {
    ...DEFAULT_SETTINGS,
    rangeOctaves: 3,
  });
  expect(messages).toEqual([{ slot: 0, type: 'move', midi: 66, gain: 1 }]);
});
