#pragma once

#include <array>

#include "engine/Block.h"
#include "engine/LinearRamp.h"
#include "engine/SineLfo.h"

namespace glowstring {

/// Fades in once the pitch has stayed within 0.1 semitone for 150 ms, and out when it moves.
class Vibrato {
 public:
  explicit Vibrato(float midi) noexcept { pitchHistory_.fill(midi); }

  /// Advances by one segment, in which the finger is at `midi`. Returns the deviation in cents.
  float advance(float midi, const BlockContext& context) noexcept;

 private:
  /// The history spans the 150 ms.
  static constexpr int kHistoryIntervalCount = 15;
  static constexpr float kHistoryIntervalMs = 10;

  void recordPitch(float midi) noexcept;

  std::array<float, kHistoryIntervalCount + 1> pitchHistory_;
  unsigned recordedCount_ = 0;
  float msSinceRecord_ = 0;
  LinearRamp fade_{0};
  SineLfo lfo_;
};

inline float Vibrato::advance(float midi, const BlockContext& context) noexcept {
  const float elapsedMs = context.segmentMs;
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

}  // namespace glowstring
