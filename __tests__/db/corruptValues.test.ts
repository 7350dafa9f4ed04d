import LoopRepository from '../../src/db/LoopRepository';
import type PhoneStorage from '../support/PhoneStorage';
import {
  createRecording,
  createStorageWithLoops,
  getNames,
  readLoopsAfterRestart,
} from '../support/savedLoops';

function readRecords(storage: PhoneStorage) {
  return JSON.parse(storage.getEntries().loops);
}

function readBackups(storage: PhoneStorage) {
  return [...storage.values]
    .filter(([key]) => key.startsWith('loops-backup:'))
    .map(([, value]) => value);
}

describe('a corrupt record', () => {
  function createStorageWithRecord(changes: object) {
    const storage = createStorageWithLoops('Corrupt', 'Intact');
    const [record, intactRecord] = readRecords(storage);
    const corruptRecord = { ...record, ...changes };
    storage.values.set('loops', JSON.stringify([corruptRecord, intactRecord]));
    return { storage, corruptRecord, intactId: intactRecord.id };
  }

  test.each([
    { formatVersion: 2 },
    { id: 7 },
    { name: '' },
    { name: 'a'.repeat(41) },
    { lengthMs: 0 },
    { lengthMs: 60_001 },
    { voiceId: 'kazoo' },
    { createdAt: 'yesterday' },
    { updatedAt: null },
    { contour: [1, 2, 3, 4] },
  ])('with %j costs only that loop', async changes => {
    const { storage } = createStorageWithRecord(changes);
    expect(getNames(await readLoopsAfterRestart(storage))).toEqual(['Intact']);
  });

  test('is written back unchanged by save, rename and delete', async () => {
    const { storage, corruptRecord, intactId } = createStorageWithRecord({
      formatVersion: 2,
    });
    const repository = new LoopRepository(storage);
    await repository.addLoop(createRecording(), 'New');
    await repository.renameLoop(intactId, 'Renamed');
    await repository.removeRecord(intactId);
    expect(readRecords(storage)).toContainEqual(corruptRecord);
  });
});

describe('a corrupt events value', () => {
  const formatEvents = (...events: unknown[]) =>
    JSON.stringify({ formatVersion: 1, events });

  test.each([
    ['truncated JSON', '{"formatVersion":1,"events":[[0,'],
    ['a later format', '{"formatVersion":2,"events":[[0,0,0,60,1]]}'],
    ['no events', formatEvents()],
    ['an event that is no tuple', formatEvents(null)],
    ['a short tuple', formatEvents([0, 0, 0, 60])],
    ['a negative time', formatEvents([-1, 0, 0, 60, 1])],
    ['a fractional time', formatEvents([0.5, 0, 0, 60, 1])],
    ['a time past the length', formatEvents([1001, 0, 0, 60, 1])],
    ['unsorted times', formatEvents([9, 0, 0, 60, 1], [8, 0, 2, 60, 1])],
    ['a fifth slot', formatEvents([0, 4, 0, 60, 1])],
    ['an unknown type', formatEvents([0, 0, 3, 60, 1])],
    ['a pitch that is no number', formatEvents([0, 0, 0, '60', 1])],
    ['a pitch out of range', formatEvents([0, 0, 0, 128, 1])],
    ['a gain out of range', formatEvents([0, 0, 0, 60, 1.5])],
  ])('with %s costs only that loop', async (_title, text) => {
    const storage = createStorageWithLoops('Corrupt', 'Intact');
    const repository = new LoopRepository(storage);
    const [corruptLoop, intactLoop] = await repository.listLoops();
    storage.values.set(`loop-events:${corruptLoop.id}`, text);
    await expect(repository.readLoop(corruptLoop)).rejects.toThrow();
    expect(await repository.readLoop(intactLoop)).toMatchObject(
      createRecording(61),
    );
  });
});

describe.each(['[{"formatVersion":1,"id":"7c', '{}', 'null', ''])(
  'the corrupt `loops` value %j',
  corruptText => {
    async function corruptIndexAfterLaunch() {
      const storage = createStorageWithLoops('Riff');
      const repository = new LoopRepository(storage);
      const [loop] = await repository.listLoops();
      storage.values.set('loops', corruptText);
      return { storage, repository, loop };
    }

    test('fails the list instead of appearing empty', async () => {
      const { repository } = await corruptIndexAfterLaunch();
      await expect(repository.listLoops()).rejects.toThrow('not a JSON array');
    });

    test('is left untouched by rename and delete', async () => {
      const { storage, repository, loop } = await corruptIndexAfterLaunch();
      await expect(repository.renameLoop(loop.id, 'A')).rejects.toThrow();
      await expect(repository.removeRecord(loop.id)).rejects.toThrow();
      expect(storage.values.get('loops')).toBe(corruptText);
    });

    test('is copied to a backup by the save that replaces it', async () => {
      const { storage, repository } = await corruptIndexAfterLaunch();
      await repository.addLoop(createRecording(), 'New');
      expect(readBackups(storage)).toEqual([corruptText]);
      expect(getNames(await readLoopsAfterRestart(storage))).toEqual(['New']);
    });
  },
);

test('a second backup does not replace the first', async () => {
  const storage = createStorageWithLoops();
  const repository = new LoopRepository(storage);
  for (const corruptText of ['first', 'second']) {
    storage.values.set('loops', corruptText);
    await repository.addLoop(createRecording(), 'Riff');
  }
  expect(readBackups(storage)).toEqual(['first', 'second']);
});
