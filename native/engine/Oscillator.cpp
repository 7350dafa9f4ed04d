#include "engine/Oscillator.h"

#include <algorithm>
#include <cmath>
#include <cstring>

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

/// The two table samples on either side of a phase.
struct Neighbors {
  SpectrumPair left;
  SpectrumPair right;
};

float getFraction(std::uint32_t phase) {
  // x86 has no vector conversion from unsigned integers.
  return static_cast<float>(static_cast<std::int32_t>(phase & kFractionMask)) / (kFractionMask + 1);
}

float interpolate(float start, float end, float fraction) {
  return start + fraction * (end - start);
}

/// Adds one segment of `level` to `output` and returns the final phase. This is most of the
/// engine's work. It reads the table for kLaneCount frames and then computes them together, a
/// shape that compilers turn into vector instructions.
std::uint32_t addLevel(const Wavetable::MipLevel& level, PhaseRamp ramp, SpectrumPair startGains,
                       SpectrumPair endGains, Segment output) {
  for (int firstFrame = 0; firstFrame < kSegmentFrameCount; firstFrame += kLaneCount) {
    std::array<std::uint32_t, kLaneCount> phases;
    std::array<Neighbors, kLaneCount> neighbors;
#pragma GCC unroll 4
    for (int lane = 0; lane < kLaneCount; ++lane) {
      ramp.increment += ramp.incrementStep;
      ramp.phase += ramp.increment;
      phases[lane] = ramp.phase;
      std::memcpy(&neighbors[lane], &level[ramp.phase >> kFractionBitCount], sizeof(Neighbors));
    }

    std::array<float, kLaneCount> samples;
    for (int lane = 0; lane < kLaneCount; ++lane) {
      const auto& [left, right] = neighbors[lane];
      const float fraction = getFraction(phases[lane]);
      const float progress = kRampProgress<kSegmentFrameCount>[firstFrame + lane];
      samples[lane] = interpolate(left.dark, right.dark, fraction) *
                          interpolate(startGains.dark, endGains.dark, progress) +
                      interpolate(left.bright, right.bright, fraction) *
                          interpolate(startGains.bright, endGains.bright, progress);
    }

    // Stored last: Clang does not vectorize table reads across a store that might alias them.
    for (int lane = 0; lane < kLaneCount; ++lane) {
      output[firstFrame + lane] += samples[lane];
    }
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
  levelIndex_ = selectLevel(increment_, 0);
}

void Oscillator::render(float midi, SpectrumPair gains, Segment output) noexcept {
  const std::int32_t increment = computeIncrement(midi);
  const PhaseRamp ramp{phase_, increment_, (increment - increment_) / kSegmentFrameCount};
  const int levelIndex = selectLevel(std::max(increment, increment_), levelIndex_);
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

/// Returns the highest level index that does not alias, searching from `startIndex`.
int Oscillator::selectLevel(std::int32_t increment, int startIndex) const noexcept {
  const auto isAliasFree = [this, increment](int index) {
    return std::int64_t{increment} * Wavetable::kHarmonicCounts[index] <= maxHarmonicIncrement_;
  };
  int index = startIndex;
  while (index + 1 < wavetable_->getLevelCount() && isAliasFree(index + 1)) {
    ++index;
  }
  while (!isAliasFree(index)) {
    --index;
  }
  return index;
}

}  // namespace glowstring
