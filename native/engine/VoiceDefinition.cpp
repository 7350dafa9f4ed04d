#include "engine/VoiceDefinition.h"

#include <array>

namespace glowstring {

namespace {

// clang-format off

// A warm toy. The peak at harmonics 4 to 6 is the nasal vowel, which opens as the note starts.
constexpr auto kBuzzySpectrum = std::to_array<SpectrumPoint>({
    // harmonic, dark dB, bright dB
    {  1,    0,    2},
    {  2,   -3,   -2},
    {  3,   -4,   -1},
    {  4,   -3,    4},
    {  5,   -8,    7},
    {  6,  -13,    4},
    {  8,  -19,   -1},
    { 13,  -27,   -1},
    { 24,  -42,  -11},
    { 64,  -70,  -29},
    {160, -100,  -52},
});
constexpr VoiceDefinition kBuzzy{
    .waveform = Waveform::kPulse,
    .spectrum = kBuzzySpectrum,
    .levelDb = -16.5F,
    .envelope = {.attackMs = 6, .onsetBoost = 0.1F, .onsetMs = 70, .releaseMs = 180},
    .brightness = {.base = 0.08F, .perGain = 0.62F, .perOctave = -0.08F, .onset = -0.3F,
                   .vibrato = 0.2F, .driftDepth = 0.07F, .driftRateHz = 0.43F},
};

// Nearly a sine. The overtones swell in like a voice and carry low notes on a phone's speaker.
constexpr auto kThereminSpectrum = std::to_array<SpectrumPoint>({
    {  1,    0,    0},
    {  2,  -20,   -4},
    {  3,  -27,   -7},
    {  5,  -40,  -10},
    {  7,  -50,  -17},
    { 10,  -66,  -32},
});
constexpr VoiceDefinition kTheremin{
    .waveform = Waveform::kSawtooth,
    .spectrum = kThereminSpectrum,
    .levelDb = -14.5F,
    .envelope = {.attackMs = 11, .onsetBoost = -0.12F, .onsetMs = 160, .releaseMs = 310},
    .brightness = {.base = 0.12F, .perGain = 0.38F, .perOctave = -0.14F, .onset = -0.25F,
                   .vibrato = 0.25F, .driftDepth = 0.08F, .driftRateHz = 0.31F},
};

// A clarinet's low register: strong third and fifth harmonics, and a steep cutoff.
constexpr auto kHollowSpectrum = std::to_array<SpectrumPoint>({
    {  1,    0,    0},
    {  3,   -3,    6},
    {  5,  -10,    7},
    {  7,  -19,    4},
    { 11,  -34,   -4},
    { 21,  -58,  -18},
    { 63, -100,  -48},
});
constexpr VoiceDefinition kHollow{
    .waveform = Waveform::kSquare,
    .spectrum = kHollowSpectrum,
    .levelDb = -15.5F,
    .envelope = {.attackMs = 10, .onsetBoost = 0, .onsetMs = 90, .releaseMs = 150},
    .brightness = {.base = 0.08F, .perGain = 0.55F, .perOctave = -0.11F, .onset = -0.35F,
                   .vibrato = 0.15F, .driftDepth = 0.08F, .driftRateHz = 0.37F},
};

// A fingered bass. The bright spectrum is the pluck; the note settles close to the dark one.
constexpr auto kBassSpectrum = std::to_array<SpectrumPoint>({
    {  1,    0,    0},
    {  2,    4,    4},
    {  3,    1,    5},
    {  4,   -5,    6},
    {  6,  -14,    7},
    { 10,  -34,    4},
    { 20,  -62,   -8},
    { 64, -110,  -38},
});
constexpr VoiceDefinition kBass{
    .waveform = Waveform::kSawtooth,
    .spectrum = kBassSpectrum,
    .levelDb = -15.5F,
    .envelope = {.attackMs = 4, .onsetBoost = 0.6F, .onsetMs = 85, .releaseMs = 140},
    .brightness = {.base = 0.07F, .perGain = 0.2F, .perOctave = -0.11F, .onset = 0.7F,
                   .vibrato = 0.05F, .driftDepth = 0.03F, .driftRateHz = 0.29F},
};

// A full sawtooth with a presence lift, so that it stands out over a loop.
constexpr auto kLeadSpectrum = std::to_array<SpectrumPoint>({
    {  1,    0,    0},
    {  4,   -2,    1},
    { 10,  -10,    5},
    { 20,  -21,    3},
    { 48,  -38,   -2},
    {256,  -76,  -14},
});
constexpr VoiceDefinition kLead{
    .waveform = Waveform::kSawtooth,
    .spectrum = kLeadSpectrum,
    .levelDb = -16,
    .envelope = {.attackMs = 4, .onsetBoost = 0.2F, .onsetMs = 180, .releaseMs = 220},
    .brightness = {.base = 0.12F, .perGain = 0.53F, .perOctave = -0.05F, .onset = 0.25F,
                   .vibrato = 0.15F, .driftDepth = 0.1F, .driftRateHz = 0.53F},
};

// A struck glass: widely spaced partials ring out and leave an almost pure tone.
constexpr auto kGlassSpectrum = std::to_array<SpectrumPoint>({
    {  1,    0,    0},
    {  4,  -34,   -5},
    {  7,  -46,   -8},
    { 12,  -70,  -13},
    { 19,  -90,  -21},
});
constexpr VoiceDefinition kGlass{
    .waveform = Waveform::kPartials,
    .spectrum = kGlassSpectrum,
    .levelDb = -16.5F,
    .envelope = {.attackMs = 3, .onsetBoost = 0.55F, .onsetMs = 480, .releaseMs = 880},
    .brightness = {.base = 0.08F, .perGain = 0.13F, .perOctave = -0.04F, .onset = 0.7F,
                   .vibrato = 0.06F, .driftDepth = 0.04F, .driftRateHz = 0.61F},
};

// clang-format on

constexpr std::array<VoiceDefinition, kVoiceCount> kVoiceDefinitions{
    kBuzzy, kTheremin, kHollow, kBass, kLead, kGlass,
};

}  // namespace

const VoiceDefinition& getVoiceDefinition(VoiceId voiceId) noexcept {
  return kVoiceDefinitions[static_cast<int>(voiceId)];
}

}  // namespace glowstring
