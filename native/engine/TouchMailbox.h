#pragma once

#include <array>
#include <atomic>
#include <cstdint>

#include "engine/Message.h"

namespace glowstring {

/// The newest state of one touch, small enough to be read and written atomically.
struct alignas(8) Touch {
  static constexpr float kFullGain = 65535;

  float midi = 0;
  std::uint16_t quantizedGain = 0;
  bool isDown = false;

  float getGain() const noexcept { return static_cast<float>(quantizedGain) / kFullGain; }
  bool operator==(const Touch&) const = default;
};

/// Carries one slot's touches from one writer to one reader without waiting. An `on` begins a new
/// entry and a `move` or `off` overwrites it, so the newest move wins, a tap between two reads is
/// still seen, and no number of unread messages can overflow it.
class TouchMailbox {
 public:
  /// The reader can fetch this many of the newest touches.
  static constexpr std::uint32_t kCapacity = 16;

  /// Writer only. A `move` or `off` without a finger down is ignored.
  void post(const Message& message) noexcept;

  /// Returns the sequence number of the newest touch. Number 0 is a finger that is up.
  std::uint32_t getNewestSequence() const noexcept {
    return newestSequence_.load(std::memory_order_acquire);
  }

  Touch getTouch(std::uint32_t sequence) const noexcept {
    return touches_[sequence % kCapacity].load(std::memory_order_relaxed);
  }

 private:
  static_assert(std::atomic<Touch>::is_always_lock_free);

  std::array<std::atomic<Touch>, kCapacity> touches_{};
  std::atomic<std::uint32_t> newestSequence_ = 0;
};

}  // namespace glowstring
