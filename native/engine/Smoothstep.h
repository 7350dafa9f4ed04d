#pragma once

#include <algorithm>

namespace glowstring {

/// Limits `value` to 0 to 1 along an S-curve. Unlike a clamp, it has no corner that would spread a
/// note's spectrum when `value` crosses a limit.
constexpr float applySmoothstep(float value) {
  const float clamped = std::clamp(value, 0.0F, 1.0F);
  return clamped * clamped * (3 - 2 * clamped);
}

}  // namespace glowstring
