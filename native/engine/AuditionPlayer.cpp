#include "engine/AuditionPlayer.h"

#include <algorithm>
#include <cmath>

namespace glowstring {

namespace {

constexpr Message kAuditionStart{.slot = 0, .type = MessageType::kOn, .midi = 55, .gain = 0.85F};
constexpr float kSlideEndMidi = 60;
constexpr float kSlideStartMs = 180;
constexpr float kSlideDurationMs = 140;
constexpr float kAuditionReleaseMs = 950;

}  // namespace

void AuditionPlayer::reset() noexcept {
  requestedVoice_ = nullptr;
  notes_.clear();
}

void AuditionPlayer::render(const BlockContext& context, MixBus& bus) noexcept {
  if (requestedVoice_ != nullptr) {
    notes_.fadeOutAll();
    notes_.startNote(*requestedVoice_.exchange(nullptr), kAuditionStart, 0, context);
    elapsedMs_ = 0;
  }
  if (notes_.isEmpty()) {
    return;
  }

  elapsedMs_ += static_cast<float>(context.blockMs);
  const float slide = std::clamp((elapsedMs_ - kSlideStartMs) / kSlideDurationMs, 0.0F, 1.0F);
  notes_.moveNote(kAuditionStart.slot, std::lerp(kAuditionStart.midi, kSlideEndMidi, slide),
                  kAuditionStart.gain);
  if (elapsedMs_ >= kAuditionReleaseMs) {
    notes_.releaseAll();
  }
  notes_.render(context, 1, bus);
}

}  // namespace glowstring
