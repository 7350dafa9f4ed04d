import fc from 'fast-check';
import { createLibraryEntries } from '../../dev/samples/sampleLibrary';
import {
  createDenseRecording,
  recordPhrase,
} from '../../dev/samples/sampleRecordings';
import LoopRepository, { LibraryFullError } from '../../src/db/LoopRepository';
import PhoneStorage from '../support/PhoneStorage';
import {
  createRecording,
  createStorageWithLoops,
  getNames,
  readLoopsAfterRestart,
} from '../support/savedLoops';

async function openRepository(...names: string[]) {
  const storage = createStorageWithLoops(...names);
  const repository = new LoopRepository(storage);
  return { storage, repository, loops: await repository.listLoops() };
}

describe('reading', () => {
  test('a fresh install has no loops', async () => {
    expect(await new LoopRepository(new PhoneStorage()).listLoops()).toEqual(
      [],
    );
  });

  test('the list reads no events', async () => {
    const { storage } = await openRepository('Intro', 'Riff');
    expect(storage.calls).toEqual([{ method: 'getItem', keys: ['loops'] }]);
  });

  test('a load reads only the events of its loop', async () => {
    const { storage, repository, loops } = await openRepository('A', 'B');
    await repository.readLoop(loops[1]);
    expect(storage.calls.slice(1)).toEqual([
      { method: 'getItem', keys: [`loop-events:${loops[1].id}`] },
    ]);
  });
});

describe('addLoop', () => {
  test('a saved recording is read back unchanged', async () => {
    const { storage, repository } = await openRepository();
    await repository.addLoop(createRecording(61.237), 'Riff');
    expect(await readLoopsAfterRestart(storage)).toMatchObject([
      { ...createRecording(61.237), name: 'Riff' },
    ]);
  });

  test('the newest loop is first', async () => {
    const { repository } = await openRepository('Old');
    const loops = await repository.addLoop(createRecording(), 'New');
    expect(getNames(loops)).toEqual(['New', 'Old']);
  });

  test('the record and the events are one write', async () => {
    const { storage, repository } = await openRepository();
    const [{ id }] = await repository.addLoop(createRecording(), 'Riff');
    expect(storage.calls.filter(({ method }) => method !== 'getItem')).toEqual([
      { method: 'setMany', keys: [`loop-events:${id}`, 'loops'] },
    ]);
  });

  test('a name is normalized before the duplicate check', async () => {
    const { repository } = await openRepository('Caf\u00e9');
    const [loop] = await repository.addLoop(createRecording(), ' cafe\u0301 ');
    expect(loop.name).toBe('caf\u00e9 (2)');
  });

  test('an invalid name is refused', async () => {
    const { repository } = await openRepository();
    await expect(repository.addLoop(createRecording(), '  ')).rejects.toThrow(
      'nameEmpty',
    );
  });
});

describe('renameLoop', () => {
  test('only the name and updatedAt change', async () => {
    const { repository, loops } = await openRepository('Intro', 'Riff');
    const renamedLoops = await repository.renameLoop(loops[1].id, 'Verse');
    expect(renamedLoops).toEqual([
      loops[0],
      { ...loops[1], name: 'Verse', updatedAt: expect.any(String) },
    ]);
    expect(renamedLoops[1].updatedAt > loops[1].updatedAt).toBe(true);
  });

  test("a loop's own name is no duplicate", async () => {
    const { repository, loops } = await openRepository('Riff');
    const renamedLoops = await repository.renameLoop(loops[0].id, 'RIFF');
    expect(getNames(renamedLoops)).toEqual(['RIFF']);
  });

  test("another loop's name gets a suffix", async () => {
    const { repository, loops } = await openRepository('Intro', 'Riff');
    const renamedLoops = await repository.renameLoop(loops[0].id, 'Riff');
    expect(getNames(renamedLoops)).toEqual(['Riff (2)', 'Riff']);
  });

  test('a deleted loop is refused', async () => {
    const { repository, loops } = await openRepository('Riff');
    await repository.removeRecord(loops[0].id);
    await expect(repository.renameLoop(loops[0].id, 'A')).rejects.toThrow(
      'no record',
    );
  });
});

describe('size limits', () => {
  test('two four-finger 60 s loops open after a restart, as does an earlier loop', async () => {
    const { storage, repository } = await openRepository('Earlier');
    const recording = createDenseRecording();
    await repository.addLoop(recording, 'Dense');
    await repository.addLoop(recording, 'Dense');
    const loops = await readLoopsAfterRestart(storage);
    expect(loops.map(({ events }) => events.length)).toEqual([30004, 30004, 2]);
  });

  test('events that could not be read back are refused', async () => {
    const { repository } = await openRepository();
    const recording = createDenseRecording();
    const events = recording.events.flatMap(event => [event, event]);
    await expect(
      repository.addLoop({ ...recording, events }, 'Riff'),
    ).rejects.toThrow('the limit is 1000000');
  });

  test('1,000 records with 40-emoji names and the densest contour stay under 1 MB', () => {
    const line = `${'48 72 '.repeat(299)}60 .`;
    const name = '🎸'.repeat(40);
    const recording = recordPhrase({
      name,
      voiceId: 'theremin',
      stepMs: 100,
      lines: [line, line, line, line],
    });
    const [record] = JSON.parse(
      createLibraryEntries(1, [{ name, recording }]).loops,
    );
    const indexText = JSON.stringify(Array(1000).fill(record));
    expect(Buffer.byteLength(indexText)).toBeLessThan(1_000_000);
  });

  test('the library takes loop 1,000 and refuses the next', async () => {
    const storage = new PhoneStorage(createLibraryEntries(999));
    const repository = new LoopRepository(storage);
    expect(await repository.addLoop(createRecording(), 'A')).toHaveLength(1000);
    await expect(repository.addLoop(createRecording(), 'B')).rejects.toThrow(
      LibraryFullError,
    );
  });
});

test('overlapping operations lose nothing, in whatever order their calls complete', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), async scheduler => {
      const { storage, repository, loops } = await openRepository('A', 'B');
      storage.waitForTurn = () => scheduler.schedule(Promise.resolve());
      await scheduler.waitFor(
        Promise.all([
          repository.addLoop(createRecording(), 'Riff'),
          repository.renameLoop(loops[0].id, 'Intro'),
          repository.removeRecord(loops[1].id),
          repository.addLoop(createRecording(), 'Riff'),
        ]),
      );
      const names = getNames(await readLoopsAfterRestart(storage));
      expect(names).toEqual(['Riff (2)', 'Riff', 'Intro']);
    }),
    { seed: 1, numRuns: 25 },
  );
});
