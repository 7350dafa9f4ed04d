import { createLibraryEntries } from '../../dev/samples/sampleLibrary';
import PhoneStorage from '../support/PhoneStorage';
import {
  createRecording,
  createStorageWithLoops,
  getNames,
  launchStores,
} from '../support/savedLoops';

jest.useFakeTimers();

async function launchWithLoops(...names: string[]) {
  const storage = createStorageWithLoops(...names);
  const app = await launchStores(storage);
  return { ...app, storage, loops: app.getLibrary().loops };
}

/** Suspends the next storage call until the returned function is called. */
function suspendNextCall(storage: PhoneStorage) {
  let resumeCall = () => {};
  const turns = [new Promise<void>(resolve => (resumeCall = resolve))];
  storage.waitForTurn = async () => turns.pop();
  return resumeCall;
}

describe('saveLoop', () => {
  test('a saved loop becomes the loaded loop and is no longer dirty', async () => {
    const app = await launchWithLoops('Older');
    app.recordNote(70);
    await app.getLibrary().saveLoop('Riff');
    const { id } = app.getLibrary().loops[0];
    expect(app.getLooper()).toMatchObject({ dirty: false, currentLoopId: id });
  });

  test('a second call during the write saves nothing', async () => {
    const app = await launchWithLoops();
    app.recordNote(70);
    const { saveLoop } = app.getLibrary();
    await Promise.all([saveLoop('Riff'), saveLoop('Riff')]);
    expect(getNames(app.getLibrary().loops)).toEqual(['Riff']);
  });

  test('a second call after the write saves nothing', async () => {
    const app = await launchWithLoops();
    app.recordNote(70);
    await app.getLibrary().saveLoop('Riff');
    await app.getLibrary().saveLoop('Riff');
    expect(getNames(app.getLibrary().loops)).toEqual(['Riff']);
  });

  test('a failed write leaves the loop playing and dirty', async () => {
    const app = await launchWithLoops();
    app.recordNote(70);
    app.storage.failMethod('setMany');
    await app.getLibrary().saveLoop('Riff');
    expect(app.getLooper()).toMatchObject({ status: 'playing', dirty: true });
  });

  test('a recording made during the write stays dirty', async () => {
    const app = await launchWithLoops();
    app.recordNote(70);
    const save = app.getLibrary().saveLoop('Riff');
    app.recordNote(71);
    await save;
    expect(app.getLooper()).toMatchObject({ dirty: true, currentLoopId: null });
  });

  test('a full library says so', async () => {
    const app = await launchStores(
      new PhoneStorage(createLibraryEntries(1000)),
    );
    app.recordNote(70);
    await app.getLibrary().saveLoop('Riff');
    expect(app.getToastKey()).toBe('libraryFull');
  });

  test('a save after a failed launch brings back the whole list', async () => {
    const storage = createStorageWithLoops('Older');
    storage.shouldFail = (_method, callIndex) => callIndex === 0;
    const app = await launchStores(storage);
    app.recordNote(70);
    await app.getLibrary().saveLoop('Riff');
    expect(app.getLibrary()).toMatchObject({
      status: 'ready',
      loops: [{ name: 'Riff' }, { name: 'Older' }],
    });
  });
});

describe('openLoop', () => {
  test('missing events leave the dirty loop in the looper', async () => {
    const app = await launchWithLoops('Riff');
    app.storage.values.delete(`loop-events:${app.loops[0].id}`);
    app.recordNote(70);
    expect(await app.getLibrary().openLoop(app.loops[0])).toBe(false);
    expect(app.getLooper()).toMatchObject({
      recording: createRecording(70),
      dirty: true,
    });
  });

  test('a loop that the engine refuses is reported', async () => {
    const app = await launchWithLoops('Riff');
    jest.spyOn(app.audioEngine, 'loadLoop').mockImplementation(() => {
      throw new Error('events[0] is malformed');
    });
    await app.getLibrary().openLoop(app.loops[0]);
    expect(app.getToastKey()).toBe('loopLoadFailed');
  });

  describe('while the read is in flight', () => {
    async function startSuspendedOpen() {
      const app = await launchWithLoops('Slow', 'Other');
      const resumeCall = suspendNextCall(app.storage);
      const result = app.getLibrary().openLoop(app.loops[0]);
      const finishOpen = () => {
        resumeCall();
        return result;
      };
      return { ...app, finishOpen };
    }

    test('a later request wins', async () => {
      const app = await startSuspendedOpen();
      await app.getLibrary().openLoop(app.loops[1]);
      await app.finishOpen();
      expect(app.getLooper().currentLoopId).toBe(app.loops[1].id);
    });

    test('deleting the loop cancels the load without an error', async () => {
      const app = await startSuspendedOpen();
      await app.getLibrary().deleteLoop(app.loops[0].id);
      expect(await app.finishOpen()).toBe(false);
      expect(app.getToastKey()).toBeUndefined();
    });

    test('starting a recording cancels the load', async () => {
      const app = await startSuspendedOpen();
      app.getLooper().startRecording(Date.now());
      expect(await app.finishOpen()).toBe(false);
    });

    test('a finished recording is not replaced', async () => {
      const app = await startSuspendedOpen();
      app.recordNote(70);
      await app.finishOpen();
      expect(app.audioEngine.recording).toEqual(createRecording(70));
    });
  });
});

describe('deleteLoop', () => {
  test('removes the record and the events', async () => {
    const app = await launchWithLoops('Riff');
    await app.getLibrary().deleteLoop(app.loops[0].id);
    expect(app.storage.getEntries()).toEqual({ loops: '[]' });
  });

  test('the loaded loop stays in the looper, dirty', async () => {
    const app = await launchWithLoops('Riff');
    await app.getLibrary().openLoop(app.loops[0]);
    await app.getLibrary().deleteLoop(app.loops[0].id);
    expect(app.getLooper()).toMatchObject({
      status: 'playing',
      currentLoopId: null,
      dirty: true,
    });
  });

  test('a second call for the same loop shows no error', async () => {
    const app = await launchWithLoops('Riff');
    const { deleteLoop } = app.getLibrary();
    await Promise.all([
      deleteLoop(app.loops[0].id),
      deleteLoop(app.loops[0].id),
    ]);
    expect(app.getToastKey()).toBeUndefined();
  });

  test('events that could not be removed are reported', async () => {
    const app = await launchWithLoops('Riff');
    app.storage.failMethod('removeItem');
    await app.getLibrary().deleteLoop(app.loops[0].id);
    expect(app.getToastKey()).toBe('loopSpaceNotFreed');
  });
});
