import { AppState, Platform, type AppStateStatus } from 'react-native';
import { isLooperRunning } from '../music/looperTransitions';
import type { AppServices } from '../services/AppServices';
import type { AppStores } from './appStores';

const BLUETOOTH_TOAST_DURATION_MS = 7000;

/**
 * Starts the audio and keeps it in step with the system and the looper.
 * Returns the function that disconnects and stops it.
 */
export function connectAudioSession(
  { audioEngine, setKeepAwake }: AppServices,
  { activeVoices, audioStatus, looper, settings, toast }: AppStores,
): () => void {
  const { requestRelease } = activeVoices.getState();
  const { startAudio, stopAudio, reportOutputFailure } = audioStatus.getState();
  let hasExplainedBluetooth = false;

  function silenceVoices(): void {
    requestRelease();
    looper.getState().interruptLoop();
  }

  function suspendAudio(): void {
    silenceVoices();
    stopAudio();
  }

  async function startAudioForLooper(): Promise<void> {
    await startAudio();
    if (audioStatus.getState().status === 'unavailable') {
      looper.getState().pauseLoop();
    }
  }

  function handleAppStateChange(appState: AppStateStatus): void {
    if (appState === 'active') {
      startAudio();
      return;
    }
    settings.getState().flushSettings();
    if (appState === 'background') {
      suspendAudio();
    } else {
      requestRelease();
    }
  }

  const appStateSubscriptions = [
    AppState.addEventListener('change', handleAppStateChange),
  ];
  if (Platform.OS === 'android') {
    appStateSubscriptions.push(
      AppState.addEventListener('blur', requestRelease),
    );
  }

  const unsubscribers = [
    audioEngine.onInterruption(cause =>
      cause === 'audioFocusLoss' ? suspendAudio() : silenceVoices(),
    ),
    audioEngine.onOutputFailure(() => {
      silenceVoices();
      reportOutputFailure();
    }),
    audioEngine.onRouteChange(({ isBluetooth }) => {
      if (isBluetooth && !hasExplainedBluetooth) {
        hasExplainedBluetooth = true;
        toast
          .getState()
          .showToast('bluetoothDelay', BLUETOOTH_TOAST_DURATION_MS);
      }
    }),
    looper.subscribe(({ status }, previous) => {
      if (status !== previous.status) {
        setKeepAwake(isLooperRunning(status));
        if (isLooperRunning(status)) {
          startAudioForLooper();
        }
      }
    }),
  ];

  startAudio();

  return () => {
    suspendAudio();
    appStateSubscriptions.forEach(subscription => subscription.remove());
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
