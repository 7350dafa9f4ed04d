#pragma once

#include <cmath>

namespace glowstring {

/// A control-rate sine that starts at 0, rising.
class SineLfo {
 public:
  /// Returns the new value, from -1 to 1. The step must be shorter than one cycle.
  float advance(float rateHz, float elapsedMs) noexcept {
    phase_ += rateHz * elapsedMs * 0.002F;
    if (phase_ >= 1) {
      phase_ -= 2;
    }
    // A corrected parabola is within 0.0011 of the sine, at a third of the cost of std::sin.
    const float parabola = 4 * phase_ * (1 - std::abs(phase_));
    return parabola * (0.775F + 0.225F * std::abs(parabola));
  }

 private:
  float phase_ = 0;  ///< In half cycles, from -1 to 1.
};

}  // namespace glowstring
