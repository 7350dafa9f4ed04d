#pragma once

#include <algorithm>
#include <array>
#include <span>

#include "engine/Block.h"

namespace glowstring {

/// Sums the notes. It is two blocks long, so that a note can start on any frame and still render
/// whole blocks: the frames that overhang are carried into the next block.
class MixBus {
 public:
  /// Returns the block that starts at `frameOffset`, from 0 to kBlockFrameCount.
  std::span<float, kBlockFrameCount> getBlockAt(int frameOffset) noexcept {
    return std::span(frames_).subspan(frameOffset).first<kBlockFrameCount>();
  }

  /// Removes and returns the completed block.
  Block popBlock() noexcept {
    Block block;
    for (int frame = 0; frame < kBlockFrameCount; ++frame) {
      block[frame] = frames_[frame];
      frames_[frame] = frames_[frame + kBlockFrameCount];
      frames_[frame + kBlockFrameCount] = 0;
    }
    return block;
  }

 private:
  std::array<float, kBlockFrameCount + kBlockFrameCount> frames_{};
};

}  // namespace glowstring
