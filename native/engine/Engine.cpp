#include "engine/Engine.h"

#include <algorithm>
#include <cmath>

namespace glowstring {

namespace {

constexpr double kDefaultSampleRateHz = 48'000;
constexpr double kMinSampleRateHz = 8'000;
constexpr double kMaxSampleRateHz = 384'000;

void storeClamped(std::atomic<float>& setting, double value, double min, double max) {
  if (std::isfinite(value)) {
    setting = static_cast<float>(std::clamp(value, min, max));
  }
}

}  // namespace

Engine::Engine() {
  prepare(kDefaultSampleRateHz);
}

void Engine::prepare(double sampleRateHz) {
  if (std::isfinite(sampleRateHz)) {
    context_.sampleRateHz = std::clamp(sampleRateHz, kMinSampleRateHz, kMaxSampleRateHz);
    context_.blockMs = 1000 * kBlockFrameCount / context_.sampleRateHz;
    context_.segmentMs = static_cast<float>(1000 * kSegmentFrameCount / context_.sampleRateHz);
  }
  livePlayer_.reset();
  loopPlayer_.reset();
  auditionPlayer_.reset();
  bus_ = {};
  limiter_ = {};
  unreadFrameCount_ = 0;
}

void Engine::render(float* output, int frameCount) noexcept {
  for (int frame = 0; frame < frameCount;) {
    if (unreadFrameCount_ == 0) {
      renderBlock();
    }
    const int copyCount = std::min(unreadFrameCount_, frameCount - frame);
    std::copy_n(outputBlock_.end() - unreadFrameCount_, copyCount, output + frame);
    unreadFrameCount_ -= copyCount;
    frame += copyCount;
  }
  loopPlayer_.reportStatus();
}

void Engine::renderBlock() noexcept {
  context_.vibratoDepthCents = vibratoDepthCents_;
  context_.vibratoRateHz = vibratoRateHz_;
  livePlayer_.render(context_, bus_);
  loopPlayer_.render(context_, bus_);
  auditionPlayer_.render(context_, bus_);
  outputBlock_ = limiter_.process(bus_.popBlock(), static_cast<float>(context_.blockMs));
  unreadFrameCount_ = kBlockFrameCount;
}

void Engine::send(double slot, double type, double midi, double gain) noexcept {
  // An `off` must release its note even if the pitch or gain that comes with it is invalid.
  const bool isOff = type == static_cast<int>(MessageType::kOff);
  const EncodedMessage encoded{slot, type, isOff ? 0 : midi, isOff ? 0 : gain};
  if (findMessageError(encoded) == nullptr) {
    livePlayer_.send(decodeMessage(encoded));
  }
}

void Engine::setVoice(int voiceIndex) {
  if (isVoiceIndex(voiceIndex)) {
    livePlayer_.setVoice(static_cast<VoiceId>(voiceIndex));
  }
}

void Engine::auditionVoice(int voiceIndex) {
  if (isVoiceIndex(voiceIndex)) {
    auditionPlayer_.play(static_cast<VoiceId>(voiceIndex));
  }
}

void Engine::setVibrato(double depthCents, double rateHz) {
  storeClamped(vibratoDepthCents_, depthCents, 0, 50);
  storeClamped(vibratoRateHz_, rateHz, 3, 8);
}

void Engine::setLoopVolume(double volume) {
  storeClamped(loopChannel_.volume, volume, 0, 1);
}

std::optional<std::string> Engine::loadLoop(std::span<const double> encodedEvents, double lengthMs,
                                            int voiceIndex) {
  std::optional<std::string> error = findLoopError(encodedEvents, lengthMs, voiceIndex);
  if (!error) {
    loopTransport_.load(decodeLoop(encodedEvents, lengthMs, voiceIndex));
  }
  return error;
}

void Engine::playLoop(double positionMs) {
  loopTransport_.play(positionMs, kEndlessCycleCount);
}

void Engine::playLoopCycles(int cycleCount) {
  loopTransport_.play(0, cycleCount);
}

void Engine::pauseLoop() {
  loopTransport_.pause();
}

void Engine::clearLoop() {
  loopTransport_.clear();
}

void Engine::setLoopSpeed(int speed) {
  loopChannel_.requestedSpeed = std::clamp(speed, 1, 2);
}

std::array<double, 6> Engine::getLoopPlaybackState() const noexcept {
  const LoopPlaybackState state = loopChannel_.status.getState();
  std::array<double, 6> values{state.positionMs, static_cast<double>(state.speed)};
  std::copy(state.midiBySlot.begin(), state.midiBySlot.end(), values.begin() + 2);
  return values;
}

}  // namespace glowstring
