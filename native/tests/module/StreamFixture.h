#pragma once

#include <gtest/gtest.h>

#include <future>
#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "FakeAudioDevice.h"
#include "engine/Engine.h"
#include "module/StreamController.h"

namespace glowstring {

// A StreamController between the real engine and a fake device. The controller works in order, so
// startAndWait and stopAndWait also wait for every earlier request.
class StreamFixture : public testing::Test {
 protected:
  // Returns the error message, if any.
  std::optional<std::string> startAndWait() {
    auto result = std::make_shared<std::promise<std::optional<std::string>>>();
    auto future = result->get_future();
    controller_->start([result](const auto& errorMessage) { result->set_value(errorMessage); });
    return future.get();
  }

  void stopAndWait() {
    auto result = std::make_shared<std::promise<void>>();
    auto future = result->get_future();
    controller_->stop([result] { result->set_value(); });
    future.get();
  }

  FakeAudioDevice device_;
  std::shared_ptr<Engine> engine_ = std::make_shared<Engine>();
  // "open", or the error message of a failed restart. Written on the control thread.
  std::vector<std::string> events_;
  std::unique_ptr<StreamController> controller_ = std::make_unique<StreamController>(
      engine_, device_.createOutputFactory(),
      StreamController::Listener{
          .onOpen = [this] { events_.emplace_back("open"); },
          .onRestartFailure = [this](const auto& errorMessage) { events_.push_back(errorMessage); },
      });
};

}  // namespace glowstring
