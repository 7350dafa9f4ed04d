#pragma once

#include <atomic>

#include "engine/NotePool.h"

namespace glowstring {

/// Plays a one-second phrase that shows a voice's attack, slide, vibrato and release.
class AuditionPlayer {
 public:
  explicit AuditionPlayer(const VoiceBank& voices) : voices_(voices) {}

  /// Any thread. Replaces the phrase that is playing.
  void play(VoiceId voiceId) noexcept { requestedVoice_ = &voices_.getVoice(voiceId); }

  /// While the stream is closed. Drops the phrase that is playing or requested.
  void reset() noexcept;
  /// Audio thread. Adds one block to `bus`.
  void render(const BlockContext& context, MixBus& bus) noexcept;

 private:
  const VoiceBank& voices_;
  std::atomic<const Voice*> requestedVoice_ = nullptr;
  NotePool notes_;
  float elapsedMs_ = 0;
};

}  // namespace glowstring
