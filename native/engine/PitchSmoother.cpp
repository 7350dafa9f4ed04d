#include "engine/PitchSmoother.h"

#include <algorithm>
#include <cmath>

namespace glowstring {

namespace {

constexpr float kMinIntervalMs = 2;
constexpr float kMaxIntervalMs = 20;
/// An interval longer than this is a rest between gestures and says nothing of the update rate.
constexpr float kRestThresholdMs = 50;
constexpr float kIntervalAveragingWeight = 0.125F;
/// The ramp outlasts the interval so that it is still moving when a late update arrives.
constexpr float kRampToIntervalRatio = 1.25F;
constexpr float kSnapRampMs = 6;

bool isInteger(float midi) {
  return midi == std::floor(midi);
}

}  // namespace

void PitchSmoother::setTarget(float midi) noexcept {
  if (midi == getTarget()) {
    return;
  }
  if (msSinceUpdate_ < kRestThresholdMs) {
    averageIntervalMs_ += kIntervalAveragingWeight * (msSinceUpdate_ - averageIntervalMs_);
    averageIntervalMs_ = std::clamp(averageIntervalMs_, kMinIntervalMs, kMaxIntervalMs);
  }
  msSinceUpdate_ = 0;

  // Only Snap moves from one exact note to another, and that should sound like a fret.
  const bool isSnapped = isInteger(midi) && isInteger(getTarget());
  ramp_.setTarget(midi, isSnapped ? kSnapRampMs : averageIntervalMs_ * kRampToIntervalRatio);
}

}  // namespace glowstring
