#pragma once

#include <array>

namespace glowstring {

/// The engine renders blocks of this size whatever the stream's buffer size is. Pitch, gain and
/// brightness are computed once per block and ramped across it.
inline constexpr int kBlockFrameCount = 32;

using Block = std::array<float, kBlockFrameCount>;

/// The values that are common to every note in one block.
struct BlockContext {
  double sampleRateHz = 0;
  double durationMs = 0;
  float vibratoDepthCents = 0;
  float vibratoRateHz = 0;
};

}  // namespace glowstring
