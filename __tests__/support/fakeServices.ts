import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import FakeAudioEngine from '../../dev/FakeAudioEngine';

let databaseCount = 0;

export function createFakeServices() {
  databaseCount += 1;
  return {
    audioEngine: new FakeAudioEngine(),
    storage: createAsyncStorage(`database-${databaseCount}`),
    playHapticTick: jest.fn(),
    setKeepAwake: jest.fn(),
    GradientView: () => null,
  };
}
