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
  /// The note starts `frameOffset` frames into the next block, from 0 to kBlockFrameCount.
  Note(const Voice& voice, const Message& message, int frameOffset,
       const BlockContext& context) noexcept;

  void move(float midi, float gain) noexcept;
  void release() noexcept;
  void fadeOut() noexcept;
  /// Attacks again in `voice`, keeping the pitch, the phase and the vibrato.
  void restart(const Voice& voice, const BlockContext& context) noexcept;

  bool isHeldBy(int slot) const noexcept { return isHeld_ && slot_ == slot; }
  bool isHeld() const noexcept { return isHeld_; }
  bool isFadingOut() const noexcept { return envelope_.isFadingOut(); }
  bool isFinished() const noexcept { return envelope_.isFinished(); }

  /// Adds one block to `bus`. `volume` scales the level and leaves the timbre unchanged.
  void render(const BlockContext& context, float volume, MixBus& bus) noexcept;

 private:
  const BrightnessDefinition* brightness_;
  int slot_;
  int frameOffset_;
  bool isHeld_ = true;
  PitchSmoother pitch_;
  LinearRamp gain_;
  Vibrato vibrato_;
  SineLfo drift_;
  Envelope envelope_;
  Oscillator oscillator_;
};

}  // namespace glowstring
