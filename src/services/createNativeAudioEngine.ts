import type { AudioEngine } from './AudioEngine';
import {
  createNativeStreamControl,
  type NativeAudioModules,
} from './createNativeStreamControl';
import {
  decodeLoopPlaybackState,
  encodeLoopEvents,
  encodeMessageType,
  encodeVoiceId,
} from './engineEncoding';

/** Implements `AudioEngine` on the phone's native modules. */
export function createNativeAudioEngine(
  modules: NativeAudioModules,
): AudioEngine {
  const { engineModule } = modules;

  // The worklets capture these host functions and never `engineModule`: a
  // TurboModule crashes when the UI runtime looks up one of its methods.
  const sendMessage = engineModule.createMessageSender();
  const readMonotonicClock = engineModule.createMonotonicClock();
  const readLoopPlaybackState = engineModule.createLoopPlaybackStateReader();

  return {
    ...createNativeStreamControl(modules),

    send: ({ slot, type, midi, gain }) => {
      'worklet';
      sendMessage(slot, encodeMessageType(type), midi, gain);
    },
    getMonotonicTimeMs: () => {
      'worklet';
      return readMonotonicClock();
    },
    getLoopPlaybackState: () => {
      'worklet';
      return decodeLoopPlaybackState(readLoopPlaybackState());
    },

    setVoice: voiceId => engineModule.setVoice(encodeVoiceId(voiceId)),
    auditionVoice: voiceId =>
      engineModule.auditionVoice(encodeVoiceId(voiceId)),
    setVibrato: (depthCents, rateHz) =>
      engineModule.setVibrato(depthCents, rateHz),
    setLoopVolume: volume => engineModule.setLoopVolume(volume),

    loadLoop: ({ events, lengthMs, voiceId }) =>
      engineModule.loadLoop(
        encodeLoopEvents(events),
        lengthMs,
        encodeVoiceId(voiceId),
      ),
    playLoop: positionMs => engineModule.playLoop(positionMs),
    pauseLoop: () => engineModule.pauseLoop(),
    clearLoop: () => engineModule.clearLoop(),
    setLoopSpeed: speed => engineModule.setLoopSpeed(speed),
  };
}
