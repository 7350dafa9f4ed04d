#pragma once

#include <vector>

#include "engine/VoiceDefinition.h"

namespace glowstring {

/// One value for each of a voice's two spectra.
struct SpectrumPair {
  float dark;
  float bright;
};

/// Returns the peak amplitude of each harmonic, starting with the fundamental. Both spectra have
/// the RMS level `definition.levelDb`, so brightness does not change a note's level.
std::vector<SpectrumPair> computeHarmonicAmplitudes(const VoiceDefinition& definition);

}  // namespace glowstring
