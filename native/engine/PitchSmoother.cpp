#include "engine/PitchSmoother.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace glowstring {

namespace {

constexpr float kMinIntervalMs = 8;
constexpr float kMaxIntervalMs = 20;
/// An interval longer than this is a rest between gestures and says nothing of the update rate.
constexpr float kRestThresholdMs = 50;
constexpr float kIntervalAveragingWeight = 0.125F;
/// The ramp outlasts the interval so that it is still moving when a late update arrives.
constexpr float kRampToIntervalRatio = 1.2F;
constexpr float kMaxLatenessRatio = 0.3F;
/// Below 1, so that the schedule follows a lasting shift in the updates.
constexpr float kLatenessRetention = 0.9F;
constexpr float kSnapRampMs = 6;

bool isInteger(float midi) {
  return midi == std::floor(midi);
}

}  // namespace

void PitchSmoother::setTarget(float midi) noexcept {
  if (midi == getTarget()) {
    return;
  }
  trackUpdateTiming();
  // Only Snap moves from one exact note to another, and that should sound like a fret.
  const bool isSnapped = isInteger(midi) && isInteger(getTarget());
  const float slideRampMs = averageIntervalMs_ * kRampToIntervalRatio - latenessMs_;
  ramp_.setTarget(midi, isSnapped ? kSnapRampMs : slideRampMs);
}

void PitchSmoother::trackUpdateTiming() noexcept {
  const float intervalMs = std::exchange(msSinceUpdate_, 0.0F);
  if (intervalMs > kRestThresholdMs) {
    latenessMs_ = 0;
    return;
  }
  const float errorMs = intervalMs - averageIntervalMs_;
  averageIntervalMs_ = std::clamp(averageIntervalMs_ + kIntervalAveragingWeight * errorMs,
                                  kMinIntervalMs, kMaxIntervalMs);
  const float maxLatenessMs = kMaxLatenessRatio * averageIntervalMs_;
  latenessMs_ =
      std::clamp(kLatenessRetention * (latenessMs_ + errorMs), -maxLatenessMs, maxLatenessMs);
}

}  // namespace glowstring
