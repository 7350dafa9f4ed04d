import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import type { AppServices } from '../../src/services/AppServices';
import { createPreviewStorage } from './createPreviewStorage';
import { discardRetargetedClicks } from './discardRetargetedClicks';
import PreviewAudioEngine from './PreviewAudioEngine';
import PreviewGradient from './PreviewGradient';

const parameters = new URLSearchParams(window.location.search);

/** For `?audio=unavailable`: the first `start` fails, and the retry succeeds. */
class InitiallyUnavailableEngine extends PreviewAudioEngine {
  private hasFailed = false;

  override async start(): Promise<void> {
    if (!this.hasFailed) {
      this.hasFailed = true;
      throw new Error('start() failed because of ?audio=unavailable');
    }
    return super.start();
  }
}

const services: AppServices = {
  audioEngine:
    parameters.get('audio') === 'unavailable'
      ? new InitiallyUnavailableEngine()
      : new PreviewAudioEngine(),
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
