#pragma once

#include <array>
#include <atomic>
#include <cstdint>

#include "engine/Message.h"

namespace glowstring {

inline constexpr float kSilentMidi = -1;

struct LoopPlaybackState {
  float positionMs = 0;
  int speed = 1;
  std::array<float, kSlotCount> midiBySlot{kSilentMidi, kSilentMidi, kSilentMidi, kSilentMidi};
};

/// The loop's playback state, readable from any thread without waiting. A command sets it at once
/// under a new revision, and the audio thread's reports count only once it has reached that one.
class LoopStatus {
 public:
  using Revision = std::uint16_t;

  /// JS thread. Reports `positionMs`, `speed` and no notes. Returns the new revision.
  Revision beginRevision(double positionMs, int speed) noexcept;
  /// Audio thread. Does nothing unless `revision` is the newest.
  void report(Revision revision, const LoopPlaybackState& state) noexcept;

  LoopPlaybackState getState() const noexcept;

 private:
  /// Has no padding, because compare_exchange compares every byte.
  struct alignas(8) Header {
    float positionMs;
    Revision revision;
    std::uint8_t speed;
    bool hasPitches;
  };
  static_assert(std::atomic<Header>::is_always_lock_free);

  std::atomic<Header> header_{Header{0, 0, 1, false}};
  std::array<std::atomic<float>, kSlotCount> midiBySlot_{};
};

}  // namespace glowstring
