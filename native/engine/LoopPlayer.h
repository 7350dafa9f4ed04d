#pragma once

#include "engine/LinearRamp.h"
#include "engine/LoopTransport.h"
#include "engine/NotePool.h"

namespace glowstring {

/// Plays the loop on the audio clock. Audio thread only, except for reset().
class LoopPlayer {
 public:
  LoopPlayer(const VoiceBank& voices, LoopChannel& channel) : voices_(voices), channel_(channel) {}

  /// While the stream is closed. Drops every note and keeps the position. Held notes restart.
  void reset() noexcept;
  /// Adds one block to `bus`.
  void render(const BlockContext& context, MixBus& bus) noexcept;
  /// Publishes the state that the last block reached.
  void reportStatus() noexcept;

 private:
  void fetchCommand() noexcept;
  void updateVolume() noexcept;
  void startHeldNotes(const Loop& loop, const BlockContext& context) noexcept;
  void advance(const Loop& loop, const BlockContext& context) noexcept;
  void applyMessage(const Loop& loop, Message message, int frameOffset,
                    const BlockContext& context) noexcept;
  float transpose(float midi) const noexcept;

  const VoiceBank& voices_;
  LoopChannel& channel_;
  NotePool notes_;
  LinearRamp volume_{1};
  LoopCursor cursor_;
  double positionMs_ = 0;  ///< In recorded time, so it does not depend on speed or sample rate.
  int speed_ = 1;
  std::int64_t remainingCycleCount_ = 0;
  bool shouldStartHeldNotes_ = false;
};

}  // namespace glowstring
