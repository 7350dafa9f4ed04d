import type { AudioEngine } from '../../src/services/AudioEngine';
import PreviewAudioEngine from './PreviewAudioEngine';

class InitiallyUnavailableEngine extends PreviewAudioEngine {
  private hasFailed = false;

  override async start(): Promise<void> {
    if (!this.hasFailed) {
      this.hasFailed = true;
      throw new Error('The URL has audio=unavailable');
    }
    return super.start();
  }
}

/**
 * The WebAssembly engine, with these URL parameters:
 * - `audio=unavailable`: the first `start` fails, and the retry succeeds.
 * - `audio=bluetooth`: the route is reported as Bluetooth.
 */
export function createPreviewAudioEngine(
  parameters: URLSearchParams,
): AudioEngine {
  const mode = parameters.get('audio');
  const engine =
    mode === 'unavailable'
      ? new InitiallyUnavailableEngine()
      : new PreviewAudioEngine();
  if (mode === 'bluetooth') {
    const { onRouteChange } = engine;
    engine.onRouteChange = listener =>
      onRouteChange(() => listener({ isBluetooth: true }));
  }
  return engine;
}
