import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import uuid from 'react-native-uuid';
import { serializeLoopEvents } from '../../src/db/loopEventsFormat';
import {
  createLoopRecord,
  serializeLoopIndex,
} from '../../src/db/loopIndexFormat';
import { getLoopEventsKey, LOOPS_KEY } from '../../src/db/storageKeys';
import { formatNumberedName } from '../../src/music/loopNames';
import type { KeyValueStorage } from '../../src/services/AppServices';
import type { Recording } from '../../src/types/loop.type';
import { SAMPLE_PHRASES } from './samplePhrases';
import { recordPhrase } from './sampleRecordings';

export interface SampleLoop {
  name: string;
  recording: Recording;
}

const SAVE_INTERVAL_MS = 31 * 60 * 60 * 1000;

function createSampleLoops(): SampleLoop[] {
  return SAMPLE_PHRASES.map(phrase => ({
    name: phrase.name,
    recording: recordPhrase(phrase),
  }));
}

/** The stored keys and values of `loopCount` loops that cycle through `samples`. */
export function createLibraryEntries(
  loopCount: number,
  samples: SampleLoop[] = createSampleLoops(),
): Record<string, string> {
  // Each sample is encoded once, so that its copies share one events string.
  const templates = samples.map(({ name, recording }) => ({
    record: createLoopRecord({
      ...recording,
      name,
      id: '',
      createdAt: '',
      updatedAt: '',
    }),
    eventsText: serializeLoopEvents(recording.events),
  }));
  const entries: Record<string, string> = {};
  const loops = Array.from({ length: loopCount }, (_, index) => {
    const { record, eventsText } = templates[index % templates.length];
    const id = uuid.v4();
    const copyNumber = Math.floor(index / templates.length) + 1;
    const date = new Date(Date.now() - index * SAVE_INTERVAL_MS).toISOString();
    entries[getLoopEventsKey(id)] = eventsText;
    const name = formatNumberedName(record.name, copyNumber);
    return { ...record, id, name, createdAt: date, updatedAt: date };
  });
  entries[LOOPS_KEY] = serializeLoopIndex({ loops, invalidRecords: [] });
  return entries;
}

/** A new instance of AsyncStorage's in-memory implementation, holding `entries`. */
export async function createMemoryStorage(
  entries: Record<string, string>,
): Promise<KeyValueStorage> {
  const storage = createAsyncStorage(uuid.v4());
  await storage.setMany(entries);
  return storage;
}
