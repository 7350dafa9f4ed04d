#pragma once

#include <array>

namespace glowstring {

/// The engine reads messages, mixes and limits in blocks of this size, whatever the stream's
/// buffer size is. The block size sets the latency.
inline constexpr int kBlockFrameCount = 32;

/// A note computes its pitch, gain and brightness once per segment of this size, and ramps them
/// across it. The segment size sets the cost of modulation.
inline constexpr int kSegmentFrameCount = 64;

/// The floats in a vector register on NEON and SSE.
inline constexpr int kLaneCount = 4;

using Block = std::array<float, kBlockFrameCount>;

/// How far a ramp across `FrameCount` frames has come at each frame, ending at 1.
template <int FrameCount>
inline constexpr auto kRampProgress = [] {
  std::array<float, FrameCount> progress{};
  for (int frame = 0; frame < FrameCount; ++frame) {
    progress[frame] = static_cast<float>(frame + 1) / FrameCount;
  }
  return progress;
}();

/// The values that are common to every note in one block.
struct BlockContext {
  double sampleRateHz = 0;
  double blockMs = 0;
  float segmentMs = 0;
  float vibratoDepthCents = 0;
  float vibratoRateHz = 0;
};

}  // namespace glowstring
