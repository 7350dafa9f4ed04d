#include <gtest/gtest.h>

#include <future>
#include <string>
#include <vector>

#include "FakeAudioDevice.h"
#include "StreamFixture.h"

namespace glowstring {
namespace {

using Events = std::vector<std::string>;
using Failure = FakeAudioDevice::Failure;
using StreamControllerTest = StreamFixture;

TEST_F(StreamControllerTest, StartRunsTheAudioCallback) {
  EXPECT_EQ(startAndWait(), std::nullopt);

  EXPECT_EQ(device_.render(96).size(), 96U);
}

TEST_F(StreamControllerTest, SecondStartKeepsTheOpenStream) {
  startAndWait();

  EXPECT_EQ(startAndWait(), std::nullopt);
  EXPECT_EQ(events_, Events{"open"});
}

TEST_F(StreamControllerTest, StopClosesTheStream) {
  startAndWait();

  stopAndWait();

  EXPECT_EQ(device_.getStreamCounts().open, 0);
}

TEST_F(StreamControllerTest, StartReportsAFailedOpen) {
  device_.setFailure(Failure::kOpen);

  EXPECT_EQ(startAndWait(), "open failed");
  EXPECT_EQ(events_, Events{});
}

TEST_F(StreamControllerTest, StreamThatFailsToStartIsClosed) {
  device_.setFailure(Failure::kStart);

  EXPECT_EQ(startAndWait(), "start failed");
  EXPECT_EQ(device_.getStreamCounts().open, 0);
}

TEST_F(StreamControllerTest, StartSucceedsAfterAFailure) {
  device_.setFailure(Failure::kOpen);
  startAndWait();
  device_.setFailure(Failure::kNone);

  EXPECT_EQ(startAndWait(), std::nullopt);
  EXPECT_EQ(device_.getStreamCounts().open, 1);
}

TEST_F(StreamControllerTest, DisconnectReopensTheStream) {
  startAndWait();

  device_.disconnectStream(0);
  stopAndWait();

  EXPECT_EQ(events_, (Events{"open", "open"}));
}

TEST_F(StreamControllerTest, RestartClosesTheOldStreamBeforeOpeningTheNewOne) {
  startAndWait();

  controller_->restart();
  stopAndWait();

  EXPECT_EQ(device_.getStreamCounts().total, 2);
  EXPECT_EQ(device_.getStreamCounts().maxOpen, 1);
}

TEST_F(StreamControllerTest, PendingRestartRequestsShareOneReopen) {
  startAndWait();
  std::promise<void> unblock;
  controller_->start([unblocked = unblock.get_future().share()](const auto&) { unblocked.wait(); });

  device_.disconnectStream(0);
  controller_->restart();
  controller_->restart();
  unblock.set_value();
  stopAndWait();

  EXPECT_EQ(events_, (Events{"open", "open"}));
}

TEST_F(StreamControllerTest, DisconnectOfAReplacedStreamIsIgnored) {
  startAndWait();
  stopAndWait();
  startAndWait();

  device_.disconnectStream(0);
  stopAndWait();

  EXPECT_EQ(device_.getStreamCounts().total, 2);
}

TEST_F(StreamControllerTest, RestartDoesNotOpenAStoppedStream) {
  startAndWait();
  stopAndWait();

  controller_->restart();
  stopAndWait();

  EXPECT_EQ(events_, Events{"open"});
}

TEST_F(StreamControllerTest, FailedRestartIsReportedOnce) {
  startAndWait();
  device_.setFailure(Failure::kOpen);

  device_.disconnectStream(0);
  controller_->restart();
  stopAndWait();

  EXPECT_EQ(events_, (Events{"open", "open failed"}));
}

TEST_F(StreamControllerTest, DestructionClosesTheStream) {
  startAndWait();

  controller_.reset();

  EXPECT_EQ(device_.getStreamCounts().open, 0);
}

TEST_F(StreamControllerTest, DisconnectAfterDestructionIsIgnored) {
  startAndWait();
  controller_.reset();

  device_.disconnectStream(0);

  EXPECT_EQ(device_.getStreamCounts().total, 1);
}

}  // namespace
}  // namespace glowstring
