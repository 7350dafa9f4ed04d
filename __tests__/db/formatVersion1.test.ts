// The fixture is what players have on their phones. Every release must read it,
// so it is never regenerated.

import LoopRepository from '../../src/db/LoopRepository';
import { readSettings } from '../../src/db/settingsRepository';
import { decodeContourNotes } from '../../src/music/pitchContour';
import PhoneStorage from '../support/PhoneStorage';
import { readLoopsAfterRestart } from '../support/savedLoops';
import fixture from './fixtures/formatVersion1.json';

test('reads the settings', async () => {
  expect(await readSettings(new PhoneStorage(fixture))).toEqual({
    voiceId: 'glass',
    vibratoDepthCents: 22,
    vibratoRateHz: 6.1,
    loopVolume: 0.2,
    rangeOctaves: 3,
    lowestMidi: 40,
    snapEnabled: true,
    snapScale: 'minorPent',
    snapRoot: 9,
    hapticsEnabled: false,
    loopSpeed: 2,
  });
});

test('reads the loop and its events', async () => {
  expect(await readLoopsAfterRestart(new PhoneStorage(fixture))).toEqual([
    {
      id: '7c0f6b1e-52a4-4d0b-9a57-3f1e8c2d4b60',
      name: 'Café 🎸',
      lengthMs: 1000,
      voiceId: 'theremin',
      createdAt: '2027-01-09T18:30:00.000Z',
      updatedAt: '2027-01-10T09:15:00.000Z',
      events: [
        { tMs: 0, slot: 0, type: 'on', midi: 60, gain: 0.7 },
        { tMs: 250, slot: 0, type: 'move', midi: 62.512, gain: 0.755 },
        { tMs: 500, slot: 0, type: 'off', midi: 62.512, gain: 0.755 },
        { tMs: 500, slot: 1, type: 'on', midi: 67, gain: 1 },
        { tMs: 1000, slot: 1, type: 'off', midi: 67, gain: 1 },
      ],
    },
  ]);
});

test('decodes the contour', async () => {
  const [loop] = await new LoopRepository(
    new PhoneStorage(fixture),
  ).listLoops();
  const [[lowNote], [highNote]] = loop.contour.map(decodeContourNotes);
  expect(lowNote[0]).toEqual({ x: 0, y: 0 });
  expect(highNote.at(-1)).toEqual({ x: 1, y: 1 });
});
