#include "engine/Wavetable.h"

#include <algorithm>
#include <cmath>
#include <numbers>

namespace glowstring {

namespace {

std::vector<float> createSineCycle() {
  std::vector<float> cycle(Wavetable::kLength);
  for (int index = 0; index < Wavetable::kLength; ++index) {
    cycle[index] = static_cast<float>(std::sin(2 * std::numbers::pi * index / Wavetable::kLength));
  }
  return cycle;
}

void addHarmonic(Wavetable::MipLevel& level, const std::vector<float>& sineCycle, int harmonic,
                 SpectrumPair amplitude) {
  for (int index = 0; index <= Wavetable::kLength; ++index) {
    const float sine = sineCycle[index * harmonic % Wavetable::kLength];
    level[index].dark += amplitude.dark * sine;
    level[index].bright += amplitude.bright * sine;
  }
}

}  // namespace

Wavetable::Wavetable(const std::vector<SpectrumPair>& harmonicAmplitudes) {
  const std::vector<float> sineCycle = createSineCycle();
  const int harmonicCount =
      std::min(static_cast<int>(harmonicAmplitudes.size()), kHarmonicCounts.back());
  const auto lastLevelIndex =
      std::lower_bound(kHarmonicCounts.begin(), kHarmonicCounts.end(), harmonicCount) -
      kHarmonicCounts.begin();
  levels_.resize(lastLevelIndex + 1);

  int harmonic = 1;
  for (int index = 1; index <= lastLevelIndex; ++index) {
    levels_[index] = levels_[index - 1];
    for (; harmonic <= std::min(kHarmonicCounts[index], harmonicCount); ++harmonic) {
      addHarmonic(levels_[index], sineCycle, harmonic, harmonicAmplitudes[harmonic - 1]);
    }
  }
}

}  // namespace glowstring
