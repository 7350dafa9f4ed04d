#pragma once

#include <array>
#include <atomic>
#include <cstdint>

#include "engine/NotePool.h"
#include "engine/TouchMailbox.h"

namespace glowstring {

/// Sounds the fingers on the string.
class LivePlayer {
 public:
  explicit LivePlayer(const VoiceBank& voices) : voices_(voices) {}

  /// UI thread.
  void send(const Message& message) noexcept { slots_[message.slot].mailbox.post(message); }
  /// Any thread.
  void setVoice(VoiceId voiceId) noexcept { requestedVoiceId_ = voiceId; }

  /// While the stream is closed. Drops every note and unread tap. Fingers that are down restart.
  void reset() noexcept;
  /// Audio thread. Adds one block to `bus`.
  void render(const BlockContext& context, MixBus& bus) noexcept;

 private:
  struct Slot {
    TouchMailbox mailbox;
    std::uint32_t sequence = 0;  ///< Of the touch that started the newest note.
    Touch appliedTouch;
  };

  void startNextTouch(int slotIndex, std::uint32_t newestSequence,
                      const BlockContext& context) noexcept;
  void applyTouch(int slotIndex, Touch touch) noexcept;

  const VoiceBank& voices_;
  std::array<Slot, kSlotCount> slots_;
  std::atomic<VoiceId> requestedVoiceId_ = VoiceId::kBuzzy;
  VoiceId voiceId_ = VoiceId::kBuzzy;
  NotePool notes_;
};

}  // namespace glowstring
