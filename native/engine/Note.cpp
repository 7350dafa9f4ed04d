#include "engine/Note.h"

#include "engine/Smoothstep.h"

namespace glowstring {

namespace {

constexpr float kGainRampMs = 20;
constexpr float kMidiC4 = 60;
constexpr float kReferenceVibratoCents = 50;

}  // namespace

Note::Note(const Voice& voice, const Message& message, int frameOffset,
           const BlockContext& context) noexcept
    : brightness_(&voice.definition.brightness),
      slot_(message.slot),
      nextSegmentOffset_(frameOffset),
      pitch_(message.midi),
      gain_(message.gain),
      vibrato_(message.midi),
      envelope_(voice.definition.envelope, context.segmentMs),
      oscillator_(voice.wavetable, message.midi, context.sampleRateHz) {}

void Note::move(float midi, float gain) noexcept {
  pitch_.setTarget(midi);
  if (gain != gain_.getTarget()) {
    gain_.setTarget(gain, kGainRampMs);
  }
}

void Note::release() noexcept {
  isHeld_ = false;
  envelope_.release();
}

void Note::fadeOut() noexcept {
  isHeld_ = false;
  envelope_.fadeOut();
}

void Note::fadeInVoice(const Voice& voice) noexcept {
  brightness_ = &voice.definition.brightness;
  envelope_ = envelope_.createCrossfadeTo(voice.definition.envelope);
  oscillator_.setWavetable(voice.wavetable);
}

void Note::renderSegment(const BlockContext& context, float volume, Segment output) noexcept {
  const float elapsedMs = context.segmentMs;
  const float midi = pitch_.advance(elapsedMs);
  const float gain = gain_.advance(elapsedMs);
  const float vibratoCents = vibrato_.advance(pitch_.getTarget(), context);
  const Envelope::Output envelope = envelope_.advance();

  const BrightnessDefinition& terms = *brightness_;
  const float brightness = applySmoothstep(
      terms.base + terms.perGain * gain * envelope.releaseLevel +
      terms.perOctave * (midi - kMidiC4) * (1.0F / 12) + terms.onset * gain * envelope.onset +
      terms.vibrato * vibratoCents * (1 / kReferenceVibratoCents) +
      terms.driftDepth * drift_.advance(terms.driftRateHz, elapsedMs));

  const float amplitude = volume * gain * envelope.amplitude;
  oscillator_.render(midi + vibratoCents * 0.01F,
                     {.dark = amplitude * (1 - brightness), .bright = amplitude * brightness},
                     output);
}

}  // namespace glowstring
