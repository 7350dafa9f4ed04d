#pragma once

#include <algorithm>
#include <cmath>

namespace glowstring {

/// A value that moves to its target at a constant rate and then equals it exactly.
class LinearRamp {
 public:
  explicit LinearRamp(float value) noexcept : value_(value), target_(value) {}

  /// `durationMs` must be positive.
  void setTarget(float target, float durationMs) noexcept {
    target_ = target;
    ratePerMs_ = std::abs(target - value_) / durationMs;
  }

  /// Returns the new value.
  float advance(float elapsedMs) noexcept {
    const float maxChange = ratePerMs_ * elapsedMs;
    value_ = std::min(std::max(target_, value_ - maxChange), value_ + maxChange);
    return value_;
  }

  float getValue() const noexcept { return value_; }
  float getTarget() const noexcept { return target_; }

 private:
  float value_;
  float target_;
  float ratePerMs_ = 0;
};

}  // namespace glowstring
