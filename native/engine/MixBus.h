#pragma once

#include <algorithm>
#include <array>
#include <span>

#include "engine/Block.h"

namespace glowstring {

using Segment = std::span<float, kSegmentFrameCount>;

/// Sums the notes. It extends past the current block, so that a note can start on any frame and
/// still render whole segments.
class MixBus {
 public:
  /// Returns the segment that starts at `frameOffset`, which must be in the current block.
  Segment getSegmentAt(int frameOffset) noexcept {
    return std::span(frames_).subspan(frameOffset).first<kSegmentFrameCount>();
  }

  /// Removes and returns the current block.
  Block popBlock() noexcept {
    Block block;
    std::copy_n(frames_.begin(), kBlockFrameCount, block.begin());
    for (int frame = 0; frame < kSegmentFrameCount; frame += kBlockFrameCount) {
      std::copy_n(&frames_[frame + kBlockFrameCount], kBlockFrameCount, &frames_[frame]);
    }
    std::fill(frames_.end() - kBlockFrameCount, frames_.end(), 0.0F);
    return block;
  }

 private:
  std::array<float, kBlockFrameCount + kSegmentFrameCount> frames_{};
};

}  // namespace glowstring
