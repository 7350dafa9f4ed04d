#include "engine/Limiter.h"

#include <algorithm>
#include <cmath>

namespace glowstring {

namespace {

/// Longer than the period of the lowest note, so that the gain does not follow the waveform.
constexpr float kHoldMs = 40;
/// A peak this close to the ceiling restarts the hold.
constexpr float kHoldThreshold = 0.97F * Limiter::kCeiling;
/// The gain recovers by a factor of e in this time.
constexpr float kRecoveryMs = 300;

}  // namespace

Block Limiter::process(const Block& input, float blockMs) noexcept {
  float peak = 0;
  for (const float sample : input) {
    peak = std::max(peak, std::abs(sample));
  }
  const float nextGain = computeNextGain(peak, blockMs);
  const float gainStep = (nextGain - gain_) / kBlockFrameCount;

  Block output;
  for (int frame = 0; frame < kBlockFrameCount; ++frame) {
    output[frame] = delayed_[frame] * (gain_ + gainStep * static_cast<float>(frame));
  }
  delayed_ = input;
  gain_ = nextGain;
  return output;
}

float Limiter::computeNextGain(float peak, float blockMs) noexcept {
  const float recovery = holdRemainingMs_ > 0 ? 1 : 1 + blockMs / kRecoveryMs;
  const float gain = std::min(gain_ * recovery, kCeiling / std::max(peak, kCeiling));
  holdRemainingMs_ =
      peak * gain > kHoldThreshold ? kHoldMs : std::max(holdRemainingMs_ - blockMs, 0.0F);
  return gain;
}

}  // namespace glowstring
