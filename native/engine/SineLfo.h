#pragma once

#include <cmath>
#include <numbers>

namespace glowstring {

/// A control-rate sine that starts at 0, rising.
class SineLfo {
 public:
  /// Returns the new value, from -1 to 1. The step must be shorter than one cycle.
  float advance(float rateHz, float elapsedMs) noexcept {
    phase_ += rateHz * elapsedMs * 0.001F;
    if (phase_ >= 1) {
      phase_ -= 1;
    }
    return std::sin(2 * std::numbers::pi_v<float> * phase_);
  }

 private:
  float phase_ = 0;  ///< In cycles.
};

}  // namespace glowstring
