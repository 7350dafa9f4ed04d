#include "engine/Spectrum.h"

#include <algorithm>
#include <cmath>
#include <numbers>

namespace glowstring {

namespace {

constexpr float kPulseWidth = 0.115F;
constexpr float kSquareEvenHarmonicGain = 0.03F;

float convertDbToGain(float decibels) {
  return std::pow(10.0F, decibels / 20);
}

float getWaveformAmplitude(Waveform waveform, int harmonic, bool isListed) {
  const auto number = static_cast<float>(harmonic);
  switch (waveform) {
    case Waveform::kSawtooth:
      return 1 / number;
    case Waveform::kSquare:
      return (harmonic % 2 == 1 ? 1 : kSquareEvenHarmonicGain) / number;
    case Waveform::kPulse:
      return std::sin(std::numbers::pi_v<float> * kPulseWidth * number) / number;
    case Waveform::kPartials:
      return isListed ? 1 : 0;
  }
  return 0;
}

SpectrumPair computeAmplitude(const VoiceDefinition& definition, int harmonic) {
  const auto upper =
      std::find_if(definition.spectrum.begin(), definition.spectrum.end(),
                   [harmonic](const SpectrumPoint& point) { return point.harmonic >= harmonic; });
  const bool isListed = upper->harmonic == harmonic;
  SpectrumPoint point = *upper;
  if (!isListed) {
    const SpectrumPoint& lower = *std::prev(upper);
    const auto fraction =
        static_cast<float>((std::log(harmonic) - std::log(lower.harmonic)) /
                           (std::log(upper->harmonic) - std::log(lower.harmonic)));
    point.darkDb = std::lerp(lower.darkDb, upper->darkDb, fraction);
    point.brightDb = std::lerp(lower.brightDb, upper->brightDb, fraction);
  }
  const float amplitude = getWaveformAmplitude(definition.waveform, harmonic, isListed);
  return {amplitude * convertDbToGain(point.darkDb), amplitude * convertDbToGain(point.brightDb)};
}

}  // namespace

std::vector<SpectrumPair> computeHarmonicAmplitudes(const VoiceDefinition& definition) {
  std::vector<SpectrumPair> amplitudes;
  SpectrumPair power{};
  for (int harmonic = 1; harmonic <= definition.spectrum.back().harmonic; ++harmonic) {
    const SpectrumPair amplitude = computeAmplitude(definition, harmonic);
    amplitudes.push_back(amplitude);
    power.dark += amplitude.dark * amplitude.dark / 2;
    power.bright += amplitude.bright * amplitude.bright / 2;
  }

  const float rms = convertDbToGain(definition.levelDb);
  for (SpectrumPair& amplitude : amplitudes) {
    amplitude.dark *= rms / std::sqrt(power.dark);
    amplitude.bright *= rms / std::sqrt(power.bright);
  }
  return amplitudes;
}

}  // namespace glowstring
