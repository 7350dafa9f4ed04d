#pragma once

#include <atomic>
#include <cstdint>
#include <limits>
#include <memory>

#include "engine/Loop.h"
#include "engine/LoopCursor.h"
#include "engine/LoopStatus.h"
#include "engine/TripleBuffer.h"

namespace glowstring {

inline constexpr std::int64_t kEndlessCycleCount = std::numeric_limits<std::int64_t>::max();

/// Everything that playback starts from, so the newest command supersedes any that went unread.
struct LoopCommand {
  std::shared_ptr<const Loop> loop = nullptr;
  std::int64_t cycleCount = 0;  ///< 0 while paused or empty.
  double positionMs = 0;
  int speed = 1;
  LoopCursor cursor = {};
  LoopStatus::Revision revision = 0;
};

/// What the JS thread's LoopTransport and the audio thread's LoopPlayer share.
struct LoopChannel {
  TripleBuffer<LoopCommand> commands;
  std::atomic<int> requestedSpeed = 1;
  std::atomic<float> volume = 1;
  LoopStatus status;
};

/// The looper's controls. JS thread only. It does the work that takes unbounded time (allocating,
/// freeing and seeking) so that the audio thread does none.
class LoopTransport {
 public:
  explicit LoopTransport(LoopChannel& channel) : channel_(channel) {}

  void load(Loop loop);
  void play(double positionMs, std::int64_t cycleCount);
  void pause();
  void clear();

 private:
  void sendCommand(LoopCommand command);

  LoopChannel& channel_;
  std::shared_ptr<const Loop> loop_;
  bool hasPlayed_ = false;
};

}  // namespace glowstring
