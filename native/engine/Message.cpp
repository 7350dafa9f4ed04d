#include "engine/Message.h"

#include <algorithm>
#include <cmath>

namespace glowstring {

namespace {

constexpr int kMessageTypeCount = 3;
constexpr double kMaxMidi = 127;

bool isIndex(double value, int count) {
  return value >= 0 && value < count && value == std::floor(value);
}

}  // namespace

const char* findMessageError(const EncodedMessage& encoded) noexcept {
  if (!isIndex(encoded.slot, kSlotCount)) {
    return "slot must be an integer from 0 to 3";
  }
  if (!isIndex(encoded.type, kMessageTypeCount)) {
    return "type must be 0 (on), 1 (move) or 2 (off)";
  }
  if (!std::isfinite(encoded.midi)) {
    return "midi must be finite";
  }
  if (!std::isfinite(encoded.gain)) {
    return "gain must be finite";
  }
  return nullptr;
}

Message decodeMessage(const EncodedMessage& encoded) noexcept {
  return {
      .slot = static_cast<int>(encoded.slot),
      .type = static_cast<MessageType>(static_cast<int>(encoded.type)),
      .midi = static_cast<float>(std::clamp(encoded.midi, 0.0, kMaxMidi)),
      .gain = static_cast<float>(std::clamp(encoded.gain, 0.0, 1.0)),
  };
}

}  // namespace glowstring
