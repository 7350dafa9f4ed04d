import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import type { AppServices } from '../../src/services/AppServices';
import FakeAudioEngine from '../FakeAudioEngine';
import { createPreviewStorage } from './createPreviewStorage';
import PreviewGradient from './PreviewGradient';

const parameters = new URLSearchParams(window.location.search);

const services: AppServices = {
  audioEngine: new FakeAudioEngine(),
  storage: await createPreviewStorage(parameters),
  // A browser preview has no haptics and no screen timeout.
  playHapticTick: () => {},
  setKeepAwake: () => {},
  GradientView: PreviewGradient,
};

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
