import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/services/AppServices';

export async function createPreviewStorage(
  _parameters: URLSearchParams,
): Promise<KeyValueStorage> {
  return createAsyncStorage('glowstring');
}
