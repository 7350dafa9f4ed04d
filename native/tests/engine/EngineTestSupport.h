#pragma once

#include <algorithm>
#include <cmath>
#include <vector>

#include "engine/Engine.h"

namespace glowstring {

inline constexpr auto kOn = static_cast<double>(MessageType::kOn);
inline constexpr auto kMove = static_cast<double>(MessageType::kMove);
inline constexpr auto kOff = static_cast<double>(MessageType::kOff);

/// At the engine's initial sample rate.
inline constexpr int kFramesPerSecond = 48'000;

inline std::vector<float> renderFrames(Engine& engine, int frameCount) {
  std::vector<float> output(frameCount);
  engine.render(output.data(), frameCount);
  return output;
}

/// A NaN counts as infinite.
inline float measurePeak(const std::vector<float>& samples) {
  float peak = 0;
  for (const float sample : samples) {
    peak = std::max(peak, std::isnan(sample) ? INFINITY : std::abs(sample));
  }
  return peak;
}

/// Renders past the longest release and returns the peak of what still sounds.
inline float measurePeakAfterRelease(Engine& engine) {
  renderFrames(engine, kFramesPerSecond);
  return measurePeak(renderFrames(engine, 1024));
}

/// Returns a loop that holds `midi` on all four slots.
inline std::vector<double> encodeChord(double midi) {
  std::vector<double> values;
  for (int slot = 0; slot < kSlotCount; ++slot) {
    values.insert(values.end(), {0, static_cast<double>(slot), kOn, midi, 1});
  }
  return values;
}

}  // namespace glowstring
