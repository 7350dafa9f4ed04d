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

/// Keeps one maximum per lane, which the compiler can hold in one vector register.
float findPeak(const Block& block) {
  std::array<float, kLaneCount> peaks{};
  for (int frame = 0; frame < kBlockFrameCount; frame += kLaneCount) {
    for (int lane = 0; lane < kLaneCount; ++lane) {
      peaks[lane] = std::max(peaks[lane], std::abs(block[frame + lane]));
    }
  }
  return std::max({peaks[0], peaks[1], peaks[2], peaks[3]});
}

}  // namespace

Block Limiter::process(const Block& input, float blockMs) noexcept {
  const float nextGain = computeNextGain(findPeak(input), blockMs);

  Block output;
  for (int frame = 0; frame < kBlockFrameCount; ++frame) {
    output[frame] =
        delayed_[frame] * (gain_ + (nextGain - gain_) * kRampProgress<kBlockFrameCount>[frame]);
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
