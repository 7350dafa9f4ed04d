#include "engine/LivePlayer.h"

#include <algorithm>

namespace glowstring {

void LivePlayer::reset() noexcept {
  notes_.clear();
  for (Slot& slot : slots_) {
    const std::uint32_t newest = slot.mailbox.getNewestSequence();
    slot.sequence = slot.mailbox.getTouch(newest).isDown ? newest - 1 : newest;
  }
}

void LivePlayer::render(const BlockContext& context, MixBus& bus) noexcept {
  if (const VoiceId requested = requestedVoiceId_; requested != voiceId_) {
    voiceId_ = requested;
    notes_.changeVoice(voices_.getVoice(voiceId_));
  }
  for (int slotIndex = 0; slotIndex < kSlotCount; ++slotIndex) {
    const Slot& slot = slots_[slotIndex];
    if (const std::uint32_t newest = slot.mailbox.getNewestSequence(); newest != slot.sequence) {
      startNextTouch(slotIndex, newest, context);
    } else if (const Touch touch = slot.mailbox.getTouch(newest); touch != slot.appliedTouch) {
      applyTouch(slotIndex, touch);
    }
  }
  notes_.render(context, 1, bus);
}

/// Starts the oldest touch that is unread, so taps sound in order, one per block.
void LivePlayer::startNextTouch(int slotIndex, std::uint32_t newestSequence,
                                const BlockContext& context) noexcept {
  Slot& slot = slots_[slotIndex];
  const std::uint32_t unreadCount =
      std::min(newestSequence - slot.sequence, TouchMailbox::kCapacity);
  slot.sequence = newestSequence - unreadCount + 1;
  const Touch touch = slot.mailbox.getTouch(slot.sequence);
  notes_.startNote(voices_.getVoice(voiceId_),
                   {slotIndex, MessageType::kOn, touch.midi, touch.getGain()}, 0, context);
  applyTouch(slotIndex, touch);
}

void LivePlayer::applyTouch(int slotIndex, Touch touch) noexcept {
  slots_[slotIndex].appliedTouch = touch;
  notes_.moveNote(slotIndex, touch.midi, touch.getGain());
  if (!touch.isDown) {
    notes_.releaseNote(slotIndex);
  }
}

}  // namespace glowstring
