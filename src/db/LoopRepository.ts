import uuid from 'react-native-uuid';
import { MAX_SAVED_LOOP_COUNT } from '../constants/limits';
import {
  createUniqueName,
  getLoopNameError,
  getUsedNames,
  normalizeLoopName,
} from '../music/loopNames';
import type { KeyValueStorage } from '../services/AppServices';
import type { Loop, Recording } from '../types/loop.type';
import type { LoopSummary } from '../types/loopSummary.type';
import { parseLoopEvents, serializeLoopEvents } from './loopEventsFormat';
import {
  createLoopRecord,
  EMPTY_LOOP_INDEX,
  parseLoopIndex,
  serializeLoopIndex,
  type LoopIndex,
} from './loopIndexFormat';
import { getLoopEventsKey, getLoopsBackupKey, LOOPS_KEY } from './storageKeys';

export class LibraryFullError extends Error {}

/** Throws for a name that would make its record invalid, and so hidden. */
function createStoredName(typedName: string, usedNames: string[]): string {
  const name = normalizeLoopName(typedName);
  const nameError = getLoopNameError(name);
  if (nameError !== null) {
    throw new Error(`typedName "${typedName}" is invalid: ${nameError}`);
  }
  return createUniqueName(name, usedNames);
}

/**
 * Saved loops. Operations on the index run one at a time, each from a fresh
 * read, and resolve to the resulting list, newest first. A rejected operation
 * has changed nothing.
 */
export default class LoopRepository {
  private queue: Promise<unknown> = Promise.resolve();
  /** A cache, so that an unchanged value is validated only once. */
  private lastIndex: { text: string; index: LoopIndex } | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Reads no events. */
  listLoops(): Promise<LoopSummary[]> {
    return this.enqueueOperation(async () => (await this.readIndex()).loops);
  }

  /** Reads only the events of this loop, whatever the size of the library. */
  async readLoop(summary: LoopSummary): Promise<Loop> {
    const { id, name, lengthMs, voiceId, createdAt, updatedAt } = summary;
    const text = await this.storage.getItem(getLoopEventsKey(id));
    const events = parseLoopEvents(text, lengthMs);
    return { id, name, lengthMs, voiceId, events, createdAt, updatedAt };
  }

  /** The new loop is the first of the list. */
  addLoop(recording: Recording, typedName: string): Promise<LoopSummary[]> {
    return this.enqueueOperation(async () => {
      const { index, backupEntries } = await this.readIndexOrBackup();
      const recordCount = index.loops.length + index.invalidRecords.length;
      if (recordCount >= MAX_SAVED_LOOP_COUNT) {
        throw new LibraryFullError(`The index has ${recordCount} records`);
      }
      const timestamp = new Date().toISOString();
      const record = createLoopRecord({
        ...recording,
        id: uuid.v4(),
        name: createStoredName(typedName, getUsedNames(index.loops)),
        createdAt: timestamp,
        updatedAt: timestamp,
      });
      return this.writeIndex(
        { ...index, loops: [record, ...index.loops] },
        {
          ...backupEntries,
          [getLoopEventsKey(record.id)]: serializeLoopEvents(recording.events),
        },
      );
    });
  }

  renameLoop(loopId: string, typedName: string): Promise<LoopSummary[]> {
    return this.enqueueOperation(async () => {
      const index = await this.readIndex();
      if (!index.loops.some(({ id }) => id === loopId)) {
        throw new Error(`The index has no record with loopId ${loopId}`);
      }
      const usedNames = getUsedNames(index.loops, loopId);
      const name = createStoredName(typedName, usedNames);
      const updatedAt = new Date().toISOString();
      const loops = index.loops.map(loop =>
        loop.id === loopId ? { ...loop, name, updatedAt } : loop,
      );
      return this.writeIndex({ ...index, loops });
    });
  }

  /** Call `removeEvents` once this has succeeded, so no listed loop lacks events. */
  removeRecord(loopId: string): Promise<LoopSummary[]> {
    return this.enqueueOperation(async () => {
      const index = await this.readIndex();
      const loops = index.loops.filter(({ id }) => id !== loopId);
      return this.writeIndex({ ...index, loops });
    });
  }

  removeEvents(loopId: string): Promise<void> {
    return this.storage.removeItem(getLoopEventsKey(loopId));
  }

  private enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.queue.then(operation);
    this.queue = Promise.allSettled([result]);
    return result;
  }

  private async readIndex(): Promise<LoopIndex> {
    const { index, backupEntries } = await this.readIndexOrBackup();
    if (backupEntries !== undefined) {
      throw new Error(`The value of "${LOOPS_KEY}" is not a JSON array`);
    }
    return index;
  }

  /** A value that does not parse gives an empty index and the entry that keeps it. */
  private async readIndexOrBackup(): Promise<{
    index: LoopIndex;
    backupEntries?: Record<string, string>;
  }> {
    const text = await this.storage.getItem(LOOPS_KEY);
    if (text === null) {
      return { index: EMPTY_LOOP_INDEX };
    }
    if (text === this.lastIndex?.text) {
      return { index: this.lastIndex.index };
    }
    const index = parseLoopIndex(text);
    if (index === null) {
      const backupEntries = { [getLoopsBackupKey(uuid.v4())]: text };
      return { index: EMPTY_LOOP_INDEX, backupEntries };
    }
    this.lastIndex = { text, index };
    return { index };
  }

  private async writeIndex(
    index: LoopIndex,
    otherEntries: Record<string, string> = {},
  ): Promise<LoopSummary[]> {
    const text = serializeLoopIndex(index);
    await this.storage.setMany({ ...otherEntries, [LOOPS_KEY]: text });
    this.lastIndex = { text, index };
    return index.loops;
  }
}
