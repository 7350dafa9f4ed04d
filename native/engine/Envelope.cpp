#include "engine/Envelope.h"

#include <cmath>

namespace glowstring {

namespace {

constexpr float kMinNoteDurationMs = 25;
constexpr float kFadeOutMs = 12;
/// -80 dB. The decays stop here, which also keeps them clear of denormal numbers.
constexpr float kInaudibleLevel = 1e-4F;

}  // namespace

Envelope::Envelope(const EnvelopeDefinition& definition, float blockMs) noexcept
    : blockMs_(blockMs),
      onsetBoost_(definition.onsetBoost),
      onsetDecay_(std::exp(-blockMs / definition.onsetMs)),
      releaseDecay_(std::pow(kInaudibleLevel, blockMs / definition.releaseMs)) {
  gate_.setTarget(1, definition.attackMs);
}

void Envelope::fadeOut() noexcept {
  if (!isFadingOut()) {
    gate_.setTarget(0, kFadeOutMs);
  }
}

Envelope::Output Envelope::advance() noexcept {
  if (onset_ > kInaudibleLevel) {
    onset_ *= onsetDecay_;
  }
  if (ageMs_ < kMinNoteDurationMs) {
    ageMs_ += blockMs_;
  } else if (isReleased_) {
    releaseLevel_ *= releaseDecay_;
    if (releaseLevel_ < kInaudibleLevel) {
      fadeOut();
    }
  }
  const float gate = gate_.advance(blockMs_);
  const float smoothGate = gate * gate * (3 - 2 * gate);
  return {smoothGate * (1 + onsetBoost_ * onset_) * releaseLevel_, onset_, releaseLevel_};
}

}  // namespace glowstring
