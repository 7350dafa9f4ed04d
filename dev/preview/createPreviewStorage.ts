import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { MAX_SAVED_LOOP_COUNT } from '../../src/constants/limits';
import type { KeyValueStorage } from '../../src/services/AppServices';
import { clamp } from '../../src/utils/numbers';
import {
  createLibraryEntries,
  createMemoryStorage,
} from '../samples/sampleLibrary';

function createRejection(mode: string): () => Promise<never> {
  return () => Promise.reject(new Error(`The URL has storage=${mode}`));
}

/**
 * The browser's AsyncStorage, unless the URL has these parameters:
 * - `loopCount=N`: N sample loops, in memory.
 * - `storage=full`: every write fails.
 * - `storage=unreadable`: every read fails.
 */
export async function createPreviewStorage(
  parameters: URLSearchParams,
): Promise<KeyValueStorage> {
  const loopCount = parameters.get('loopCount');
  const storage =
    loopCount === null
      ? createAsyncStorage('glowstring')
      : await createMemoryStorage(
          createLibraryEntries(
            clamp(Number(loopCount), 0, MAX_SAVED_LOOP_COUNT),
          ),
        );

  const mode = parameters.get('storage');
  switch (mode) {
    case 'full':
      return {
        ...storage,
        setItem: createRejection(mode),
        setMany: createRejection(mode),
      };
    case 'unreadable':
      return { ...storage, getItem: createRejection(mode) };
    default:
      return storage;
  }
}
