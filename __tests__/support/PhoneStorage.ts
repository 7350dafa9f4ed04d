import type { KeyValueStorage } from '../../src/services/AppServices';

/** The smallest reported size of the cursor window that Android reads through. */
export const ANDROID_READ_LIMIT_BYTES = 1024 * 1024;

type Method = keyof KeyValueStorage;

/** In-memory storage with Android's read limit, and failures on demand. */
export default class PhoneStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  readonly calls: { method: Method; keys: string[] }[] = [];
  /** The call fails, and changes nothing, if this returns true. */
  shouldFail: (method: Method, callIndex: number) => boolean = () => false;
  /** Each call waits for this before it takes effect. */
  waitForTurn: () => Promise<unknown> = async () => {};

  constructor(entries: Record<string, string> = {}) {
    this.values = new Map(Object.entries(entries));
  }

  async getItem(key: string) {
    await this.beginCall('getItem', [key]);
    const value = this.values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`The value of "${key}" exceeds the cursor window`);
    }
    return value;
  }

  async setItem(key: string, value: string) {
    await this.beginCall('setItem', [key]);
    this.values.set(key, value);
  }

  async setMany(entries: Record<string, string>) {
    await this.beginCall('setMany', Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeItem(key: string) {
    await this.beginCall('removeItem', [key]);
    this.values.delete(key);
  }

  failMethod(failingMethod: Method | null) {
    this.shouldFail = method => method === failingMethod;
  }

  getEntries() {
    return Object.fromEntries(this.values);
  }

  private async beginCall(method: Method, keys: string[]) {
    const callIndex = this.calls.push({ method, keys }) - 1;
    await this.waitForTurn();
    if (this.shouldFail(method, callIndex)) {
      throw new Error(`Injected failure of ${method}, call ${callIndex}`);
    }
  }
}
