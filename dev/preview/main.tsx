import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import type { AppServices } from '../../src/services/AppServices';
import { createPreviewAudioEngine } from './createPreviewAudioEngine';
import { createPreviewStorage } from './createPreviewStorage';
import { discardRetargetedClicks } from './discardRetargetedClicks';

import PreviewGradient from './PreviewGradient';

const parameters = new URLSearchParams(window.location.search);

const services: AppServices = {
  audioEngine: createPreviewAudioEngine(parameters),
  storage: await createPreviewStorage(parameters),
  // A browser preview has no haptics and no screen timeout.
  playHapticTick: () => {},
  setKeepAwake: () => {},
  GradientView: PreviewGradient,
};

discardRetargetedClicks();

// The launch benchmark starts here, after the sample loops have been generated.
performance.mark('launch');
AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
