#pragma once

#include "engine/Block.h"

namespace glowstring {

/// A peak limiter with one block of lookahead. The gain is already low enough when a peak
/// arrives, so nothing clips, and a signal under the ceiling passes unchanged.
class Limiter {
 public:
  /// -1 dBFS, which leaves room for the peaks between samples.
  static constexpr float kCeiling = 0.89F;

  /// Returns the previous call's `input`, limited.
  Block process(const Block& input, float blockMs) noexcept;

 private:
  float computeNextGain(float peak, float blockMs) noexcept;

  Block delayed_{};
  float gain_ = 1;
  float holdRemainingMs_ = 0;
};

}  // namespace glowstring
