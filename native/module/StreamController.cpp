#include "module/StreamController.h"

#include <stdexcept>
#include <utility>

namespace glowstring {

StreamController::StreamController(std::shared_ptr<Engine> engine, AudioOutputFactory openOutput,
                                   Listener listener)
    : engine_(std::move(engine)),
      openOutput_(std::move(openOutput)),
      listener_(std::move(listener)) {}

StreamController::~StreamController() {
  stop([] {});
  controlQueue_->shutDown();
}

void StreamController::start(StartCallback onComplete) {
  controlQueue_->post([this, onComplete = std::move(onComplete)] {
    onComplete(output_ ? std::nullopt : openStream());
  });
}

void StreamController::stop(std::function<void()> onComplete) {
  controlQueue_->post([this, onComplete = std::move(onComplete)] {
    output_.reset();
    onComplete();
  });
}

void StreamController::restart() {
  createRestartRequest(currentStreamId_)();
}

std::optional<std::string> StreamController::openStream() {
  try {
    auto output = openOutput_(engine_, createRestartRequest(++currentStreamId_));
    engine_->prepare(output->getSampleRateHz());
    output->start();
    output_ = std::move(output);
  } catch (const std::runtime_error& error) {
    return error.what();
  }
  listener_.onOpen();
  return std::nullopt;
}

void StreamController::restartStream(std::uint64_t streamId) {
  if (!output_ || streamId != currentStreamId_) {
    return;
  }
  output_.reset();
  if (const auto errorMessage = openStream()) {
    listener_.onRestartFailure(*errorMessage);
  }
}

DisconnectHandler StreamController::createRestartRequest(std::uint64_t streamId) {
  // `this` is dereferenced only by the task, which a queue that is shut down never runs.
  return [this, streamId, queue = controlQueue_] {
    queue->post([this, streamId] { restartStream(streamId); });
  };
}

}  // namespace glowstring
