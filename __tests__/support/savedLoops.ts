import { createLibraryEntries } from '../../dev/samples/sampleLibrary';
import LoopRepository from '../../src/db/LoopRepository';
import { createAppStores } from '../../src/store/appStores';
import type { Recording } from '../../src/types/loop.type';
import { createFakeServices } from './fakeServices';
import PhoneStorage from './PhoneStorage';

/** A 1-second loop of one note. `midi` tells recordings apart. */
export function createRecording(midi = 60): Recording {
  return {
    lengthMs: 1000,
    voiceId: 'buzzy',
    events: [
      { tMs: 0, slot: 0, type: 'on', midi, gain: 0.7 },
      { tMs: 500, slot: 0, type: 'off', midi, gain: 0.7 },
    ],
  };
}

/** Holds one loop per name, in list order. The loop at index N plays note 60 + N. */
export function createStorageWithLoops(...names: string[]) {
  const samples = names.map((name, index) => ({
    name,
    recording: createRecording(60 + index),
  }));
  return new PhoneStorage(createLibraryEntries(names.length, samples));
}

export function getNames(loops: { name: string }[]) {
  return loops.map(({ name }) => name);
}

/** Reads every listed loop, with its events, as the app does after a restart. */
export async function readLoopsAfterRestart(storage: PhoneStorage) {
  const repository = new LoopRepository(new PhoneStorage(storage.getEntries()));
  const summaries = await repository.listLoops();
  return Promise.all(summaries.map(summary => repository.readLoop(summary)));
}

/** Creates the app's stores over `storage` and reads the library. */
export async function launchStores(storage: PhoneStorage) {
  const services = { ...createFakeServices(), storage };
  const stores = createAppStores(services);
  const getLibrary = stores.loopLibrary.getState;
  const getLooper = stores.looper.getState;
  await getLibrary().loadLibrary();
  return {
    audioEngine: services.audioEngine,
    getLibrary,
    getLooper,
    getToastKey: () => stores.toast.getState().toast?.messageKey,

    /** Leaves `createRecording(midi)` playing and dirty. */
    recordNote(midi: number) {
      const { events, lengthMs } = createRecording(midi);
      const startTimeMs = Date.now();
      getLooper().startRecording(startTimeMs);
      events.forEach(event =>
        getLooper().recordMessages([event], startTimeMs + event.tMs),
      );
      getLooper().stopRecording(startTimeMs + lengthMs);
    },
  };
}
