import { formatPitch } from '../../src/music/noteNames';

test.each([
  [60, 'C4 +0¢'],
  [61, 'C♯4 +0¢'],
  [68.88, 'A4 −12¢'],
  [59.999, 'C4 +0¢'],
  [59.5, 'B3 +50¢'],
  [59.51, 'C4 −49¢'],
  [35, 'B1 +0¢'],
  [108, 'C8 +0¢'],
])('MIDI %d reads %s', (midi, expectedText) => {
  expect(formatPitch(midi)).toBe(expectedText);
});
