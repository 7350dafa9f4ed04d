#include "engine/VoiceBank.h"

namespace glowstring {

VoiceBank::VoiceBank() {
  voices_.reserve(kVoiceCount);
  for (int index = 0; index < kVoiceCount; ++index) {
    const VoiceDefinition& definition = getVoiceDefinition(static_cast<VoiceId>(index));
    voices_.push_back({definition, Wavetable(computeHarmonicAmplitudes(definition))});
  }
}

}  // namespace glowstring
