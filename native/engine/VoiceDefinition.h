#pragma once

#include <span>

namespace glowstring {

/// The order matches VOICE_IDS in src/types/voice.type.ts.
enum class VoiceId { kBuzzy, kTheremin, kHollow, kBass, kLead, kGlass };

inline constexpr int kVoiceCount = 6;

constexpr bool isVoiceIndex(int index) {
  return index >= 0 && index < kVoiceCount;
}

/// The harmonic series that a voice's spectrum shapes.
enum class Waveform {
  kSawtooth,  ///< Every harmonic, falling 6 dB per octave.
  kSquare,    ///< The odd harmonics of the sawtooth, and a trace of the even ones.
  kPulse,     ///< A narrow pulse: strong low harmonics, then regular notches.
  kPartials,  ///< Only the harmonics that the spectrum lists, each at 0 dB.
};

/// The gain that the dark and the bright spectrum apply to one harmonic of the waveform. Between
/// two points it is interpolated on a logarithmic frequency axis. After the last it is silence.
struct SpectrumPoint {
  int harmonic;
  float darkDb;
  float brightDb;
};

struct EnvelopeDefinition {
  float attackMs;    ///< Silence to full level.
  float onsetBoost;  ///< Extra amplitude at the onset, as a fraction of the sustained level.
  float onsetMs;     ///< Time constant with which the onset's amplitude and brightness settle.
  float releaseMs;   ///< Time in which the release falls by 80 dB.
};

/// Brightness mixes the dark spectrum (0) with the bright one (1). It is the sum of these terms,
/// limited to that range along an S-curve.
struct BrightnessDefinition {
  float base;
  float perGain;      ///< Multiplied by the note's gain, which falls during the release.
  float perOctave;    ///< Multiplied by the octaves above C4.
  float onset;        ///< Added at the onset. Positive is a pluck, negative a swell.
  float vibrato;      ///< Added at the top of a 50-cent vibrato cycle.
  float driftDepth;   ///< Amplitude of a slow sine that keeps a held note from sounding static.
  float driftRateHz;  ///< Frequency of that sine.
};

struct VoiceDefinition {
  Waveform waveform;
  std::span<const SpectrumPoint> spectrum;  ///< Ascending, starting at harmonic 1.
  float levelDb;                            ///< Sustained RMS level at gain 1, in dBFS.
  EnvelopeDefinition envelope;
  BrightnessDefinition brightness;
};

const VoiceDefinition& getVoiceDefinition(VoiceId voiceId) noexcept;

}  // namespace glowstring
