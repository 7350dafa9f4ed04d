#pragma once

#include <cstddef>
#include <optional>
#include <span>
#include <string>
#include <vector>

#include "engine/Message.h"
#include "engine/VoiceDefinition.h"

namespace glowstring {

/// tMs, slot, type, midi, gain.
inline constexpr std::size_t kValuesPerLoopEvent = 5;

struct LoopEvent {
  double timeMs;
  Message message;
};

struct Loop {
  std::vector<LoopEvent> events;  ///< Sorted by time, all before lengthMs.
  double lengthMs;
  VoiceId voiceId;
};

/// Returns a message that names the first invalid argument or event, if there is one.
std::optional<std::string> findLoopError(std::span<const double> encodedEvents, double lengthMs,
                                         int voiceIndex);

/// The arguments must have passed findLoopError.
Loop decodeLoop(std::span<const double> encodedEvents, double lengthMs, int voiceIndex);

}  // namespace glowstring
