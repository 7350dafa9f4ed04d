#pragma once

#include <memory>
#include <mutex>
#include <vector>

#include "engine/Engine.h"
#include "module/AudioOutput.h"

namespace glowstring {

// Stands in for the platform's audio system. Every method is thread-safe.
class FakeAudioDevice {
 public:
  enum class Failure { kNone, kOpen, kStart };

  struct StreamCounts {
    int total = 0;
    int open = 0;
    int maxOpen = 0;
  };

  AudioOutputFactory createOutputFactory();

  // Both apply to the streams that open afterwards.
  void setSampleRateHz(double sampleRateHz);
  void setFailure(Failure failure);

  // Runs the audio callback of the started stream. Returns no frames if there is none.
  std::vector<float> render(int frameCount);

  // Calls the disconnect handler of a stream, open or closed. The first stream has index 0.
  void disconnectStream(int streamIndex);

  StreamCounts getStreamCounts() const;

 private:
  class Output;

  mutable std::mutex mutex_;
  double sampleRateHz_ = 48'000;
  Failure failure_ = Failure::kNone;
  StreamCounts streamCounts_;
  std::vector<DisconnectHandler> disconnectHandlers_;
  std::shared_ptr<Engine> startedEngine_;
};

}  // namespace glowstring
