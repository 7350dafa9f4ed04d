#include "engine/LoopTransport.h"

#include <cmath>
#include <utility>

namespace glowstring {

void LoopTransport::load(Loop loop) {
  loop_ = std::make_shared<const Loop>(std::move(loop));
  hasPlayed_ = false;
  sendCommand({.speed = channel_.requestedSpeed});
}

void LoopTransport::play(double positionMs, std::int64_t cycleCount) {
  if (!loop_) {
    return;
  }
  const bool isPositionValid = std::isfinite(positionMs) && positionMs > 0;
  const double startMs = isPositionValid ? std::fmod(positionMs, loop_->lengthMs) : 0;
  const bool isLoopStart = !hasPlayed_ || startMs == 0;
  hasPlayed_ = true;

  LoopCursor cursor;
  while (cursor.readEventBefore(*loop_, startMs) != nullptr) {
  }
  sendCommand({
      .loop = loop_,
      .cycleCount = cycleCount,
      .positionMs = startMs,
      .speed = isLoopStart ? channel_.requestedSpeed.load() : channel_.status.getState().speed,
      .cursor = cursor,
  });
}

void LoopTransport::pause() {
  const LoopPlaybackState state = channel_.status.getState();
  sendCommand({.positionMs = state.positionMs, .speed = state.speed});
}

void LoopTransport::clear() {
  loop_.reset();
  sendCommand({});
}

void LoopTransport::sendCommand(LoopCommand command) {
  command.revision = channel_.status.beginRevision(command.positionMs, command.speed);
  channel_.commands.write(std::move(command));
}

}  // namespace glowstring
