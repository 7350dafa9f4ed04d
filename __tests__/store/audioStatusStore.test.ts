import { createAudioStatusStore } from '../../src/store/audioStatusStore';
import { createFakeServices } from '../support/fakeServices';

test('a start that fails after a stop leaves the status stopped', async () => {
  const services = createFakeServices();
  const store = createAudioStatusStore(services);
  services.audioEngine.shouldFailOnStart = true;
  const pendingStart = store.getState().startAudio();
  store.getState().stopAudio();
  await pendingStart;
  expect(store.getState().status).toBe('stopped');
});
