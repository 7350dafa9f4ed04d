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
    notes_.changeVoice(voices_.getVoice(voiceId_), context);
  }
  for (int slotIndex = 0; slotIndex < kSlotCount; ++slotIndex) {
    readMailbox(slotIndex, context);
  }
  notes_.render(context, 1, bus);
}

/// Starts at most one touch per block, in the order in which they were sent.
void LivePlayer::readMailbox(int slotIndex, const BlockContext& context) noexcept {
  Slot& slot = slots_[slotIndex];
  const std::uint32_t newest = slot.mailbox.getNewestSequence();
  const bool hasUnreadTouch = newest != slot.sequence;
  if (hasUnreadTouch) {
    slot.sequence = newest + 1 - std::min(newest - slot.sequence, TouchMailbox::kCapacity);
  }

  const Touch touch = slot.mailbox.getTouch(slot.sequence);
  if (hasUnreadTouch) {
    notes_.startNote(voices_.getVoice(voiceId_),
                     {slotIndex, MessageType::kOn, touch.midi, touch.getGain()}, 0, context);
  } else if (touch == slot.appliedTouch) {
    return;
  } else {
    notes_.moveNote(slotIndex, touch.midi, touch.getGain());
  }
  if (!touch.isDown) {
    notes_.releaseNote(slotIndex);
  }
  slot.appliedTouch = touch;
}

}  // namespace glowstring
