#pragma once

#include <array>
#include <vector>

#include "engine/Spectrum.h"

namespace glowstring {

/// One cycle of a voice's dark and bright waveforms, at several bandwidths. The tables are defined
/// by harmonic number, so they do not depend on the sample rate.
class Wavetable {
 public:
  static constexpr int kIndexBitCount = 11;
  static constexpr int kLength = 1 << kIndexBitCount;

  /// The harmonics in each mip level, about half an octave apart. Level 0 is silence, for a
  /// fundamental above the Nyquist frequency.
  static constexpr auto kHarmonicCounts =
      std::to_array({0, 1, 2, 3, 4, 6, 8, 11, 16, 23, 32, 45, 64, 91, 128, 181, 256});

  /// kLength samples, then the first again so that interpolation need not wrap.
  using MipLevel = std::array<SpectrumPair, kLength + 1>;

  /// Allocates.
  explicit Wavetable(const std::vector<SpectrumPair>& harmonicAmplitudes);

  /// A voice with few harmonics has fewer levels than kHarmonicCounts has entries.
  int getLevelCount() const noexcept { return static_cast<int>(levels_.size()); }
  const MipLevel& getLevel(int index) const noexcept { return levels_[index]; }

 private:
  std::vector<MipLevel> levels_;
};

}  // namespace glowstring
