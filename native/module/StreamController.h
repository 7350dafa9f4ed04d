#pragma once

#include <atomic>
#include <cstdint>
#include <functional>
#include <memory>
#include <optional>
#include <string>

#include "engine/Engine.h"
#include "module/AudioOutput.h"
#include "module/SerialQueue.h"

namespace glowstring {

// Owns the engine's output stream, of which there is at most one.
//
// Opening a stream can block for hundreds of milliseconds, so start, stop and restart only queue
// their work and return. They are callable from any thread but the audio thread. The work and every
// callback run in order on one control thread.
class StreamController {
 public:
  struct Listener {
    std::function<void()> onOpen;
    // The stream stays closed until the next start.
    std::function<void(const std::string& errorMessage)> onRestartFailure;
  };

  using StartCallback = std::function<void(const std::optional<std::string>& errorMessage)>;

  StreamController(std::shared_ptr<Engine> engine, AudioOutputFactory openOutput,
                   Listener listener);
  StreamController(const StreamController&) = delete;
  StreamController& operator=(const StreamController&) = delete;

  // Blocks until the stream is closed. No callback runs afterwards.
  ~StreamController();

  // Opens the stream if it is closed.
  void start(StartCallback onComplete);

  void stop(std::function<void()> onComplete);

  // Reopens the stream if it is open. Requests made before a reopen begins share that reopen.
  void restart();

 private:
  // Returns the error message on failure.
  std::optional<std::string> openStream();
  void restartStream(std::uint64_t streamId);
  DisconnectHandler createRestartRequest(std::uint64_t streamId);

  const std::shared_ptr<Engine> engine_;
  const AudioOutputFactory openOutput_;
  const Listener listener_;

  // Control thread only. Null while the stream is closed.
  std::unique_ptr<AudioOutput> output_;
  // Incremented as each open begins, which makes the restart requests before it stale.
  std::atomic<std::uint64_t> currentStreamId_ = 0;
  // Shared with disconnect handlers, which the platform can call after this object is destroyed.
  const std::shared_ptr<SerialQueue> controlQueue_ = std::make_shared<SerialQueue>();
};

}  // namespace glowstring
