#include "engine/TouchMailbox.h"

#include <cmath>

namespace glowstring {

void TouchMailbox::post(const Message& message) noexcept {
  std::uint32_t sequence = getNewestSequence();
  Touch touch = getTouch(sequence);
  if (message.type == MessageType::kOn) {
    ++sequence;
  } else if (!touch.isDown) {
    return;
  }

  touch.isDown = message.type != MessageType::kOff;
  if (touch.isDown) {
    touch.midi = message.midi;
    touch.quantizedGain = static_cast<std::uint16_t>(std::lround(message.gain * Touch::kFullGain));
  }
  touches_[sequence % kCapacity].store(touch, std::memory_order_relaxed);
  newestSequence_.store(sequence, std::memory_order_release);
}

}  // namespace glowstring
