import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import App from './App';
import { name as appName } from './app.json';
import { createNativeAudioEngine } from './src/services/createNativeAudioEngine';
import { playHapticTick } from './src/services/haptics';
import engineModule from './src/specs/NativeAudioEngineCxx';
import sessionModule from './src/specs/NativeAudioSession';
import keepAwakeModule from './src/specs/NativeKeepAwake';

/** @type {import('./src/services/AppServices').AppServices} */
const services = {
  audioEngine: createNativeAudioEngine({ engineModule, sessionModule }),
  storage: createAsyncStorage('glowstring'),
  playHapticTick,
  setKeepAwake: isEnabled => keepAwakeModule.setEnabled(isEnabled),
  GradientView: LinearGradient,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
