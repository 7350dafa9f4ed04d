#include "engine/Vibrato.h"

#include <algorithm>

namespace glowstring {

namespace {

/// 0.1 semitone, and the rounding error of a float pitch.
constexpr float kStationaryRangeSemitones = 0.1001F;
constexpr float kVibratoFadeInMs = 300;
constexpr float kVibratoFadeOutMs = 30;

}  // namespace

void Vibrato::recordPitch(float midi) noexcept {
  ++recordedCount_;
  pitchHistory_[recordedCount_ % pitchHistory_.size()] = midi;

  float lowest = midi;
  float highest = midi;
  for (const float pastMidi : pitchHistory_) {
    lowest = std::min(lowest, pastMidi);
    highest = std::max(highest, pastMidi);
  }
  const bool isStationary =
      recordedCount_ >= kHistoryIntervalCount && highest - lowest <= kStationaryRangeSemitones;
  if (isStationary && fade_.getTarget() == 0) {
    fade_.setTarget(1, kVibratoFadeInMs);
  } else if (!isStationary && fade_.getTarget() == 1) {
    fade_.setTarget(0, kVibratoFadeOutMs);
  }
}

}  // namespace glowstring
