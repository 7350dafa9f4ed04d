#include "engine/Envelope.h"

#include <cmath>

namespace glowstring {

namespace {

constexpr float kFadeOutMs = 12;

}  // namespace

Envelope::Envelope(const EnvelopeDefinition& definition, float segmentMs) noexcept
    : segmentMs_(segmentMs),
      onsetBoost_(definition.onsetBoost),
      onsetDecay_(std::exp(-segmentMs / definition.onsetMs)),
      releaseDecay_(std::pow(kInaudibleLevel, segmentMs / definition.releaseMs)) {
  gate_.setTarget(1, definition.attackMs);
}

void Envelope::fadeOut() noexcept {
  if (!isFadingOut()) {
    gate_.setTarget(0, kFadeOutMs);
  }
}

Envelope Envelope::createCrossfadeTo(const EnvelopeDefinition& definition) const noexcept {
  Envelope replacement(definition, segmentMs_);
  replacement.gate_.setTarget(1, kFadeOutMs);
  replacement.onset_ = onset_;
  return replacement;
}

}  // namespace glowstring
