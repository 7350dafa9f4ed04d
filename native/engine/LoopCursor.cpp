#include "engine/LoopCursor.h"

namespace glowstring {

const LoopEvent* LoopCursor::readEventBefore(const Loop& loop, double endTimeMs) noexcept {
  if (nextEventIndex_ == loop.events.size() || loop.events[nextEventIndex_].timeMs >= endTimeMs) {
    return nullptr;
  }
  const LoopEvent& event = loop.events[nextEventIndex_++];
  std::optional<Message>& heldNote = heldNotes_[event.message.slot];
  if (event.message.type == MessageType::kOff) {
    heldNote.reset();
  } else if (event.message.type == MessageType::kOn || heldNote) {
    heldNote = event.message;
  }
  return &event;
}

}  // namespace glowstring
