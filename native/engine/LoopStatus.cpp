#include "engine/LoopStatus.h"

namespace glowstring {

LoopStatus::Revision LoopStatus::beginRevision(double positionMs, int speed) noexcept {
  const auto revision = static_cast<Revision>(header_.load().revision + 1);
  header_ = {static_cast<float>(positionMs), revision, static_cast<std::uint8_t>(speed), false};
  return revision;
}

void LoopStatus::report(Revision revision, const LoopPlaybackState& state) noexcept {
  Header header = header_.load();
  if (header.revision != revision) {
    return;
  }
  for (int slot = 0; slot < kSlotCount; ++slot) {
    midiBySlot_[slot].store(state.midiBySlot[slot], std::memory_order_relaxed);
  }
  // Fails only if a command began a revision since the load, and then this report is stale.
  header_.compare_exchange_strong(
      header, {state.positionMs, revision, static_cast<std::uint8_t>(state.speed), true});
}

LoopPlaybackState LoopStatus::getState() const noexcept {
  const Header header = header_.load();
  LoopPlaybackState state{.positionMs = header.positionMs, .speed = header.speed};
  if (header.hasPitches) {
    for (int slot = 0; slot < kSlotCount; ++slot) {
      state.midiBySlot[slot] = midiBySlot_[slot].load(std::memory_order_relaxed);
    }
  }
  return state;
}

}  // namespace glowstring
