#pragma once

#include "engine/LinearRamp.h"

namespace glowstring {

/// Turns the pitches that arrive once per display frame into a continuous glide. Each is reached
/// by a linear ramp that lasts about as long as the average interval between them. Buffering
/// makes an update early or late, so its ramp is lengthened or shortened to end on schedule.
class PitchSmoother {
 public:
  explicit PitchSmoother(float midi) noexcept : ramp_(midi) {}

  void setTarget(float midi) noexcept;
  float getTarget() const noexcept { return ramp_.getTarget(); }

  /// Returns the new pitch.
  float advance(float elapsedMs) noexcept {
    msSinceUpdate_ += elapsedMs;
    return ramp_.advance(elapsedMs);
  }

 private:
  void trackUpdateTiming() noexcept;
  void addInterval(float intervalMs) noexcept;
  float computeLatenessMs(float intervalMs) const noexcept;

  LinearRamp ramp_;
  float msSinceUpdate_ = 0;
  float averageIntervalMs_ = 1000.0F / 60;
  float latenessMs_ = 0;  ///< Of the newest update, relative to the estimated schedule.
  int intervalCount_ = 0;
};

}  // namespace glowstring
