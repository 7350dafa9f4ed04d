#pragma once

#include <array>
#include <atomic>
#include <utility>

namespace glowstring {

/// Passes the newest value from one writer to one reader, and neither ever waits. Only write()
/// assigns values, so whatever a replaced value owns is freed on the writer's thread.
template <typename Value>
class TripleBuffer {
 public:
  void write(Value value) {
    values_[writeIndex_] = std::move(value);
    writeIndex_ = sharedIndex_.exchange(writeIndex_ | kUnreadFlag) & ~kUnreadFlag;
  }

  /// Makes the newest value the current one. Returns false if it already was.
  bool fetch() noexcept {
    if ((sharedIndex_ & kUnreadFlag) == 0) {
      return false;
    }
    readIndex_ = sharedIndex_.exchange(readIndex_) & ~kUnreadFlag;
    return true;
  }

  /// Reader only. The reference is valid until the next fetch().
  const Value& getCurrent() const noexcept { return values_[readIndex_]; }

 private:
  static constexpr unsigned kUnreadFlag = 4;

  std::array<Value, 3> values_{};
  unsigned writeIndex_ = 0;
  std::atomic<unsigned> sharedIndex_ = 1;
  unsigned readIndex_ = 2;
};

}  // namespace glowstring
