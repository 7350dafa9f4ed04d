#pragma once

#include "engine/Block.h"
#include "engine/Envelope.h"
#include "engine/LinearRamp.h"
#include "engine/Message.h"
#include "engine/MixBus.h"
#include "engine/Oscillator.h"
#include "engine/PitchSmoother.h"
#include "engine/SineLfo.h"
#include "engine/Vibrato.h"
#include "engine/VoiceBank.h"

namespace glowstring {

/// One sounding note, from its attack to the end of its release.
class Note {
 public:
  /// The note starts `frameOffset` frames into the next block.
  Note(const Voice& voice, const Message& message, int frameOffset,
       const BlockContext& context) noexcept;

  void move(float midi, float gain) noexcept;
  void release() noexcept;
  void fadeOut() noexcept;
  /// Fades in from silence in `voice`, keeping the pitch, the phase, the onset and the vibrato.
  void fadeInVoice(const Voice& voice) noexcept;

  float getMidi() const noexcept { return pitch_.getTarget(); }
  bool isHeldBy(int slot) const noexcept { return isHeld_ && slot_ == slot; }
  bool isHeld() const noexcept { return isHeld_; }
  bool isFadingOut() const noexcept { return envelope_.isFadingOut(); }
  bool isFinished() const noexcept { return envelope_.isFinished(); }

  /// Completes the current block of `bus`. `volume` scales the level and not the timbre.
  void render(const BlockContext& context, float volume, MixBus& bus) noexcept {
    if (nextSegmentOffset_ < kBlockFrameCount) {
      renderSegment(context, volume, bus.getSegmentAt(nextSegmentOffset_));
      nextSegmentOffset_ += kSegmentFrameCount;
    }
    nextSegmentOffset_ -= kBlockFrameCount;
  }

 private:
  void renderSegment(const BlockContext& context, float volume, Segment output) noexcept;

  const BrightnessDefinition* brightness_;
  int slot_;
  int nextSegmentOffset_;  ///< In frames from the start of the current block.
  bool isHeld_ = true;
  PitchSmoother pitch_;
  LinearRamp gain_;
  Vibrato vibrato_;
  SineLfo drift_;
  Envelope envelope_;
  Oscillator oscillator_;
};

}  // namespace glowstring
