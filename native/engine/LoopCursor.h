#pragma once

#include <array>
#include <cstddef>
#include <optional>

#include "engine/Loop.h"

namespace glowstring {

/// A position in a loop's events, with the notes that are held there.
class LoopCursor {
 public:
  /// The newest `on` or `move` of each slot that is held.
  using HeldNotes = std::array<std::optional<Message>, kSlotCount>;

  /// Passes and returns the next event if it is earlier than `endTimeMs`. Otherwise returns null.
  const LoopEvent* readEventBefore(const Loop& loop, double endTimeMs) noexcept;

  const HeldNotes& getHeldNotes() const noexcept { return heldNotes_; }

 private:
  std::size_t nextEventIndex_ = 0;
  HeldNotes heldNotes_;
};

}  // namespace glowstring
