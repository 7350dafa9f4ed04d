#pragma once

#include "engine/LinearRamp.h"
#include "engine/Smoothstep.h"
#include "engine/VoiceDefinition.h"

namespace glowstring {

/// A note's amplitude over time: an S-shaped attack, an onset that settles, and an exponential
/// release. It advances one segment at a time.
class Envelope {
 public:
  struct Output {
    float amplitude;     ///< 1 is the sustained level.
    float onset;         ///< Decays from 1 to 0 after the start.
    float releaseLevel;  ///< 1 until the release, then decays to 0.
  };

  Envelope(const EnvelopeDefinition& definition, float segmentMs) noexcept;

  /// Begins the release, though not before the note is long enough to hear.
  void release() noexcept { isReleased_ = true; }
  /// Reaches silence within a few milliseconds.
  void fadeOut() noexcept;
  /// Returns an envelope of `definition` that continues this one without a new onset. It fades in
  /// along the complement of fadeOut(), so the two sum to a constant level.
  Envelope createCrossfadeTo(const EnvelopeDefinition& definition) const noexcept;

  bool isFadingOut() const noexcept { return gate_.getTarget() == 0; }
  /// True once the last advance() returned the final amplitude of 0.
  bool isFinished() const noexcept { return isFadingOut() && gate_.getValue() == 0; }

  Output advance() noexcept;

 private:
  static constexpr float kMinNoteDurationMs = 25;
  /// -80 dB. The decays stop here, which also keeps them clear of denormal numbers.
  static constexpr float kInaudibleLevel = 1e-4F;

  float segmentMs_;
  float onsetBoost_;
  float onsetDecay_;
  float releaseDecay_;
  LinearRamp gate_{0};
  float onset_ = 1;
  float releaseLevel_ = 1;
  float ageMs_ = 0;
  bool isReleased_ = false;
};

inline Envelope::Output Envelope::advance() noexcept {
  if (onset_ > kInaudibleLevel) {
    onset_ *= onsetDecay_;
  }
  if (ageMs_ < kMinNoteDurationMs) {
    ageMs_ += segmentMs_;
  } else if (isReleased_) {
    releaseLevel_ *= releaseDecay_;
    if (releaseLevel_ < kInaudibleLevel) {
      fadeOut();
    }
  }
  const float gate = applySmoothstep(gate_.advance(segmentMs_));
  return {gate * (1 + onsetBoost_ * onset_) * releaseLevel_, onset_, releaseLevel_};
}

}  // namespace glowstring
