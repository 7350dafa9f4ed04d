#include "engine/Loop.h"

#include <array>
#include <cstdio>

namespace glowstring {

namespace {

constexpr std::size_t kMaxEventCount = 250'000;
constexpr double kMinLengthMs = 1;
constexpr double kMaxLengthMs = 600'000;

struct EncodedEvent {
  double timeMs;
  EncodedMessage message;
};

EncodedEvent getEncodedEvent(std::span<const double> encodedEvents, std::size_t index) {
  const auto values = encodedEvents.subspan(index * kValuesPerLoopEvent, kValuesPerLoopEvent);
  return {values[0], {values[1], values[2], values[3], values[4]}};
}

std::string formatNumber(double value) {
  std::array<char, 32> text{};
  std::snprintf(text.data(), text.size(), "%.10g", value);
  return text.data();
}

std::string describeEvent(const EncodedEvent& event, std::size_t index) {
  return "event " + std::to_string(index) + " (tMs " + formatNumber(event.timeMs) + ", slot " +
         formatNumber(event.message.slot) + ", type " + formatNumber(event.message.type) +
         ", midi " + formatNumber(event.message.midi) + ", gain " +
         formatNumber(event.message.gain) + ")";
}

const char* findEventError(const EncodedEvent& event, double previousTimeMs, double lengthMs) {
  const bool isInsideLoop = event.timeMs >= 0 && event.timeMs <= lengthMs;
  if (!isInsideLoop) {
    return "tMs must be from 0 to lengthMs";
  }
  if (event.timeMs < previousTimeMs) {
    return "tMs must not be less than the previous event's";
  }
  return findMessageError(event.message);
}

}  // namespace

std::optional<std::string> findLoopError(std::span<const double> encodedEvents, double lengthMs,
                                         int voiceIndex) {
  const bool isLengthValid = lengthMs >= kMinLengthMs && lengthMs <= kMaxLengthMs;
  if (!isLengthValid) {
    return "lengthMs must be from " + formatNumber(kMinLengthMs) + " to " +
           formatNumber(kMaxLengthMs) + ", got " + formatNumber(lengthMs);
  }
  if (!isVoiceIndex(voiceIndex)) {
    return "voiceIndex must be from 0 to " + std::to_string(kVoiceCount - 1) + ", got " +
           std::to_string(voiceIndex);
  }
  if (encodedEvents.size() % kValuesPerLoopEvent != 0) {
    return "encodedEvents must hold five numbers per event, got " +
           std::to_string(encodedEvents.size()) + " numbers";
  }
  const std::size_t eventCount = encodedEvents.size() / kValuesPerLoopEvent;
  if (eventCount > kMaxEventCount) {
    return "event count must be at most " + std::to_string(kMaxEventCount) + ", got " +
           std::to_string(eventCount);
  }

  double previousTimeMs = 0;
  for (std::size_t index = 0; index < eventCount; ++index) {
    const EncodedEvent event = getEncodedEvent(encodedEvents, index);
    if (const char* error = findEventError(event, previousTimeMs, lengthMs)) {
      return describeEvent(event, index) + ": " + error;
    }
    previousTimeMs = event.timeMs;
  }
  return std::nullopt;
}

Loop decodeLoop(std::span<const double> encodedEvents, double lengthMs, int voiceIndex) {
  Loop loop{.events = {}, .lengthMs = lengthMs, .voiceId = static_cast<VoiceId>(voiceIndex)};
  const std::size_t eventCount = encodedEvents.size() / kValuesPerLoopEvent;
  loop.events.reserve(eventCount);
  for (std::size_t index = 0; index < eventCount; ++index) {
    const EncodedEvent event = getEncodedEvent(encodedEvents, index);
    // The wrap releases every note, so an event at lengthMs has nothing left to do.
    if (event.timeMs < lengthMs) {
      loop.events.push_back({event.timeMs, decodeMessage(event.message)});
    }
  }
  return loop;
}

}  // namespace glowstring
