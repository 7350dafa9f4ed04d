#pragma once

#include <vector>

#include "engine/VoiceDefinition.h"
#include "engine/Wavetable.h"

namespace glowstring {

struct Voice {
  VoiceDefinition definition;
  Wavetable wavetable;
};

/// The six voices, ready to play. It is immutable, so any thread can read it.
class VoiceBank {
 public:
  /// Allocates and computes every wavetable.
  VoiceBank();

  const Voice& getVoice(VoiceId voiceId) const noexcept {
    return voices_[static_cast<int>(voiceId)];
  }

 private:
  std::vector<Voice> voices_;
};

}  // namespace glowstring
