#include "FakeAudioDevice.h"

#include <algorithm>
#include <stdexcept>
#include <utility>

namespace glowstring {

class FakeAudioDevice::Output final : public AudioOutput {
 public:
  Output(FakeAudioDevice& device, std::shared_ptr<Engine> engine, DisconnectHandler onDisconnect)
      : device_(device), engine_(std::move(engine)) {
    const std::lock_guard lock(device_.mutex_);
    if (device_.failure_ == Failure::kOpen) {
      throw std::runtime_error("open failed");
    }
    sampleRateHz_ = device_.sampleRateHz_;
    device_.disconnectHandlers_.push_back(std::move(onDisconnect));
    StreamCounts& counts = device_.streamCounts_;
    ++counts.total;
    ++counts.open;
    counts.maxOpen = std::max(counts.maxOpen, counts.open);
  }

  ~Output() override {
    const std::lock_guard lock(device_.mutex_);
    device_.startedEngine_ = nullptr;
    --device_.streamCounts_.open;
  }

  double getSampleRateHz() const override { return sampleRateHz_; }

  void start() override {
    const std::lock_guard lock(device_.mutex_);
    if (device_.failure_ == Failure::kStart) {
      throw std::runtime_error("start failed");
    }
    device_.startedEngine_ = engine_;
  }

 private:
  FakeAudioDevice& device_;
  const std::shared_ptr<Engine> engine_;
  double sampleRateHz_ = 0;
};

AudioOutputFactory FakeAudioDevice::createOutputFactory() {
  return [this](std::shared_ptr<Engine> engine, DisconnectHandler onDisconnect) {
    return std::make_unique<Output>(*this, std::move(engine), std::move(onDisconnect));
  };
}

void FakeAudioDevice::setSampleRateHz(double sampleRateHz) {
  const std::lock_guard lock(mutex_);
  sampleRateHz_ = sampleRateHz;
}

void FakeAudioDevice::setFailure(Failure failure) {
  const std::lock_guard lock(mutex_);
  failure_ = failure;
}

std::vector<float> FakeAudioDevice::render(int frameCount) {
  const std::lock_guard lock(mutex_);
  if (!startedEngine_) {
    return {};
  }
  std::vector<float> samples(frameCount);
  startedEngine_->render(samples.data(), frameCount);
  return samples;
}

void FakeAudioDevice::disconnectStream(int streamIndex) {
  const std::lock_guard lock(mutex_);
  disconnectHandlers_.at(streamIndex)();
}

FakeAudioDevice::StreamCounts FakeAudioDevice::getStreamCounts() const {
  const std::lock_guard lock(mutex_);
  return streamCounts_;
}

}  // namespace glowstring
