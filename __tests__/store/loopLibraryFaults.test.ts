import type PhoneStorage from '../support/PhoneStorage';
import {
  createRecording,
  createStorageWithLoops,
  launchStores,
  readLoopsAfterRestart,
} from '../support/savedLoops';

jest.useFakeTimers();

/**
 * Launches, saves, renames, deletes and saves again. Returns the loops that the
 * player was led to expect: an operation counts unless it showed its failure.
 */
async function runOperations(storage: PhoneStorage) {
  const [intro, riff] = JSON.parse(storage.getEntries().loops);
  const midiByName = new Map([
    ['Intro', 60],
    ['Riff', 61],
  ]);
  const app = await launchStores(storage);

  async function saveNote(name: string, midi: number) {
    app.recordNote(midi);
    await app.getLibrary().saveLoop(name);
    if (!app.getLooper().dirty) {
      midiByName.set(name, midi);
    }
  }

  await saveNote('First', 70);
  await app.getLibrary().renameLoop(intro.id, 'Verse');
  if (app.getToastKey() !== 'loopRenameFailed') {
    midiByName.delete('Intro');
    midiByName.set('Verse', 60);
  }
  await app.getLibrary().deleteLoop(riff.id);
  if (app.getToastKey() !== 'loopDeleteFailed') {
    midiByName.delete('Riff');
  }
  await saveNote('Second', 71);
  return midiByName;
}

const STORAGE_CALLS = [
  ['launch', 'getItem'],
  ['the first save', 'getItem'],
  ['the first save', 'setMany'],
  ['rename', 'getItem'],
  ['rename', 'setMany'],
  ['delete', 'getItem'],
  ['delete', 'setMany'],
  ['delete', 'removeItem'],
  ['the second save', 'getItem'],
  ['the second save', 'setMany'],
].map(([operation, method], callIndex) => ({ operation, method, callIndex }));

async function expectConfirmedLoopsAfterRestart(
  shouldFail: PhoneStorage['shouldFail'],
) {
  const storage = createStorageWithLoops('Intro', 'Riff');
  storage.shouldFail = shouldFail;
  const midiByName = await runOperations(storage);
  const loops = await readLoopsAfterRestart(storage);
  expect(new Map(loops.map(({ name, events }) => [name, events]))).toEqual(
    new Map(
      [...midiByName].map(([name, midi]) => [
        name,
        createRecording(midi).events,
      ]),
    ),
  );
}

test('STORAGE_CALLS lists every call that the operations make', async () => {
  const storage = createStorageWithLoops('Intro', 'Riff');
  await runOperations(storage);
  expect(storage.calls.map(({ method }) => method)).toEqual(
    STORAGE_CALLS.map(({ method }) => method),
  );
});

describe.each(STORAGE_CALLS)('$method of $operation', ({ callIndex }) => {
  test('fails alone, and a restart has exactly the confirmed loops', () =>
    expectConfirmedLoopsAfterRestart((_method, index) => index === callIndex));

  test('fails with all later calls, and a restart has exactly the confirmed loops', () =>
    expectConfirmedLoopsAfterRestart((_method, index) => index >= callIndex));
});
