// The C interface of the WebAssembly module. WasmEngine.ts declares the same functions.

#include <array>
#include <string>
#include <vector>

#include "engine/Engine.h"

namespace {

glowstring::Engine engine;
std::vector<float> renderedFrames;
std::vector<double> loopEventValues;
std::string loopError;
std::array<double, 6> playbackState;

}  // namespace

[[clang::export_name("getBlockFrameCount")]] int getBlockFrameCount() {
  return glowstring::kBlockFrameCount;
}

[[clang::export_name("prepare")]] void prepare(double sampleRateHz) {
  engine.prepare(sampleRateHz);
}

[[clang::export_name("render")]] const float* render(int frameCount) {
  renderedFrames.resize(frameCount);
  engine.render(renderedFrames.data(), frameCount);
  return renderedFrames.data();
}

[[clang::export_name("send")]] void send(double slot, double type, double midi, double gain) {
  engine.send(slot, type, midi, gain);
}

[[clang::export_name("setVoice")]] void setVoice(int voiceIndex) {
  engine.setVoice(voiceIndex);
}

[[clang::export_name("auditionVoice")]] void auditionVoice(int voiceIndex) {
  engine.auditionVoice(voiceIndex);
}

[[clang::export_name("setVibrato")]] void setVibrato(double depthCents, double rateHz) {
  engine.setVibrato(depthCents, rateHz);
}

[[clang::export_name("setLoopVolume")]] void setLoopVolume(double volume) {
  engine.setLoopVolume(volume);
}

/// Returns the buffer that the caller fills before loadLoop.
[[clang::export_name("allocateLoopEvents")]] double* allocateLoopEvents(int valueCount) {
  loopEventValues.resize(valueCount);
  return loopEventValues.data();
}

/// Returns a null-terminated error message, which is empty on success.
[[clang::export_name("loadLoop")]] const char* loadLoop(double lengthMs, int voiceIndex) {
  loopError = engine.loadLoop(loopEventValues, lengthMs, voiceIndex).value_or("");
  return loopError.c_str();
}

[[clang::export_name("playLoop")]] void playLoop(double positionMs) {
  engine.playLoop(positionMs);
}

[[clang::export_name("playLoopCycles")]] void playLoopCycles(int cycleCount) {
  engine.playLoopCycles(cycleCount);
}

[[clang::export_name("pauseLoop")]] void pauseLoop() {
  engine.pauseLoop();
}

[[clang::export_name("clearLoop")]] void clearLoop() {
  engine.clearLoop();
}

[[clang::export_name("setLoopSpeed")]] void setLoopSpeed(int speed) {
  engine.setLoopSpeed(speed);
}

[[clang::export_name("getLoopPlaybackState")]] const double* getLoopPlaybackState() {
  playbackState = engine.getLoopPlaybackState();
  return playbackState.data();
}
