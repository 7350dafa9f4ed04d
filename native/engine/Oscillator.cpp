#include "engine/Oscillator.h"

#include <algorithm>
#include <cmath>

namespace glowstring {

namespace {

constexpr double kPhasePerCycle = 4294967296.0;
constexpr double kMaxHarmonicHz = 22000;
constexpr float kMaxIncrement = 0.499 * kPhasePerCycle;
constexpr int kFractionBitCount = 32 - Wavetable::kIndexBitCount;
constexpr std::uint32_t kFractionMask = (1U << kFractionBitCount) - 1;

struct PhaseRamp {
  std::uint32_t phase;
  std::int32_t increment;
  std::int32_t incrementStep;
};

std::uint32_t addLevel(const Wavetable::MipLevel& level, PhaseRamp ramp, SpectrumPair gains,
                       SpectrumPair endGains, std::span<float, kBlockFrameCount> output) {
  const float darkStep = (endGains.dark - gains.dark) / kBlockFrameCount;
  const float brightStep = (endGains.bright - gains.bright) / kBlockFrameCount;
  for (float& sample : output) {
    ramp.increment += ramp.incrementStep;
    ramp.phase += ramp.increment;
    gains.dark += darkStep;
    gains.bright += brightStep;
    const std::uint32_t index = ramp.phase >> kFractionBitCount;
    const float fraction = static_cast<float>(ramp.phase & kFractionMask) / (kFractionMask + 1);
    const SpectrumPair& left = level[index];
    const SpectrumPair& right = level[index + 1];
    sample += gains.dark * (left.dark + fraction * (right.dark - left.dark)) +
              gains.bright * (left.bright + fraction * (right.bright - left.bright));
  }
  return ramp.phase;
}

}  // namespace

Oscillator::Oscillator(const Wavetable& wavetable, float midi, double sampleRateHz) noexcept
    : wavetable_(&wavetable),
      incrementAtA4_(static_cast<float>(440 / sampleRateHz * kPhasePerCycle)),
      maxHarmonicIncrement_(static_cast<std::int64_t>(
          std::min(0.49, kMaxHarmonicHz / sampleRateHz) * kPhasePerCycle)),
      increment_(computeIncrement(midi)) {
  setWavetable(wavetable);
}

void Oscillator::setWavetable(const Wavetable& wavetable) noexcept {
  wavetable_ = &wavetable;
  gains_ = {};
  levelIndex_ = 0;
  levelIndex_ = selectLevel(increment_);
}

void Oscillator::render(float midi, SpectrumPair gains,
                        std::span<float, kBlockFrameCount> output) noexcept {
  const std::int32_t increment = computeIncrement(midi);
  const PhaseRamp ramp{phase_, increment_, (increment - increment_) / kBlockFrameCount};
  const int levelIndex = selectLevel(std::max(increment, increment_));
  if (levelIndex != levelIndex_) {
    // Crossfade: the previous level fades out here, and the new one fades in below.
    addLevel(wavetable_->getLevel(levelIndex_), ramp, gains_, {}, output);
    gains_ = {};
  }
  phase_ = addLevel(wavetable_->getLevel(levelIndex), ramp, gains_, gains, output);
  increment_ = increment;
  levelIndex_ = levelIndex;
  gains_ = gains;
}

std::int32_t Oscillator::computeIncrement(float midi) const noexcept {
  const float increment = incrementAtA4_ * std::exp2((midi - 69) * (1.0F / 12));
  return static_cast<std::int32_t>(std::min(increment, kMaxIncrement));
}

/// Returns the richest level that does not alias, searching from the current one.
int Oscillator::selectLevel(std::int32_t increment) const noexcept {
  const auto isAliasFree = [this, increment](int index) {
    return std::int64_t{increment} * Wavetable::kHarmonicCounts[index] <= maxHarmonicIncrement_;
  };
  int index = levelIndex_;
  while (index + 1 < wavetable_->getLevelCount() && isAliasFree(index + 1)) {
    ++index;
  }
  while (!isAliasFree(index)) {
    --index;
  }
  return index;
}

}  // namespace glowstring
