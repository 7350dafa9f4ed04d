#pragma once

#include <GlowstringSpecsJSI.h>

#include <array>
#include <functional>
#include <memory>
#include <vector>

#include "engine/Engine.h"
#include "module/AudioOutput.h"
#include "module/StreamController.h"

namespace glowstring {

// Implements src/specs/NativeAudioEngineCxx.ts, which documents the methods. They run on the JS
// thread. React Native destroys the module with its JS runtime, so a reload closes the stream.
class AudioEngineModule : public facebook::react::NativeAudioEngineCxxCxxSpec<AudioEngineModule> {
 public:
  using Runtime = facebook::jsi::Runtime;
  using Promise = facebook::react::AsyncPromise<>;

  AudioEngineModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker,
                    AudioOutputFactory openOutput);

  Promise startStream(Runtime& runtime);
  Promise stopStream(Runtime& runtime);
  void restartStream(Runtime& runtime);

  // React Native wraps each returned function in a host function. It must not capture `this`: the
  // UI runtime keeps its copy after the module is destroyed.
  std::function<void(double, double, double, double)> createMessageSender(Runtime& runtime);
  std::function<double()> createMonotonicClock(Runtime& runtime);
  std::function<std::array<double, 6>()> createLoopPlaybackStateReader(Runtime& runtime);

  void setVoice(Runtime& runtime, int voiceIndex);
  void auditionVoice(Runtime& runtime, int voiceIndex);
  void setVibrato(Runtime& runtime, double depthCents, double rateHz);
  void setLoopVolume(Runtime& runtime, double volume);

  void loadLoop(Runtime& runtime, std::vector<double> encodedEvents, double lengthMs,
                int voiceIndex);
  void playLoop(Runtime& runtime, double positionMs);
  void pauseLoop(Runtime& runtime);
  void clearLoop(Runtime& runtime);
  void setLoopSpeed(Runtime& runtime, int speed);

 private:
  const std::shared_ptr<Engine> engine_ = std::make_shared<Engine>();
  StreamController streamController_;
};

}  // namespace glowstring
