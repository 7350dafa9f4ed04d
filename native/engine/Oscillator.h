#pragma once

#include <cstdint>

#include "engine/MixBus.h"
#include "engine/Wavetable.h"

namespace glowstring {

/// Reads a wavetable without aliasing. Frequency and gains are ramped across each segment.
class Oscillator {
 public:
  /// Starts silent, at `midi`.
  Oscillator(const Wavetable& wavetable, float midi, double sampleRateHz) noexcept;

  /// Restarts from silence on `wavetable`, keeping phase and frequency.
  void setWavetable(const Wavetable& wavetable) noexcept;

  /// Adds one segment to `output`, reaching `midi` and `gains` at its end.
  void render(float midi, SpectrumPair gains, Segment output) noexcept;

 private:
  std::int32_t computeIncrement(float midi) const noexcept;
  int selectLevel(std::int32_t increment, int startIndex) const noexcept;

  const Wavetable* wavetable_;
  float incrementAtA4_;
  std::int64_t maxHarmonicIncrement_;
  std::uint32_t phase_ = 0;  ///< One cycle is 2^32.
  std::int32_t increment_;
  int levelIndex_ = 0;
  SpectrumPair gains_{};
};

}  // namespace glowstring
