// What the player hears across a restart of the stream.

#include <gtest/gtest.h>

#include <array>
#include <atomic>
#include <cstddef>
#include <thread>
#include <vector>

#include "StreamFixture.h"

namespace glowstring {
namespace {

constexpr double kOn = 0;
constexpr double kMove = 1;
constexpr double kOff = 2;
constexpr double kA4Midi = 69;
constexpr int kThereminIndex = 1;  // Nearly a sine: one rising zero crossing per period.
constexpr double kLoopLengthMs = 1'000;

int countRisingZeroCrossings(const std::vector<float>& samples) {
  int crossingCount = 0;
  for (std::size_t index = 1; index < samples.size(); ++index) {
    crossingCount += samples[index - 1] < 0 && samples[index] >= 0 ? 1 : 0;
  }
  return crossingCount;
}

class StreamPlaybackTest : public StreamFixture {
 protected:
  void SetUp() override {
    engine_->setVoice(kThereminIndex);
    engine_->setVibrato(0, 5);
    startAndWait();
  }

  void playSustainedLoop() {
    const std::array<double, 10> events = {0,   0, kOn,  kA4Midi, 1,  //
                                           900, 0, kOff, kA4Midi, 1};
    ASSERT_EQ(engine_->loadLoop(events, kLoopLengthMs, kThereminIndex), std::nullopt);
    engine_->playLoop(0);
  }

  void reconnectAtSampleRate(double sampleRateHz) {
    device_.setSampleRateHz(sampleRateHz);
    device_.disconnectStream(device_.getStreamCounts().total - 1);
    startAndWait();
  }

  double getLoopPositionMs() const { return engine_->getLoopPlaybackState()[0]; }
};

TEST_F(StreamPlaybackTest, HeldNoteKeepsItsPitchAtANewSampleRate) {
  engine_->send(0, kOn, kA4Midi, 1);
  device_.render(4'800);

  reconnectAtSampleRate(44'100);

  EXPECT_NEAR(countRisingZeroCrossings(device_.render(44'100)), 440, 1);
}

TEST_F(StreamPlaybackTest, LoopKeepsItsPositionAtANewSampleRate) {
  playSustainedLoop();
  device_.render(24'000);

  reconnectAtSampleRate(44'100);
  device_.render(4'410);

  EXPECT_NEAR(getLoopPositionMs(), 600, 2);
}

TEST_F(StreamPlaybackTest, LoopKeepsItsLengthAtANewSampleRate) {
  playSustainedLoop();
  device_.render(24'000);

  reconnectAtSampleRate(16'000);
  device_.render(3 * 16'000);

  EXPECT_NEAR(getLoopPositionMs(), 500, 3);
}

TEST_F(StreamPlaybackTest, LoopSoundsAfterTenHeadphoneChanges) {
  playSustainedLoop();

  for (int changeIndex = 0; changeIndex < 10; ++changeIndex) {
    reconnectAtSampleRate(changeIndex % 2 == 0 ? 44'100 : 48'000);
  }

  EXPECT_NEAR(countRisingZeroCrossings(device_.render(24'000)), 220, 1);
}

// ThreadSanitizer checks that preparing the engine never overlaps rendering, and that it is safe
// beside the UI and JS threads.
TEST_F(StreamPlaybackTest, ConcurrentDeviceChangesLeaveExactlyOneStream) {
  std::atomic<bool> isDone = false;
  const auto repeatUntilDone = [&isDone](auto action) {
    return std::thread([&isDone, action] {
      while (!isDone) {
        action();
        std::this_thread::yield();
      }
    });
  };
  playSustainedLoop();
  engine_->send(0, kOn, kA4Midi, 1);
  std::array threads = {
      repeatUntilDone([this] { device_.render(32); }),
      repeatUntilDone([this] { engine_->send(0, kMove, kA4Midi + getLoopPositionMs() / 100, 1); }),
  };

  for (int changeIndex = 0; changeIndex < 20; ++changeIndex) {
    controller_->restart();
    engine_->playLoop(changeIndex);
    reconnectAtSampleRate(changeIndex % 2 == 0 ? 44'100 : 48'000);
  }
  isDone = true;
  for (std::thread& thread : threads) {
    thread.join();
  }

  EXPECT_EQ(device_.getStreamCounts().open, 1);
  EXPECT_EQ(device_.getStreamCounts().maxOpen, 1);
}

}  // namespace
}  // namespace glowstring
