#include "engine/PitchSmoother.h"

#include <algorithm>
#include <cmath>
#include <utility>

namespace glowstring {

namespace {

constexpr float kMinIntervalMs = 8;
constexpr float kMaxIntervalMs = 20;
/// A longer interval is idle time between gestures, not a sample of the update rate.
constexpr float kIdleThresholdMs = 50;
/// The running mean covers at most this many intervals.
constexpr int kMaxIntervalCount = 100;
/// A buffer of 256 frames delays an update by less than this, so a larger error means that the
/// update rate has changed or an update was skipped.
constexpr float kMaxScheduleErrorMs = 6.5F;
/// The weight, in intervals, that the running mean keeps after such an error.
constexpr int kRetainedIntervalCount = 4;
/// The ramp outlasts the interval so that it is still moving when a late update arrives.
constexpr float kRampMarginMs = 3.5F;
constexpr float kMaxLatenessRatio = 0.25F;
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
  // Only Snap moves from one exact note to another, and that step must not sound as a glide.
  const bool isSnapped = isInteger(midi) && isInteger(getTarget());
  const float slideRampMs = averageIntervalMs_ + kRampMarginMs - latenessMs_;
  ramp_.setTarget(midi, isSnapped ? kSnapRampMs : slideRampMs);
}

/// The newest interval's weight falls as a gesture goes on. The estimate therefore settles within
/// a few updates, and then rejects the slow beat between the display's period and the buffer's.
void PitchSmoother::trackUpdateTiming() noexcept {
  const float intervalMs = std::exchange(msSinceUpdate_, 0.0F);
  const bool isOnSchedule =
      std::abs(latenessMs_ + intervalMs - averageIntervalMs_) <= kMaxScheduleErrorMs;
  if (!isOnSchedule) {
    intervalCount_ = std::min(intervalCount_, kRetainedIntervalCount);
  }
  if (intervalMs <= kIdleThresholdMs) {
    addInterval(intervalMs);
  }
  latenessMs_ = isOnSchedule ? computeLatenessMs(intervalMs) : 0;
}

void PitchSmoother::addInterval(float intervalMs) noexcept {
  intervalCount_ = std::min(intervalCount_ + 1, kMaxIntervalCount);
  const float changeMs = (intervalMs - averageIntervalMs_) / static_cast<float>(intervalCount_);
  averageIntervalMs_ = std::clamp(averageIntervalMs_ + changeMs, kMinIntervalMs, kMaxIntervalMs);
}

float PitchSmoother::computeLatenessMs(float intervalMs) const noexcept {
  // Below 1, so that the schedule follows a lasting shift in the updates.
  const float retention = std::max(1 - 2 / static_cast<float>(intervalCount_), 0.0F);
  const float maxLatenessMs = kMaxLatenessRatio * averageIntervalMs_;
  return std::clamp(retention * (latenessMs_ + intervalMs - averageIntervalMs_), -maxLatenessMs,
                    maxLatenessMs);
}

}  // namespace glowstring
