#include "engine/Vibrato.h"

#include <algorithm>

namespace glowstring {

namespace {

constexpr float kStationaryMs = 150;
/// 0.1 semitone, and the rounding error of a float pitch.
constexpr float kStationaryRangeSemitones = 0.1001F;
constexpr float kVibratoFadeInMs = 300;
constexpr float kVibratoFadeOutMs = 30;

}  // namespace

float Vibrato::advance(float midi, const BlockContext& context) noexcept {
  constexpr float kHistoryIntervalMs = kStationaryMs / kHistoryIntervalCount;
  const auto elapsedMs = static_cast<float>(context.durationMs);
  msSinceRecord_ += elapsedMs;
  if (msSinceRecord_ >= kHistoryIntervalMs) {
    msSinceRecord_ -= kHistoryIntervalMs;
    recordPitch(midi);
  }

  const float fade = fade_.advance(elapsedMs);
  if (fade == 0) {
    lfo_ = {};
    return 0;
  }
  return fade * context.vibratoDepthCents * lfo_.advance(context.vibratoRateHz, elapsedMs);
}

void Vibrato::recordPitch(float midi) noexcept {
  ++recordedCount_;
  pitchHistory_[recordedCount_ % pitchHistory_.size()] = midi;

  const auto [lowest, highest] = std::minmax_element(pitchHistory_.begin(), pitchHistory_.end());
  const bool isStationary =
      recordedCount_ >= kHistoryIntervalCount && *highest - *lowest <= kStationaryRangeSemitones;
  if (isStationary && fade_.getTarget() == 0) {
    fade_.setTarget(1, kVibratoFadeInMs);
  } else if (!isStationary && fade_.getTarget() == 1) {
    fade_.setTarget(0, kVibratoFadeOutMs);
  }
}

}  // namespace glowstring
