#pragma once

namespace glowstring {

inline constexpr int kSlotCount = 4;

/// The order matches MESSAGE_TYPES in src/types/voice.type.ts.
enum class MessageType { kOn, kMove, kOff };

struct Message {
  int slot = 0;  ///< From 0 to kSlotCount - 1.
  MessageType type = MessageType::kOff;
  float midi = 0;  ///< Fractional MIDI note number, from 0 to 127.
  float gain = 0;  ///< From 0 to 1.
};

/// A message as JavaScript supplies it. Any field can hold any value.
struct EncodedMessage {
  double slot;
  double type;
  double midi;
  double gain;
};

/// Returns a static description of the first invalid field, or null if there is none.
const char* findMessageError(const EncodedMessage& encoded) noexcept;

/// Clamps `midi` and `gain` to their ranges. `encoded` must have passed findMessageError.
Message decodeMessage(const EncodedMessage& encoded) noexcept;

}  // namespace glowstring
